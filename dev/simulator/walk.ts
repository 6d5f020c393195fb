import { distancesAlong, pointAlong } from "@gratweg/core/geo/line";
import { offsetPoint } from "@gratweg/core/geo/plane";
import type { Point3 } from "@gratweg/core/geo/point";
import { clamp } from "@gratweg/core/math/interpolate";
import { climbAlong } from "@gratweg/core/pace/climb";
import type { Pace } from "@gratweg/core/contract/planning";
import type { GradientCurve } from "@gratweg/core/pace/gradient-curve";
import { DEFAULT_PACE, type FootProfile } from "@gratweg/core/pace/pace";
import { minutesOnFoot } from "@gratweg/core/pace/route-time";
import { buildTimeline, distanceAtTime, timeAtDistance, type TimedRoute } from "@gratweg/core/pace/timeline";
import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { AVERAGE_HEART, beating, type Heart } from "./heart";
import { drifting, seededRandom } from "./random";

const POSITION_DRIFT_S = 30;
const HEIGHT_DRIFT_S = 300;
/** Phones report the radius that holds two thirds of their fixes. */
const ACCURACY_PER_SIGMA = 1.5;
const BEST_ACCURACY_M = 3;

export interface WalkOptions {
  seed: number;
  startAt: Date;
  /** Whole seconds between fixes: always so many, or drawn for each fix from a range. 1 unless given. */
  everyS?: number | readonly [number, number];
  /** σ of the position on each axis. The error drifts over about 30 s. None unless given. */
  errorM?: number;
  /** σ of the height, which drifts over minutes as a barometer's does. None unless given. */
  heightErrorM?: number;
  /** Null walks without a sensor. */
  heart?: Heart | null;
  rests?: readonly { atM: number; minutes: number }[];
  curve?: GradientCurve;
}

export interface SimulatedFix extends Point3 {
  /** Epoch milliseconds. */
  time: number;
  hr: number | null;
  accuracyM: number;
  /** Where on the route the walker truly is. */
  alongM: number;
}

/** Walks a route exactly by its timeline, and gives what a device would record. The last fix is at the route's end. */
export function simulateWalk(route: TimedRoute, options: WalkOptions): SimulatedFix[] {
  const { startAt, curve, everyS = 1, errorM = 0, heightErrorM = 0, heart = AVERAGE_HEART } = options;
  const random = seededRandom(options.seed);
  const [east, north] = [drifting(random, errorM, POSITION_DRIFT_S), drifting(random, errorM, POSITION_DRIFT_S)];
  const up = drifting(random, heightErrorM, HEIGHT_DRIFT_S);
  const pulse = heart && beating(heart, random);
  const accuracyM = Math.max(BEST_ACCURACY_M, errorM * ACCURACY_PER_SIGMA);

  const timeline = buildTimeline(route, { startAt, curve });
  const rests = (options.rests ?? [])
    .map(({ atM, minutes }) => ({ at: timeAtDistance(timeline, atM).getTime(), ms: minutes * millisecondsInMinute }))
    .sort((a, b) => a.at - b.at);
  const withoutRests = (time: number): number =>
    rests.reduce((left, { at, ms }) => left - clamp(left - at, 0, ms), time);

  const fixes: SimulatedFix[] = [];
  let last = { alongM: 0, ele: route.geometry[0]!.ele };
  for (let time = startAt.getTime(), seconds = 0; ; time += seconds * millisecondsInSecond) {
    const plannedAt = new Date(withoutRests(time));
    const alongM = distanceAtTime(timeline, plannedAt);
    const truth = pointAlong(route.geometry, timeline.distancesM, alongM);
    const { lat, lon } = offsetPoint(truth, east(seconds), north(seconds));
    const hr = pulse && pulse({ seconds, distanceM: alongM - last.alongM, riseM: truth.ele - last.ele });
    fixes.push({ lat, lon, ele: truth.ele + up(seconds), time, hr, accuracyM, alongM });
    if (plannedAt >= timeline.endAt) return fixes;
    last = { alongM, ele: truth.ele };
    seconds = typeof everyS === "number" ? everyS : Math.floor(random(everyS[0], everyS[1] + 1));
  }
}

/** Any line as a route to walk, where there is no plan: a shortcut, a wrong turn, a made-up slope. */
export function routeAlong(geometry: Point3[], pace: Pace = DEFAULT_PACE, profile: FootProfile = "hike"): TimedRoute {
  const extent = { distanceM: distancesAlong(geometry)[geometry.length - 1]!, ...climbAlong(geometry) };
  return { profile, pace, geometry, stretches: [], durationMin: minutesOnFoot(extent, profile, pace) };
}
