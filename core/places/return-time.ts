import type { Point } from "../geo/point";
import { daylightAt } from "../time/daylight";
import { arrivalAfter } from "./reach-in-time";

export interface ReturnTime {
  returnAt: Date;
  /** Also in the small hours, before the day has dawned. */
  afterDusk: boolean;
}

export function returnTimer(from: Point, start: Date): (durationMin: number) => ReturnTime {
  const { dawn, dusk } = daylightAt(from, start);
  return (durationMin) => {
    const returnAt = arrivalAfter(start, durationMin);
    return { returnAt, afterDusk: returnAt > dusk || returnAt < dawn };
  };
}
