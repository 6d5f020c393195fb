import type { InputOf } from "../../contract/endpoint";
import { MAX_WAYPOINTS, type planRoute, type RoutePlan } from "../../contract/planning";
import { Refusal } from "../../contract/refusal";
import type { Point } from "../../geo/point";
import { bareWaypoint, joinLegs, sliceLegs } from "./splice";
import { summarise } from "./summarise";

type Request = InputOf<typeof planRoute>;

/** A plan with the request that it answers, whose waypoints are as they were asked for and not as they snapped. */
export interface AnsweredRequest {
  request: Request;
  plan: RoutePlan;
}

/** Gives what `ask(request)` would, but asks only for the legs that differ from the earlier plan's. */
export async function replan(
  earlier: AnsweredRequest | null,
  request: Request,
  ask: (request: Request) => Promise<RoutePlan>,
): Promise<RoutePlan> {
  if (!earlier || !hasSameSettings(earlier.request, request)) return ask(request);
  const { waypoints } = request;
  const { before, after } = keptLegs(earlier.request.waypoints, waypoints);
  if (before + after === 0 || waypoints.length > MAX_WAYPOINTS) return ask(request);

  let changed: RoutePlan;
  try {
    changed = await ask({ ...request, waypoints: waypoints.slice(before, waypoints.length - after) });
  } catch (error) {
    // A refusal numbers the waypoints, and its fix must hold for all of them.
    if (error instanceof Refusal && error.status === 422) return ask(request);
    throw error;
  }
  const last = earlier.plan.waypoints.length - 1;
  const parts = [sliceLegs(earlier.plan, 0, before), changed, sliceLegs(earlier.plan, last - after, last)];
  const legs = joinLegs(parts);
  // Between the two answers the map may have been replaced, or the limit in the user's settings changed.
  return legs && changed.options.gradeLimit === earlier.plan.options.gradeLimit
    ? summarise(changed, legs)
    : ask(request);
}

/** How many legs at the start and at the end stay as they are. At least one is left to ask for. */
function keptLegs(earlier: readonly Point[], next: readonly Point[]): { before: number; after: number } {
  const sharedLegs = (pointAt: (points: readonly Point[], count: number) => Point, most: number): number => {
    let count = 0;
    while (count <= most && isSameWaypoint(pointAt(earlier, count), pointAt(next, count))) count++;
    return Math.max(0, count - 1);
  };
  const most = Math.min(earlier.length - 1, next.length - 2);
  const before = sharedLegs((points, count) => points[count]!, most);
  const after = sharedLegs((points, count) => points[points.length - 1 - count]!, most - before);
  return { before, after };
}

function isSameWaypoint(a: Point, b: Point): boolean {
  return JSON.stringify(bareWaypoint(a)) === JSON.stringify(bareWaypoint(b));
}

function hasSameSettings(a: Request, b: Request): boolean {
  const fields = Object.keys({ ...a, ...b }) as (keyof Request)[];
  return fields.every((field) => field === "waypoints" || a[field] === b[field]);
}
