import { offsetPoint } from "@gratweg/core/geo/plane";
import type { Point, Point3 } from "@gratweg/core/geo/point";
import { routeAlong, simulateWalk, type SimulatedFix } from "@gratweg/dev/simulator/walk";
import type { LiveTour, TourHead } from "@/services/guidance/live-tour";
import { walkerSettings } from "./walker-settings";

export const FIX_EVERY_S = 2;
const RING = { radiusM: 400, points: 60 };

export interface Walk {
  head: TourHead;
  fixes: SimulatedFix[];
  next: number;
  /** Of the last fix. */
  time: number;
  /** The direction in which it strays. */
  asideDeg: number;
}

/** From where the tour has got to. Without a route, it goes round in a ring. */
export function planWalk({ head, course, state }: LiveTour, here: Point, now: Date): Walk {
  const route = course?.plan ?? routeAlong(ringFrom(state.position ?? here));
  const { errorM } = walkerSettings();
  const fixes = simulateWalk(route, { seed: 1, startAt: now, everyS: FIX_EVERY_S, errorM, curve: course?.curve });
  const next = fixes.findIndex(({ alongM }) => alongM >= state.guidance.alongM);
  return { head, fixes, next, time: now.getTime(), asideDeg: 0 };
}

function ringFrom(start: Point): Point3[] {
  return Array.from({ length: RING.points + 1 }, (_, step) => {
    const radians = (2 * Math.PI * step) / RING.points;
    return { ...offsetPoint(start, RING.radiusM * (1 - Math.cos(radians)), RING.radiusM * Math.sin(radians)), ele: 0 };
  });
}
