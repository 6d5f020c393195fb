import type { RoutePlan } from "@gratweg/core/contract/planning";
import { nearestOnLine } from "@gratweg/core/geo/line";
import type { Point } from "@gratweg/core/geo/point";
import { clamp, lastIndexAtMost, lerp } from "@gratweg/core/math/interpolate";
import type { AnsweredRequest } from "@gratweg/core/routing/plan/replan";
import { isSamePoint } from "@gratweg/core/routing/plan/splice";
import type { Waypoint } from "./draft";

export function inserted(waypoints: Waypoint[], index: number, waypoint: Waypoint): Waypoint[] {
  return [...waypoints.slice(0, index), waypoint, ...waypoints.slice(index)];
}

export function removed(waypoints: Waypoint[], index: number): Waypoint[] {
  return waypoints.filter((_, other) => other !== index);
}

/** Start and finish of a loop share a marker, and move together. */
export function moved(waypoints: Waypoint[], index: number, to: Waypoint): Waypoint[] {
  const ends = [0, waypoints.length - 1];
  const indexes = isLoop(waypoints) && ends.includes(index) ? ends : [index];
  return waypoints.map((waypoint, at) => (indexes.includes(at) ? to : waypoint));
}

export function reordered(waypoints: Waypoint[], from: number, to: number): Waypoint[] {
  return inserted(removed(waypoints, from), to, waypoints[from]!);
}

export function isLoop(waypoints: readonly Point[]): boolean {
  return waypoints.length > 2 && isSamePoint(waypoints[0]!, waypoints.at(-1)!);
}

/** The waypoint that a tap on the line makes: on the line itself, within the leg that was tapped. */
export function insertionAt({ geometry, waypointIdx }: RoutePlan, tap: Point): { index: number; point: Point } {
  const { index, fraction } = nearestOnLine(geometry, tap);
  const from = geometry[index]!;
  const to = geometry[index + 1] ?? from;
  return {
    index: clamp(lastIndexAtMost(waypointIdx, index) + 1, 1, waypointIdx.length - 1),
    point: { lat: lerp(from.lat, to.lat, fraction), lon: lerp(from.lon, to.lon, fraction) },
  };
}

/** Where a waypoint's marker stands: on its way once an answer has said where that is. */
export function snappedPoint(waypoint: Point, answer: AnsweredRequest | null): Point {
  const index = answer?.request.waypoints.findIndex((asked) => isSamePoint(asked, waypoint)) ?? -1;
  return answer?.plan.waypoints[index] ?? waypoint;
}

export type WaypointRole = "start" | "via" | "end";

export function roleOf(index: number, count: number): WaypointRole {
  if (index === 0) return "start";
  return index === count - 1 ? "end" : "via";
}

export function sharesPoint(some: readonly Point[], others: readonly Point[]): boolean {
  return some.some((point) => others.some((other) => isSamePoint(point, other)));
}
