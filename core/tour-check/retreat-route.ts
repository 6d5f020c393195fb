import { pairs, range, sum } from "d3-array";
import { runsOf } from "../conditions/even-points";
import type { RoutePlan } from "../contract/planning";
import { distancesAlong } from "../geo/line";
import { lastIndexAtMost } from "../math/interpolate";
import { summarise } from "../routing/plan/summarise";
import { lengthOf, type DayWalk } from "./day-walk";
import type { DayDeadlines } from "./deadline";
import type { LateAdvice } from "./late-advice";
import { lastRideBefore, retreatOf } from "./retreat";

export interface RetreatRoute extends DayDeadlines {
  plan: RoutePlan;
}

/** The way that the advice means, for someone who turns round at `atM`. Null where it does not mean turning round. */
export function retreatRoute(walk: DayWalk, atM: number, advice: LateAdvice, known: DayDeadlines): RetreatRoute | null {
  const turns = advice.kind === "turnEarly" || advice.kind === "turnNow";
  const rejoin = turns ? retreatOf(walk).rejoinFrom(atM) : undefined;
  if (advice.kind !== "back" && !(rejoin && rejoin.againM > atM)) return null;

  const indexAt = (alongM: number): number => lastIndexAtMost(walk.timeline.distancesM, alongM);
  const backToM = rejoin?.firstM ?? lastRideBefore(walk, atM)?.toM ?? 0;
  const { length } = walk.plan.geometry;
  const back = range(Math.min(indexAt(atM) + 1, length - 1), indexAt(backToM) - 1, -1);
  const plan = planThrough(walk, rejoin ? [...back, ...range(indexAt(rejoin.againM) + 1, length)] : back);
  const endM = distancesAlong(plan.geometry)[plan.geometry.length - 1]!;
  const ahead = known.deadlines.filter((deadline) => deadline.atM >= atM);

  if (rejoin) {
    const moved = (oldM: number): number => endM - (lengthOf(walk) - Math.max(oldM, rejoin.againM));
    const deadlines = ahead.map((deadline) => ({ ...deadline, atM: moved(deadline.atM) }));
    return { plan, deadlines, uncounted: known.uncounted };
  }
  // The bus, lift and hut ahead say nothing of the place where this way ends.
  const ofTheSky = ahead.filter(({ kind }) => kind === "dusk" || kind === "thunder");
  const uncounted = known.uncounted.filter((kind) => kind === "thunder");
  return {
    plan,
    deadlines: ofTheSky.map((deadline) => ({ ...deadline, atM: endM })),
    uncounted: [...uncounted, ...(backToM > 0 ? (["lift"] as const) : []), "connection"],
  };
}

/** Through points of the walk's own line, each step in either direction. */
function planThrough({ plan, timeline: { distancesM } }: DayWalk, indexes: readonly number[]): RoutePlan {
  const steps = pairs(indexes, (from, to) => (to < from ? to : to - 1));
  const starts = plan.stretches.map(({ fromIdx }) => fromIdx);
  const stretchOf = (step: number): number => lastIndexAtMost(starts, step);
  const stretches = runsOf(steps, (step) => plan.stretches[stretchOf(step)]).map(({ first, last }) => {
    const stretch = plan.stretches[stretchOf(steps[first]!)]!;
    const lengthM = sum(steps.slice(first, last + 1), (step) => distancesM[step + 1]! - distancesM[step]!);
    return { ...stretch, fromIdx: first, toIdx: last + 1, lengthM: stretch.ride ? 0 : lengthM };
  });
  const geometry = indexes.map((index) => plan.geometry[index]!);
  const end = indexes.at(-1) === plan.geometry.length - 1 ? plan.waypoints.at(-1)! : geometry.at(-1)!;
  const ends = { waypoints: [geometry[0]!, end], waypointIdx: [0, steps.length] };
  return summarise(plan, { ...ends, geometry, stretches, gaps: [], shortcuts: [] });
}
