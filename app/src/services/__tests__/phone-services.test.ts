import { OfflineManager } from "@maplibre/maplibre-react-native";
import NetInfo from "@react-native-community/netinfo";
import * as Location from "expo-location";
import { deviceLocation } from "../location";
import { deviceNetwork } from "../network";
import { createOfflineMap } from "../offline-map/offline-map";

jest.mock("@maplibre/maplibre-react-native", () => ({ OfflineManager: {} }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

/** MapLibre's packs, downloading for as long as `hasSignal` says so. */
function managePacks(hasSignal) {
  const packs = new Map();
  const listeners = new Map();
  Object.assign(OfflineManager, {
    getPacks: async () => [...packs.values()],
    deletePack: async (id) => packs.delete(id),
    addListener: async (id, onProgress, onError) => listeners.set(id, { onProgress, onError }),
    async createPack(options, onProgress, onError) {
      const id = `pack ${packs.size}`;
      let state = "inactive";
      async function resume() {
        if (!hasSignal()) return listeners.get(id).onError(packs.get(id), { message: "No signal" });
        state = "complete";
        listeners.get(id).onProgress(packs.get(id), { state });
      }
      packs.set(id, { ...options, id, resume, status: async () => ({ state }) });
      listeners.set(id, { onProgress, onError });
      await resume();
    },
  });
  return packs;
}

test("a map download that broke off goes on with the packs that it has", async () => {
  const packs = managePacks(
    jest
      .fn(() => true)
      .mockReturnValueOnce(true)
      .mockReturnValueOnce(false),
  );
  const map = createOfflineMap("https://gratweg.test");
  const boxes = [
    [9.5, 47.0, 9.6, 47.1],
    [9.6, 47.1, 9.7, 47.2],
  ];

  await expect(map.download("tour", boxes)).rejects.toThrow("No signal");
  await map.download("tour", boxes);
  expect([...packs.values()]).toMatchObject([
    { mapStyle: "https://gratweg.test/map/styles/light.json", bounds: boxes[0], maxZoom: 14 },
    { mapStyle: "https://gratweg.test/map/styles/light.json", bounds: boxes[1], maxZoom: 14 },
    { mapStyle: "https://gratweg.test/map/styles/dark.json", maxZoom: 4 },
  ]);

  await map.download("other", boxes.slice(1));
  await map.removeAllBut(["other"]);
  expect([...packs.values()].map(({ metadata }) => metadata.areaId)).toEqual(["other", "other"]);
});

test("there is no position without permission, with location switched off, or when no fix comes", async () => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync
    .mockRejectedValueOnce(new Error("Location services are disabled"))
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue({ coords: { latitude: 47.1, longitude: 9.6, altitude: null, accuracy: 12 }, timestamp: 5 });

  const tries = Promise.all(Array.from({ length: 4 }, deviceLocation.locate));
  await jest.runAllTimersAsync();
  expect(await tries).toEqual([null, null, null, { lat: 47.1, lon: 9.6, ele: null, accuracyM: 12, time: 5 }]);
});

test("watching the network calls no outside server", () => {
  deviceNetwork.onChange(() => {});
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
