import type { Reading } from "@gratweg/core/guidance/reading";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { toPosition } from "../location";
import type { Tracking } from "./tour-services";

let deliver: ((readings: Reading[]) => Promise<void>) | undefined;
let watchId: number | undefined;

/** A browser gives positions only while the page is in sight. */
export const deviceTracking: Tracking = {
  deliverTo: (take) => void (deliver = take),
  askPermission: async () => void (await requestForegroundPermissionsAsync()),
  async start() {
    if ((await getForegroundPermissionsAsync()).status === "denied") return "refused";
    watchId ??= navigator.geolocation.watchPosition((position) => void deliver?.([toPosition(position)]), null, {
      enableHighAccuracy: true,
    });
    return null;
  },
  async stop() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
  },
};
