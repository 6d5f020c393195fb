import { planeDistanceM } from "../geo/plane";
import { lastIndexAtMost } from "../math/interpolate";
import { DEFAULT_PACE } from "../pace/pace";
import { walkingMinutes } from "../pace/walking-time";
import type { Run } from "./run";
import type { Timetable } from "./timetable";
import type { ChangeRules, Stop } from "./timetable-data";

/** In a rule, in place of a line or trip. */
export const ANY = -1;
/** In a rule, in place of its seconds. */
export const STAY_ON_BOARD = -1;
export const NO_CHANGE = 0x7fffffff;

const MIN_CHANGE_SECONDS = 120;
/** Streets against the crow's flight. */
export const DETOUR_FACTOR = 1.3;

/** For stops of which their feed says nothing. */
export function estimateChangeSeconds(apartM: number, riseM: number = 0): number {
  const walk = { distanceM: apartM * DETOUR_FACTOR, ascentM: Math.max(0, riseM), descentM: Math.max(0, -riseM) };
  // In whole minutes, as timetables are: crossing the road must not cost a connection that leaves two minutes later.
  return MIN_CHANGE_SECONDS + 60 * Math.floor(walkingMinutes(walk, DEFAULT_PACE));
}

/** The seconds of the most particular rule for changing between two calls, if there is one. */
export function ruleForChange(left: Run, exit: number, boarded: Run, entry: number): number | undefined {
  if (left.feed !== boarded.feed) return undefined;
  const { changeRules: rules, stops, trips } = left.feed;
  const pair = left.feedStopAt(exit) * stops.sites.length + boarded.feedStopAt(entry);
  for (let rule = lastIndexAtMost(rules.pairs, pair); rule >= 0 && rules.pairs[rule] === pair; rule--) {
    const applies =
      fits(rules.fromTrips[rule]!, trips.rows[left.trip]!) &&
      fits(rules.toTrips[rule]!, trips.rows[boarded.trip]!) &&
      fits(rules.fromLines[rule]!, left.line) &&
      fits(rules.toLines[rule]!, boarded.line);
    if (applies) return rules.seconds[rule];
  }
  return undefined;
}

/** The least and the most seconds that a change from or to a run's call can take, whatever run calls at the other stop. */
export function rangeOfChange(
  run: Run,
  position: number,
  other: Stop,
  end: "from" | "to",
): { least: number; most: number } {
  const { changeRules: rules, stops, trips } = run.feed;
  const [here, there] = [run.feedStopAt(position), other - run.firstStop];
  const pair = end === "from" ? here * stops.sites.length + there : there * stops.sites.length + here;
  const [ownTrips, ownLines, otherTrips, otherLines] =
    end === "from"
      ? [rules.fromTrips, rules.fromLines, rules.toTrips, rules.toLines]
      : [rules.toTrips, rules.toLines, rules.fromTrips, rules.fromLines];
  const [row, range] = [trips.rows[run.trip]!, { least: Infinity, most: -Infinity }];
  const widen = (seconds: number): typeof range =>
    Object.assign(range, { least: Math.min(range.least, seconds), most: Math.max(range.most, seconds) });
  for (let rule = lastIndexAtMost(rules.pairs, pair); rule >= 0 && rules.pairs[rule] === pair; rule--) {
    if (!fits(ownTrips[rule]!, row) || !fits(ownLines[rule]!, run.line)) continue;
    widen(rules.seconds[rule]!);
    if (otherTrips[rule] === ANY && otherLines[rule] === ANY) return range;
  }
  return widen(estimateBetween(run.timetable, run.stopAt(position), other));
}

export function secondsToChange(left: Run, exit: number, boarded: Run, entry: number): number {
  return (
    ruleForChange(left, exit, boarded, entry) ??
    estimateBetween(left.timetable, left.stopAt(exit), boarded.stopAt(entry))
  );
}

function estimateBetween(timetable: Timetable, a: Stop, b: Stop): number {
  return estimateChangeSeconds(planeDistanceM(timetable.pointOf(a), timetable.pointOf(b)));
}

export function isForAllTrips({ fromLines, toLines, fromTrips, toTrips }: ChangeRules, rule: number): boolean {
  return fromLines[rule] === ANY && toLines[rule] === ANY && fromTrips[rule] === ANY && toTrips[rule] === ANY;
}

function fits(ruled: number, actual: number): boolean {
  return ruled === ANY || ruled === actual;
}
