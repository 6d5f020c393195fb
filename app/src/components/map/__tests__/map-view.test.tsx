import { nativeMap } from "@/test/maplibre-native";
import { buildMapStyle } from "@gratweg/core/map/style/map-style";
import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createRef } from "react";
import { View } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { RouteLine } from "@/components/routes/route-line";
import { renderScreen } from "@/test/render-screen";
import { pointFeature } from "@/utils/map/geojson";
import { LiftedMarker } from "../lifted-marker";
import { MapMarker } from "../map-marker";
import { MapOverlay } from "../map-overlay";
import { MapView } from "../map-view";

const { MLRNCameraModule, MLRNLogModule, MLRNMapViewModule } = nativeMap;
const STYLE = buildMapStyle({ baseUrl: "https://gratweg.test", theme: "light" });
const HUT = { lat: 47, lon: 9.5 };
const LINE = [HUT, { lat: 47.1, lon: 9.6 }];
const HUTS = { id: "huts", level: "point", data: pointFeature(HUT), layers: [{ id: "hut-dots", type: "circle" }] };

const hosts = (name) => screen.UNSAFE_root.findAll((node) => node.type === name).map(({ props }) => props);
const emit = (event, nativeEvent = null) => act(async () => hosts("MLRNMapView")[0][event]({ nativeEvent }));
const tap = () => emit("onPress", { lngLat: [9.5, 47], point: [100, 200] });
const lastStop = () => MLRNCameraModule.setStop.mock.lastCall?.[1];

function showing(featuresByLayer) {
  MLRNMapViewModule.queryRenderedFeaturesWithBounds.mockImplementation(async (_tag, _box, layers) =>
    layers.flatMap((layer) => featuresByLayer[layer] ?? []),
  );
}

async function openMap(props, { loaded = true } = {}) {
  const rendered = await renderScreen(
    <MapView mapStyle={STYLE} openingView={{ center: HUT, zoom: 12 }} accessibilityLabel="Map" {...props} />,
  );
  const [frame] = screen.UNSAFE_getByType(MapView).findAll((node) => node.type === "View" && node.props.onLayout);
  fireEvent(frame, "layout");
  if (loaded) await emit("onDidFinishLoadingStyle");
  return rendered;
}

beforeEach(() => jest.clearAllMocks());

test("the native map gets a valid style, its opening view and each overlay at its level", async () => {
  await openMap({
    children: [
      <RouteLine key="route" line={LINE} />,
      <MapOverlay key="huts" {...HUTS} cluster={{ radius: 40, maxZoom: 12 }} />,
    ],
  });

  const style = JSON.parse(hosts("MLRNMapView")[0].mapStyle);
  expect(validateStyleMin(style)).toEqual([]);
  expect(hosts("MLRNCamera")[0].initialViewState).toEqual({ center: [9.5, 47], zoom: 12 });
  const [route, huts] = hosts("MLRNGeoJSONSource");
  expect(JSON.parse(route.data).features[0].geometry.coordinates.flat()).toEqual([9.5, 47, 9.6, 47.1]);
  expect(huts).toMatchObject({ cluster: true, clusterRadius: 40, clusterMaxZoom: 12 });

  const heightOf = (id) => style.layers.findIndex((layer) => layer.id === id);
  const ceiling = (id) => heightOf(hosts("MLRNLayer").find((layer) => layer.id === id).beforeId);
  expect(ceiling("route-line")).toBeGreaterThan(0);
  expect(ceiling("route-line")).toBeLessThan(heightOf("place-summit"));
  expect(ceiling("hut-dots")).toBeGreaterThan(heightOf("place-summit"));
});

test("a move that comes before the map is ready waits for it", async () => {
  const camera = createRef();
  const onViewportChange = jest.fn();
  await openMap({ ref: camera, onViewportChange }, { loaded: false });
  const padding = { top: 1, right: 2, bottom: 300, left: 4 };
  camera.current.fit([9, 47, 10, 48], { padding });
  expect(lastStop()).toBeUndefined();

  await emit("onDidFinishLoadingStyle");
  expect(lastStop()).toMatchObject({ bounds: [9, 47, 10, 48], padding });
  expect(onViewportChange.mock.lastCall[0]).toMatchObject({ center: { lat: 47.1, lon: 9.6 }, zoom: 12 });

  camera.current.easeTo({ center: HUT, bearing: 90, pitch: 45 }, { steady: true, durationMs: 1000 });
  expect(lastStop()).toMatchObject({ center: [9.5, 47], bearing: 90, pitch: 45, easing: "linear", duration: 1000 });
});

test("a tap goes to the highest overlay under it, zooms into a cluster, or else goes to the map", async () => {
  const heard = [];
  await openMap({
    onPress: (point) => heard.push(point),
    children: [
      <RouteLine key="route" line={LINE} onPress={() => heard.push("route")} />,
      <MapOverlay key="huts" {...HUTS} onPress={({ features }) => heard.push(features[0].properties.name)} />,
    ],
  });

  showing({ "route-line": [pointFeature(HUT)], "hut-dots": [pointFeature(HUT, { name: "hut" })] });
  await tap();
  showing({ "route-line": [pointFeature(HUT)] });
  await tap();
  showing({ "hut-dots": [pointFeature(HUT, { cluster: true })] });
  await tap();
  showing({});
  await tap();

  expect(heard).toEqual(["hut", "route", HUT]);
  expect(lastStop()).toMatchObject({ center: [9.5, 47], zoom: 14 });
});

test("a dragged marker drops where the finger lifts, with haptics", async () => {
  const onDrop = jest.fn();
  const { services } = await openMap({
    children: (
      <MapMarker point={HUT} onDrop={onDrop}>
        <View />
      </MapMarker>
    ),
  });
  const [drag] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();

  await act(async () => {
    drag.handlers.onBegin({ x: 5, y: 20, absoluteX: 105, absoluteY: 320 });
    drag.handlers.onStart();
  });
  expect(screen.UNSAFE_getByType(LiftedMarker).props.from).toEqual({ x: 100, y: 300 });
  services.haptics.play.mockClear();

  await act(async () =>
    fireGestureHandler(drag, [
      { state: State.BEGAN, absoluteX: 10, absoluteY: 10 },
      { state: State.ACTIVE, absoluteX: 40, absoluteY: 60, translationX: 0, translationY: 0 },
      { state: State.END, absoluteX: 60, absoluteY: 110, translationX: 20, translationY: 50 },
    ]),
  );

  await waitFor(() => expect(onDrop).toHaveBeenCalledWith({ lat: 48, lon: 10 }));
  expect(services.haptics.play.mock.calls.flat()).toEqual(["pick", "drop"]);
  expect(hosts("MLRNMapView")[0].dragPan).toBe(true);
});

test("the user's own moves and failed tiles are reported", async () => {
  const [onUserMove, onSourceError] = [jest.fn(), jest.fn()];
  await openMap({ onUserMove, onSourceError });

  await emit("onRegionWillChange", { userInteraction: false });
  await emit("onRegionWillChange", { userInteraction: true });
  const message = "Failed to load tile 12/2157/1439=>12 for source google: HTTP status code 502";
  MLRNLogModule.onLog.mock.lastCall[0]({ level: "error", tag: "Mbgl", message });

  expect(onUserMove).toHaveBeenCalledTimes(1);
  expect(onSourceError).toHaveBeenCalledWith("google");
});
