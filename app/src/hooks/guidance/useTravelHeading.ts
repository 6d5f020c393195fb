import { bearingDeg } from "@gratweg/core/geo/bearing";
import { pointAt } from "@gratweg/core/guidance/course/manoeuvres";
import { turnDegrees } from "@gratweg/core/terrain/sight";
import { useEffect, useState } from "react";
import type { LiveTour } from "@/services/guidance/live-tour";
import { useServices } from "../useServices";

const COMPASS_STEP_DEG = 4;
/** Faster than a walk, the phone is shaken or clamped beside steel, and its compass is not to be trusted. */
const COMPASS_UP_TO_MS = 2;
const BEND_M = { behind: 15, ahead: 10 };

/** The way the user faces: by the compass, else along the route, else along the track. Null until one is known. */
export function useTravelHeading({ course, state: { guidance, recorder }, track }: LiveTour): number | null {
  const { location } = useServices();
  const [compassDeg, setCompassDeg] = useState<number | null>(null);
  useEffect(
    () =>
      location.watchHeading((next) =>
        setCompassDeg((shown) =>
          shown !== null && Math.abs(turnDegrees(shown, next)) < COMPASS_STEP_DEG ? shown : next,
        ),
      ),
    [location],
  );

  const { status, alongM, speedMs } = guidance;
  if (compassDeg !== null && speedMs < COMPASS_UP_TO_MS) return compassDeg;
  if (course && status === "onRoute") {
    return bearingDeg(pointAt(course, alongM - BEND_M.behind), pointAt(course, alongM + BEND_M.ahead));
  }
  const latest = [...track.slice(-3), ...(recorder.stay?.points ?? [])].slice(-3);
  return latest.length > 1 ? bearingDeg(latest[0]!, latest.at(-1)!) : null;
}
