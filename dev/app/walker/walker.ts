import { offsetPoint } from "@gratweg/core/geo/plane";
import { RADIANS_PER_DEGREE, type Point } from "@gratweg/core/geo/point";
import { headingAt } from "@gratweg/core/guidance/course/manoeuvres";
import type { Reading } from "@gratweg/core/guidance/reading";
import { clamp } from "@gratweg/core/math/interpolate";
import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import type { LiveTour } from "@/services/guidance/live-tour";
import type { Tracking } from "@/services/guidance/tour-services";
import type { TourSession } from "@/services/guidance/tour-session";
import type { LocationService } from "@/services/location";
import { advanceClockTo, standInClock } from "../stand-ins";
import { FIX_EVERY_S, planWalk, type Walk } from "./plan-walk";
import { walkerSettings } from "./walker-settings";

const TICK_MS = 250;
const STRAY_STEP_M = 3;

export interface Walker {
  tracking: Tracking;
  follow(session: TourSession): void;
}

/** Stands in for the satellites: it walks whatever route is being navigated, and takes the clock along. */
export function createWalker(location: LocationService, hasHeartRate: boolean): Walker {
  let session: TourSession;
  let deliver: (readings: Reading[]) => Promise<void>;
  let timer: ReturnType<typeof setInterval> | undefined;
  let walk: Walk | undefined;
  let [dueFixes, asideM, unstored] = [0, 0, 0];

  async function step(tour: LiveTour, current: Walk): Promise<void> {
    const { stopAtM, strayM, hasSignal, wearsStrap } = walkerSettings();
    const fix = current.fixes[current.next];
    if (!fix || (fix.alongM > (stopAtM ?? Infinity) && asideM === strayM))
      return void (standIns.isWalking = unstored > 0);
    if (fix.alongM <= (stopAtM ?? Infinity)) current.next++;
    asideM += clamp(strayM - asideM, -STRAY_STEP_M, STRAY_STEP_M);
    if (Math.abs(asideM) <= STRAY_STEP_M && tour.course) current.asideDeg = headingAt(tour.course, fix.alongM) + 90;

    current.time = Math.max(current.time, tour.state.time) + FIX_EVERY_S * 1000;
    advanceClockTo(current.time);
    standIns.walkedM = fix.alongM;
    const radians = current.asideDeg * RADIANS_PER_DEGREE;
    const point = offsetPoint(fix, asideM * Math.sin(radians), asideM * Math.cos(radians));
    const hr = hasHeartRate || wearsStrap ? fix.hr : undefined;
    if (!hasSignal) return;
    unstored++;
    // The step does not wait for the fix to be stored, or storage would set the top speed.
    void deliver([{ ...point, ele: fix.ele, accuracyM: fix.accuracyM, hr, time: current.time }]).finally(
      () => unstored--,
    );
  }

  async function tick(here: Point): Promise<void> {
    const { tour } = session.view;
    if (!tour) return;
    if (walk?.head !== tour.head) [walk, asideM] = [planWalk(tour, here, standInClock.now()), 0];
    dueFixes += (walkerSettings().speed * TICK_MS) / 1000 / FIX_EVERY_S;
    for (; dueFixes >= 1; dueFixes--) await step(tour, walk);
  }

  return {
    follow: (followed) => void (session = followed),
    tracking: {
      deliverTo: (take) => void (deliver = take),
      askPermission: async () => {},
      async start() {
        if (!(await location.isPermitted())) return "refused";
        const here = (await location.locate()) ?? VILLAGES.valdrun.point;
        timer ??= setInterval(() => void tick(here), TICK_MS);
        return null;
      },
      async stop() {
        clearInterval(timer);
        timer = undefined;
      },
    },
  };
}
