import { planeDistanceM } from "@gratweg/core/geo/plane";
import { useOpenPlanner } from "@/hooks/routes/useOpenPlanner";
import { waypointAt, type Spot } from "@/utils/places/spot";
import { useOrigin, type Origin } from "./useOrigin";

/** A search centres the map on the place, and nobody starts from there. */
const CENTRED_WITHIN_M = 500;
/** Someone who plans at home does not mean to walk from home. */
const AT_HOME_BEYOND_M = 50_000;

interface RouteTo {
  /** Null when the user has to say where they start. */
  origin: Origin | null;
  planFrom: (start: Spot) => void;
}

export function useRouteTo(destination: Spot): RouteTo {
  const origin = useOrigin();
  const planner = useOpenPlanner();
  const distanceM = origin ? planeDistanceM(origin.waypoint, destination) : 0;
  const isUnlikely = distanceM > AT_HOME_BEYOND_M || (origin?.kind === "centre" && distanceM < CENTRED_WITHIN_M);
  return {
    origin: isUnlikely && origin?.kind !== "chosen" ? null : origin,
    planFrom: (start) => planner.withWaypoints([waypointAt(start), waypointAt(destination)]),
  };
}
