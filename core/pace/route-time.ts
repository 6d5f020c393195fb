import type { Pace, Profile, RoutePlan, Stretch } from "../contract/planning";
import { climbAlong, type Extent } from "./climb";
import { isOnFoot, type FootProfile } from "./pace";
import { ridingMinutes } from "./riding-time";
import { walkingMinutes } from "./walking-time";

export type MeasuredRoute = Extent & Pick<RoutePlan, "profile" | "geometry" | "stretches">;

export function minutesOnFoot(extent: Extent, profile: FootProfile, pace: Pace): number {
  return walkingMinutes(extent, pace) * (profile === "run" ? pace.runFactor : 1);
}

/** The time for any part of one stretch. The times of the parts of a route add up to the route's. */
export function stretchMinutes(
  extent: Extent,
  { surface, warnings }: Pick<Stretch, "surface" | "warnings">,
  profile: Profile,
  pace: Pace,
): number {
  if (isOnFoot(profile)) return minutesOnFoot(extent, profile, pace);
  if (warnings.includes("pushing")) return walkingMinutes(extent, pace);
  return ridingMinutes(extent, surface, profile, pace.bikeLevel);
}

/** Without breaks and lift rides. */
export function routeMinutes(route: MeasuredRoute, pace: Pace): number {
  const { profile, geometry, stretches } = route;
  if (isOnFoot(profile)) return minutesOnFoot(route, profile, pace);
  return stretches.reduce((minutes, stretch) => {
    if (stretch.ride) return minutes;
    const { ascentM, descentM } = climbAlong(geometry, stretch.fromIdx, stretch.toIdx);
    return minutes + stretchMinutes({ distanceM: stretch.lengthM, ascentM, descentM }, stretch, profile, pace);
  }, 0);
}

/** The same route at another pace. Pace never changes the path, so this needs no server. */
export function retime<Route extends MeasuredRoute>(
  route: Route,
  pace: Pace,
): Route & Pick<RoutePlan, "pace" | "durationMin"> {
  return { ...route, pace, durationMin: routeMinutes(route, pace) };
}
