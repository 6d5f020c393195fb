import type { ApiClient } from "@gratweg/core/contract/client";
import { getMapInfo } from "@gratweg/core/contract/map";
import { listPlaces } from "@gratweg/core/contract/places";
import { centreOf } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import type { LocationService, Position, Unsubscribe } from "@/services/location";
import { standInClock } from "./stand-ins";

const POLL_MS = 100;
const ACCURACY_M = 8;
const VILLAGE_WITHIN_M = 20_000;

/** The village nearest to the middle of the loaded region. */
async function findStart(api: ApiClient): Promise<Point | undefined> {
  const { region } = await api.call(getMapInfo, {});
  if (!region) return undefined;
  const centre = centreOf(region.bounds);
  const villages = await api
    .call(listPlaces, { ...centre, type: "village", radiusM: VILLAGE_WITHIN_M })
    .catch(() => null);
  return villages?.items[0] ?? centre;
}

function follow<Value>(read: () => Value | null | undefined, listener: (value: Value) => void): Unsubscribe {
  let last: unknown;
  const timer = setInterval(() => {
    const value = read();
    if (value !== last && value !== null && value !== undefined) listener(value);
    last = value;
  }, POLL_MS);
  return () => clearInterval(timer);
}

function toPosition({ lat, lon }: Point): Position {
  return { lat, lon, ele: null, accuracyM: ACCURACY_M, time: standInClock.now().getTime() };
}

export function createStandInLocation(api: ApiClient): LocationService {
  let start: Point | undefined;
  const started = findStart(api).then(
    (found) => (start = found),
    () => {},
  );
  const current = (): Point | null | undefined => (standIns.position === undefined ? start : standIns.position);

  return {
    isPermitted: () => Promise.resolve(standIns.position !== null),
    async locate() {
      await started;
      const point = current();
      return point ? toPosition(point) : null;
    },
    watch: (listener) => follow(current, (point) => listener(toPosition(point))),
    watchHeading: (listener) => follow(() => standIns.headingDeg, listener),
  };
}
