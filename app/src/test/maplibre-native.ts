import { NativeModules } from "react-native";

const subscription = () => ({ remove: () => {} });

/** MapLibre's native half. Import this before any map, and the library's own JavaScript runs on it. */
export const nativeMap = {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: jest.fn(subscription), setLogLevel: jest.fn() },
  MLRNMapViewModule: {
    getViewState: jest.fn(async () => ({
      center: [9.6, 47.1],
      zoom: 12,
      bearing: 0,
      pitch: 0,
      bounds: [9, 47, 10, 48],
    })),
    project: jest.fn(async (_tag, [lon, lat]) => [lon * 100, lat * 100]),
    unproject: jest.fn(async (_tag, [x, y]) => [x / 100, y / 100]),
    queryRenderedFeaturesWithBounds: jest.fn(async () => []),
  },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
};

Object.assign(NativeModules, nativeMap);
// The test renderer gives its views no native tags.
jest.spyOn(jest.requireActual("react-native"), "findNodeHandle", "get").mockReturnValue(() => 1);
