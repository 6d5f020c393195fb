import type { Reading } from "@gratweg/core/guidance/reading";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";
import brand from "@/assets/brand.json";
import { toPosition } from "../location";
import type { Tracking, TrackingFault, TrackingNotice } from "./tour-services";

/** The system remembers it between runs, so it must never change. */
const TASK = "gratweg-tour";
const FIX_EVERY_MS = 1000;
const ANDROID_13 = 33;

async function findFault(): Promise<TrackingFault | null> {
  if (!(await Location.hasServicesEnabledAsync())) return "switchedOff";
  // Updates that begin in the foreground go on with the screen off, so "always" is never asked for.
  const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return "refused";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "coarse" : null;
}

function startUpdates({ title, body }: TrackingNotice): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: FIX_EVERY_MS,
    activityType: Location.ActivityType.Fitness,
    // An iPhone that has paused its updates at a rest does not start them again by itself.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: brand.spruce },
  });
}

export const deviceTracking: Tracking = {
  deliverTo(take: (readings: Reading[]) => Promise<void>) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      take(data?.locations?.map(toPosition) ?? []),
    );
  },
  async askPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    // Recording works without it, but its notification would be hidden.
    if (granted && Platform.OS === "android" && Platform.Version >= ANDROID_13) {
      await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
    }
  },
  async start(notice) {
    const fault = await findFault();
    if (fault) return fault;
    try {
      await startUpdates(notice);
    } catch (error) {
      // Android refuses a start from the background, which is where updates that already run wake the app.
      if (!(await Location.hasStartedLocationUpdatesAsync(TASK))) throw error;
    }
    return null;
  },
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};
