import { minIndex } from "d3-array";
import { clamp } from "../../math/interpolate";
import { MARK_SPACING_M, type Marks } from "../course/marks";
import type { UsableReading } from "../reading";

// The Viterbi algorithm over the marks around the walker. Each mark keeps the cost of the likeliest way of having come
// there, so a fix that drifts to the next switchback, or to the way back, is outweighed by all the fixes before it.

const REACH_MARKS = 60;
/** For each metre. Going on costs a little too, so that of two places that fit alike, the earlier is taken. */
const COST = { onward: 0.02, back: 0.12, tooFast: 0.25 };
/** Errors drift, so fixes within this time of each other count as one piece of evidence. */
const INDEPENDENT_AFTER_S = 10;
const SIGMAS_PER_ACCURACY = 1.5;
/** Mapped trails are themselves some metres out. */
const MAP_ERROR_M = 5;
const OUTLIER_SIGMAS = 3;
const PLAUSIBLE_WITHIN_COST = 2;

export interface Tracker {
  firstMark: number;
  costs: number[];
  /** For each mark, the furthest one on the way that led there. */
  furthest: number[];
  /** What is left of the distance that could have been covered, short of one mark. */
  spareM: number;
}

export interface Step {
  reading: UsableReading;
  seconds: number;
  /** The most that can plausibly have been covered in that time. */
  allowedM: number;
}

export function trackFrom(marks: Marks, atM: number): Tracker {
  const centre = Math.round(atM / MARK_SPACING_M);
  const window = windowAround(marks, centre);
  const costs = window.map((mark) => Math.abs(mark - centre) * MARK_SPACING_M * 2 * COST.onward);
  return { firstMark: window[0]!, costs, furthest: window, spareM: 0 };
}

export function likeliest({ firstMark, costs, furthest }: Tracker): { mark: number; retreatM: number } {
  const best = minIndex(costs);
  return { mark: firstMark + best, retreatM: (furthest[best]! - firstMark - best) * MARK_SPACING_M };
}

/** In tight bends many marks fit almost equally well. */
export function furthestPlausible({ firstMark, costs }: Tracker): number {
  const limit = Math.min(...costs) + PLAUSIBLE_WITHIN_COST;
  return firstMark + costs.reduce((furthest, cost, at) => (cost <= limit ? at : furthest), 0);
}

export function track(marks: Marks, before: Tracker, { reading, seconds, allowedM }: Step): Tracker {
  const window = windowAround(marks, likeliest(before).mark);
  const freeMarks = Math.min(REACH_MARKS, Math.floor((before.spareM + allowedM) / MARK_SPACING_M));
  const costs = window.map(() => Infinity);
  const furthest = [...window];
  const offer = (at: number, cost: number, furthestSoFar: number): void => {
    if (cost >= costs[at]!) return;
    costs[at] = cost;
    furthest[at] = Math.max(furthestSoFar, window[at]!);
  };

  window.forEach((mark, at) => {
    for (let moved = 0; moved <= freeMarks; moved++) {
      const from = mark - moved - before.firstMark;
      if (from < 0 || from >= before.costs.length) continue;
      offer(at, before.costs[from]! + moved * MARK_SPACING_M * COST.onward, before.furthest[from]!);
    }
    if (at > 0) offer(at, costs[at - 1]! + MARK_SPACING_M * COST.tooFast, furthest[at - 1]!);
  });
  for (let at = window.length - 2; at >= 0; at--)
    offer(at, costs[at + 1]! + MARK_SPACING_M * COST.back, furthest[at + 1]!);

  const sigmaM = Math.hypot(reading.accuracyM / SIGMAS_PER_ACCURACY, MAP_ERROR_M);
  const weight = Math.min(1, seconds / INDEPENDENT_AFTER_S);
  const least = Math.min(...costs);
  return {
    firstMark: window[0]!,
    costs: window.map((mark, at) => costs[at]! - least + weight * misfit(marks.distanceM(mark, reading) / sigmaM)),
    furthest,
    spareM: (before.spareM + allowedM) % MARK_SPACING_M,
  };
}

/** Huber's loss: one wild fix cannot outvote many good ones. */
function misfit(sigmas: number): number {
  return sigmas <= OUTLIER_SIGMAS ? (sigmas * sigmas) / 2 : OUTLIER_SIGMAS * (sigmas - OUTLIER_SIGMAS / 2);
}

function windowAround({ count }: Marks, centre: number): number[] {
  const window: number[] = [];
  const last = clamp(centre + REACH_MARKS, 0, count - 1);
  for (let mark = clamp(centre - REACH_MARKS, 0, last); mark <= last; mark++) window.push(mark);
  return window;
}
