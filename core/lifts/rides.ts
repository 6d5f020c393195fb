import type { Ride, RouteWaypoint, Stretch } from "../contract/planning";
import type { Point3 } from "../geo/point";
import { clamp } from "../math/interpolate";
import { climbAlong, type Climb } from "../pace/climb";

export type RideStretch = Stretch & { ride: Ride };
export type IndexSpan = Pick<Stretch, "fromIdx" | "toIdx">;

/** Distances along a line. */
export interface DistanceSpan {
  fromM: number;
  toM: number;
}

export function isRideBetween({ lift: from }: RouteWaypoint, { lift: to }: RouteWaypoint): boolean {
  return from !== undefined && from.id === to?.id && from.station !== to.station;
}

export function ridesIn(stretches: readonly Stretch[]): RideStretch[] {
  return stretches.filter((stretch): stretch is RideStretch => stretch.ride !== undefined);
}

export function distanceSpans(spans: readonly IndexSpan[], distancesM: ArrayLike<number>): DistanceSpan[] {
  return spans.map(({ fromIdx, toIdx }) => ({ fromM: distancesM[fromIdx]!, toM: distancesM[toIdx]! }));
}

/** The parts of a line that are covered under one's own steam. */
export function linesBetweenRides<Vertex>(line: readonly Vertex[], rides: readonly IndexSpan[]): (readonly Vertex[])[] {
  if (rides.length === 0) return [line];
  return [0, ...rides.map(({ toIdx }) => toIdx)]
    .map((fromIdx, part) => line.slice(fromIdx, (rides[part]?.fromIdx ?? line.length) + 1))
    .filter((part) => part.length > 1);
}

export function climbWithoutRides(line: readonly Point3[], rides: readonly IndexSpan[]): Climb {
  const climbs = linesBetweenRides(line, rides).map((part) => climbAlong(part));
  const total = (field: keyof Climb): number =>
    climbs.reduce((sumDm, climb) => sumDm + Math.round(climb[field] * 10), 0) / 10;
  return { ascentM: total("ascentM"), descentM: total("descentM") };
}

/** Positions along a line count the cable. This is the distance to tell the user: how far they have walked by then. */
export function distanceWithoutRides(atM: number, rides: readonly DistanceSpan[]): number {
  return rides.reduce((restM, { fromM, toM }) => restM - (clamp(atM, fromM, toM) - fromM), atM);
}

export function lengthWithoutRides({ fromM, toM }: DistanceSpan, rides: readonly DistanceSpan[]): number {
  return distanceWithoutRides(toM, rides) - distanceWithoutRides(fromM, rides);
}
