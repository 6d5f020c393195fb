import type { RoutePlan } from "../contract/planning";
import type { Point } from "../geo/point";
import { linesBetweenRides, ridesIn } from "../lifts/rides";
import { interpolate, lastIndexAtMost } from "../math/interpolate";
import { retime } from "../pace/route-time";
import { buildTimeline, type Timeline } from "../pace/timeline";
import { lengthOf, type DayWalk } from "./day-walk";
import { isRoundTrip } from "./turning-point";

/** A shorter spur or loop is not worth cutting. */
const WORTH_CUTTING_MIN = 10;

/** One place that the route passes twice. */
export interface Rejoin {
  firstM: number;
  againM: number;
}

/** The ways back along a day's own line. */
export interface Retreat {
  /** Plain moving time from a point to an earlier one. */
  minutesBack: (fromM: number, toM: number) => number;
  /** Of the places behind a point that the route passes again, the one that cuts the most. */
  rejoinFrom: (atM: number) => Rejoin | undefined;
}

const retreats = new WeakMap<DayWalk, Retreat>();

export function retreatOf(walk: DayWalk): Retreat {
  let retreat = retreats.get(walk);
  if (!retreat) retreats.set(walk, (retreat = measure(walk)));
  return retreat;
}

export function lastRideBefore({ timeline }: DayWalk, atM: number): Timeline["rides"][number] | undefined {
  return timeline.rides.filter(({ fromM }) => fromM < atM).at(-1);
}

export function hasFerrataBetween({ plan, timeline: { distancesM } }: DayWalk, fromM: number, toM: number): boolean {
  return plan.warnings.some(
    ({ kind, fromIdx, toIdx }) => kind === "ferrata" && distancesM[fromIdx]! < toM && distancesM[toIdx]! > fromM,
  );
}

function measure(walk: DayWalk): Retreat {
  const back = buildTimeline(reversed(walk.plan), { startAt: new Date(0), curve: walk.curve });
  const sinceEndMin = (atM: number): number => interpolate(back.distancesM, back.elapsedMin, lengthOf(walk) - atM);
  const minutesBack: Retreat["minutesBack"] = (fromM, toM) => sinceEndMin(toM) - sinceEndMin(fromM);
  const rejoins = bestRejoins(walk, minutesBack);
  return { minutesBack, rejoinFrom: (atM) => rejoins[lastIndexAtMost(walk.timeline.distancesM, atM)] };
}

function reversed(plan: RoutePlan): RoutePlan {
  const last = plan.geometry.length - 1;
  const geometry = [...plan.geometry].reverse();
  const stretches = plan.stretches
    .map((stretch) => ({ ...stretch, fromIdx: last - stretch.toIdx, toIdx: last - stretch.fromIdx }))
    .reverse();
  return retime(
    { ...plan, geometry, stretches, stages: [], ascentM: plan.descentM, descentM: plan.ascentM },
    plan.pace,
  );
}

/** By index of the geometry. Nobody is sent back over a lift or a via ferrata. */
function bestRejoins({ plan, timeline }: DayWalk, minutesBack: Retreat["minutesBack"]): (Rejoin | undefined)[] {
  const { distancesM, elapsedMin } = timeline;
  const keyOf = ({ lat, lon }: Point): string => `${lat} ${lon}`;
  const ferratas = plan.warnings.filter(({ kind }) => kind === "ferrata");
  const vertices = plan.geometry.map(({ lat, lon }, index) => ({ lat, lon, index }));
  const rejoins: (Rejoin | undefined)[] = [];

  for (const part of linesBetweenRides(vertices, ridesIn(plan.stretches))) {
    const lastPassing = new Map(part.map((vertex) => [keyOf(vertex), vertex.index]));
    if (isRoundTrip(part)) lastPassing.set(keyOf(part[0]!), part.at(-1)!.index);
    let best: (Rejoin & { worth: number }) | undefined;
    for (const { index, ...point } of part) {
      if (ferratas.some(({ fromIdx, toIdx }) => fromIdx < index && index <= toIdx)) best = undefined;
      const again = lastPassing.get(keyOf(point))!;
      if (elapsedMin[again]! - elapsedMin[index]! >= WORTH_CUTTING_MIN) {
        // Rounded, so that of the equal places on an out-and-back the nearest wins.
        const worth = Math.round(elapsedMin[again]! + minutesBack(distancesM[index]!, 0));
        if (!best || worth >= best.worth) best = { firstM: distancesM[index]!, againM: distancesM[again]!, worth };
      }
      rejoins[index] = best;
    }
  }
  return rejoins;
}
