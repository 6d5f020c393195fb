import { routeOptionsSchema, type Pace } from "../contract/planning";
import { Refusal } from "../contract/refusal";
import type { RouteContent, RouteOutline } from "../contract/saved-routes";
import { distancesAlong, nearestOnLine } from "../geo/line";
import { stagesOf } from "../stages/stages";
import { unknownStretches } from "./unknown-ways";
import { contentOf } from "./views";

/** Fills what a caller left out of a plan, and refuses one whose parts do not fit together. */
export function completeContent(given: RouteOutline & Partial<RouteContent>, pace: Pace): RouteContent {
  const waypointIdx = given.waypointIdx ?? locateWaypoints(given);
  const inGeometry = (index: number): boolean => index < given.geometry.length;
  const inOrder = waypointIdx.every((index, at) => inGeometry(index) && index >= (waypointIdx[at - 1] ?? 0));
  if (!inOrder || waypointIdx.length !== given.waypoints.length) throw misfit("waypointIdx");

  const content = contentOf({
    options: routeOptionsSchema.parse({}),
    pace,
    ungradedM: given.distanceM,
    warnings: [],
    gaps: [],
    shortcuts: [],
    stages: [],
    ...given,
    waypointIdx,
    stretches: given.stretches ?? unknownStretches(waypointIdx, distancesAlong(given.geometry)),
  });
  for (const field of ["stretches", "warnings"] as const) {
    if (!content[field].every(({ fromIdx, toIdx }) => fromIdx <= toIdx && inGeometry(toIdx))) throw misfit(field);
  }
  return { ...content, stages: stagesOf(content) };
}

function misfit(field: keyof RouteContent): Refusal {
  return new Refusal(400, "invalid_input", `${field}: Does not fit the geometry; leave it out if the line has changed`);
}

function locateWaypoints({ waypoints, geometry }: RouteOutline): number[] {
  let reached = 0;
  const between = waypoints.slice(1, -1).map((waypoint) => {
    const { index, fraction } = nearestOnLine(geometry, waypoint, reached);
    return (reached = index + Math.round(fraction));
  });
  return [0, ...between, geometry.length - 1];
}
