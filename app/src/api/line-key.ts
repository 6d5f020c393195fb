import type { RoutePlan } from "@gratweg/core/contract/planning";

/** A query's key is hashed at each render, so a few figures stand for the line. */
export function lineKey({ waypoints, distanceM }: Pick<RoutePlan, "waypoints" | "distanceM">): string {
  return [...waypoints.flatMap(({ lat, lon }) => [lat.toFixed(5), lon.toFixed(5)]), Math.round(distanceM)].join();
}
