import type { DryStretch, PlaceType } from "../contract/places";
import { boundsOf, growBounds } from "../geo/bounds";
import { nearestOnLine } from "../geo/line";
import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";
import { lengthWithoutRides, type DistanceSpan, type IndexSpan } from "../lifts/rides";
import { lerp } from "../math/interpolate";
import type { PlaceIndex } from "./place-index";

export const WATER_WITHIN_M = 100;
const SEGMENTS_PER_LOOK_UP = 16;

export interface Passing {
  /** In the place index. */
  index: number;
  /** The distance along the line at each time that it passes. */
  passesM: number[];
  offLineM: number;
  /** Where the line comes nearest. */
  nearest: Point;
}

interface Pass {
  alongM: number;
  offLineM: number;
  nearest: Point;
}

/** The places beside a line, in the order in which it first passes them. A new pass begins once the line has left. */
export function placesAlongLine(
  places: PlaceIndex,
  line: readonly Point[],
  distances: ArrayLike<number>,
  type: PlaceType,
  withinM: number,
  rides: readonly IndexSpan[] = [],
): Passing[] {
  const passesByPlace = new Map<number, Pass[]>();
  let candidates: number[] = [];
  for (let segment = 0; segment < line.length - 1; segment++) {
    if (segment % SEGMENTS_PER_LOOK_UP === 0) {
      const ahead = line.slice(segment, segment + SEGMENTS_PER_LOOK_UP + 1);
      candidates = places.indexesWithin(growBounds(boundsOf(ahead), withinM), [type]);
    }
    if (rides.some(({ fromIdx, toIdx }) => fromIdx <= segment && segment < toIdx)) continue;
    const from = line[segment]!;
    const to = line[segment + 1]!;
    for (const index of candidates) {
      const point = places.pointAt(index);
      const { fraction, offLineM } = nearestOnLine(line, point, segment, segment + 1);
      if (offLineM > withinM) continue;
      const passes = passesByPlace.get(index) ?? [];
      passesByPlace.set(index, passes);
      const ongoing = planeDistanceM(from, point) <= withinM ? passes.pop() : undefined;
      const best =
        ongoing && ongoing.offLineM <= offLineM
          ? ongoing
          : {
              alongM: lerp(distances[segment]!, distances[segment + 1]!, fraction),
              offLineM,
              nearest: { lat: lerp(from.lat, to.lat, fraction), lon: lerp(from.lon, to.lon, fraction) },
            };
      passes.push(best);
    }
  }
  return [...passesByPlace]
    .map(([index, passes]) => {
      const { offLineM, nearest } = passes.reduce((a, b) => (b.offLineM < a.offLineM ? b : a));
      return { index, passesM: passes.map(({ alongM }) => alongM), offLineM, nearest };
    })
    .sort(byFirstPass);
}

export function byFirstPass(a: { passesM: number[] }, b: { passesM: number[] }): number {
  return a.passesM[0]! - b.passesM[0]!;
}

export function longestDryStretch(
  waterAtM: readonly number[],
  lengthM: number,
  rides: readonly DistanceSpan[] = [],
): DryStretch {
  const stops = [0, ...waterAtM, lengthM].sort((a, b) => a - b);
  return stops
    .slice(1)
    .map((toM, index) => ({ fromM: stops[index]!, toM }))
    .reduce((a, b) => (lengthWithoutRides(b, rides) > lengthWithoutRides(a, rides) ? b : a));
}
