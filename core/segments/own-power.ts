import { secondsInHour } from "date-fns/constants";
import type { Track } from "../activities/track";
import type { Sport } from "../contract/activities";
import type { Lift } from "../contract/lifts";
import { boundsContain, boundsOf, growBounds } from "../geo/bounds";
import { planeDistanceM } from "../geo/plane";
import { stationOf } from "../lifts/stations";
import { findPasses, JUNCTION_WITHIN_M } from "./passes";
import { secondsWithin, type TrackSpan } from "./track-position";
import { lengthWithin, trailOf } from "./trail";
import { findTraversals } from "./traversals";

/** Whoever resumes further away than this has travelled unseen. */
const SAME_SPOT_M = 50;
const LONGEST_STEP_M = 1000;
/** The slowest chairlifts, in metres a second. Nobody keeps that up right under a cable, from station to station. */
const SLOWEST_LIFT = 1.8;

/** A little beyond the best athletes: km/h on the level, and metres an hour up and down. */
const LIMITS: Record<Sport, [kmh: number, upMh: number, downMh: number]> = {
  hike: [18, 1800, 3000],
  snowshoe: [18, 1800, 3000],
  run: [30, 2600, 8000],
  road: [120, 2600, Infinity],
  gravel: [120, 2600, Infinity],
  mtb: [120, 2600, Infinity],
  ebike: [120, 4000, Infinity],
  skitour: [150, 2300, Infinity],
  ski: [150, 1200, Infinity],
  xc: [90, 2300, Infinity],
  swim: [10, Infinity, Infinity],
  other: [120, 2600, Infinity],
};

export function isHumanlyPossible(sport: Sport, distanceM: number, riseM: number, seconds: number): boolean {
  const [kmh, upMh, downMh] = LIMITS[sport];
  return seconds >= secondsInHour * (distanceM / 1000 / kmh + Math.max(riseM / upMh, -riseM / downMh));
}

/** The unbroken parts of a track, without its rides on mapped lifts. A pause on the spot breaks nothing. */
export function partsUnderOwnPower(track: Track, lifts: readonly Lift[]): Track[] {
  const isGap = (step: number): boolean =>
    planeDistanceM(track[step]!, track[step + 1]!) > (track[step + 1]!.resumes ? SAME_SPOT_M : LONGEST_STEP_M);
  return splitAt(track, isGap).flatMap((part) => {
    const rides = findRides(part, lifts);
    return splitAt(part, (step) => rides.some(({ from, to }) => from <= step && step + 1 <= to));
  });
}

export function findRides(track: Track, lifts: readonly Lift[]): TrackSpan[] {
  const area = growBounds(boundsOf(track), JUNCTION_WITHIN_M);
  const nearby = lifts.filter(({ line }) => boundsContain(area, line[0]!) && boundsContain(area, line.at(-1)!));
  if (nearby.length === 0) return [];

  const stations = nearby.flatMap((lift) => [stationOf(lift, "bottom"), stationOf(lift, "top")]);
  const passes = findPasses(
    track,
    (bounds) => new Map(stations.filter((at) => boundsContain(bounds, at)).map((at) => [at, at])),
  );
  const trail = trailOf(track);
  return nearby
    .flatMap(({ line }) => [line, [...line].reverse()])
    .flatMap((line) => findTraversals(trail, line, passes.get(line[0]!) ?? [], passes.get(line.at(-1)!) ?? []))
    .filter((ride) => lengthWithin(trail, ride) >= SLOWEST_LIFT * secondsWithin(track, ride));
}

function splitAt(track: Track, isCut: (step: number) => boolean): Track[] {
  const parts: Track[] = [];
  for (let first = 0, last = 0; last < track.length; last++) {
    if (last < track.length - 1 && !isCut(last)) continue;
    if (last > first) parts.push(track.slice(first, last + 1));
    first = last + 1;
  }
  return parts;
}
