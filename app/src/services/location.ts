import type { Point } from "@gratweg/core/geo/point";
import * as Location from "expo-location";

export interface Position extends Point {
  ele: number | null;
  accuracyM: number | null;
  /** Epoch milliseconds. */
  time: number;
}

export type Unsubscribe = () => void;

export interface LocationService {
  /** Never asks the user. */
  isPermitted(): Promise<boolean>;
  /** Asks for permission if need be. Null when it is refused, or no position comes in time. */
  locate(): Promise<Position | null>;
  /** Silent without permission. */
  watch(listener: (position: Position) => void): Unsubscribe;
  /** Degrees clockwise from north. Silent without a compass. */
  watchHeading(listener: (headingDeg: number) => void): Unsubscribe;
}

const LOCATE_TIMEOUT_MS = 15_000;
const WATCH_STEP_M = 5;

export function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    ele: coords.altitude,
    accuracyM: coords.accuracy,
    time: timestamp,
  };
}

function unsubscriber(starting: Promise<Location.LocationSubscription>): Unsubscribe {
  const started = starting.catch(() => null);
  return () => void started.then((subscription) => subscription?.remove());
}

async function askAndLocate(): Promise<Position | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), LOCATE_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then((location) => resolve(toPosition(location)), reject)
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocation: LocationService = {
  isPermitted: () =>
    Location.getForegroundPermissionsAsync().then(
      ({ granted }) => granted,
      () => false,
    ),
  locate: () => askAndLocate().catch(() => null),
  watch: (listener) =>
    unsubscriber(
      Location.watchPositionAsync({ accuracy: Location.Accuracy.High, distanceInterval: WATCH_STEP_M }, (location) =>
        listener(toPosition(location)),
      ),
    ),
  watchHeading: (listener) =>
    unsubscriber(
      // True north needs a position, and reads -1 without one.
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        listener(trueHeading >= 0 ? trueHeading : magHeading),
      ),
    ),
};
