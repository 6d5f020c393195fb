import { least } from "d3-array";
import { getDistance } from "geolib";
import type { Track } from "../activities/track";
import { boundsOf, growBounds, type Bounds } from "../geo/bounds";
import { nearestOnLine } from "../geo/line";
import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";
import { fixAt, type TrackPosition } from "./track-position";

export const JUNCTION_WITHIN_M = 25;
/** A pass lasts until the track is this far away, so that jitter round the 25 m does not make many of it. */
const LEFT_BEYOND_M = 40;
/** Within a fix's usual error of its nearest approach, a track may be standing on the spot. */
const AS_NEAR_M = 8;
/** Whoever stays that near for longer is resting, which counts for neither the segment before nor the one after. */
const CROSSING_MS = 60_000;
const LOOK_UP_EVERY_M = 50;

/** One time that a track comes by a point. Arrival and departure differ where it rests there. */
export interface Pass {
  arrival: TrackPosition;
  departure: TrackPosition;
  offM: number;
}

/** Where the line between two fixes comes nearest to a point. */
interface Approach {
  step: number;
  position: TrackPosition;
  offM: number;
}

/** The passes of each point that the track comes within 25 m of, in order. */
export function findPasses<Key>(track: Track, pointsWithin: (bounds: Bounds) => Map<Key, Point>): Map<Key, Pass[]> {
  const near = new Map<Key, { point: Point; visits: Approach[][] }>();
  for (let first = 0, last = 1; last < track.length; first = last++) {
    while (last < track.length - 1 && planeDistanceM(track[first]!, track[last]!) < LOOK_UP_EVERY_M) last++;
    for (const [key, point] of pointsWithin(growBounds(boundsOf(track.slice(first, last + 1)), LEFT_BEYOND_M))) {
      if (!near.has(key)) near.set(key, { point, visits: [] });
      const { visits } = near.get(key)!;
      for (let step = first; step < last; step++) {
        const { fraction, offLineM } = nearestOnLine(track, point, step, step + 1);
        if (offLineM > LEFT_BEYOND_M) continue;
        const goesOn = visits.at(-1)?.at(-1)!.step === step - 1 && planeDistanceM(track[step]!, point) <= LEFT_BEYOND_M;
        if (!goesOn) visits.push([]);
        visits.at(-1)!.push({ step, position: step + fraction, offM: offLineM });
      }
    }
  }

  const passes = new Map<Key, Pass[]>();
  for (const [key, { point, visits }] of near) {
    const found = visits.flatMap((visit) => toPass(track, point, visit) ?? []);
    if (found.length > 0) passes.set(key, found);
  }
  return passes;
}

function toPass(track: Track, point: Point, visit: readonly Approach[]): Pass | null {
  const nearest = least(visit, ({ offM }) => offM)!;
  const offM = getDistance(point, fixAt(track, nearest.position), 0.01);
  if (offM > JUNCTION_WITHIN_M) return null;

  const onTheSpot = visit.filter((approach) => approach.offM <= nearest.offM + AS_NEAR_M);
  return { arrival: firstCrossing(track, onTheSpot), departure: firstCrossing(track, onTheSpot.reverse()), offM };
}

function firstCrossing(track: Track, approaches: readonly Approach[]): TrackPosition {
  const timeOf = ({ position }: Approach): number => fixAt(track, position).time;
  const firstTime = timeOf(approaches[0]!);
  const crossing = approaches.filter((approach) => Math.abs(timeOf(approach) - firstTime) <= CROSSING_MS);
  return least(crossing, ({ offM }) => offM)!.position;
}
