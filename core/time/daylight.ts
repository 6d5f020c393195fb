import { tzOffset } from "@date-fns/tz";
import { millisecondsInHour } from "date-fns/constants";
import { getTimes } from "suncalc";
import type { Point } from "../geo/point";
import { ALPINE_TIME_ZONE } from "./clock";

/** Over a flat horizon. For the times behind real mountains, see `terrain/sun-times.ts`. */
export interface Daylight {
  /** Civil twilight begins: light enough to walk without a lamp. */
  dawn: Date;
  sunrise: Date;
  sunset: Date;
  /** Civil twilight ends. */
  dusk: Date;
}

/** For the calendar day in the Alps that holds `instant`. */
export function daylightAt({ lat, lon }: Point, instant: Date): Daylight {
  const times = getTimes(instant, lat, lon, 0, tzOffset(ALPINE_TIME_ZONE, instant));
  // Beyond the polar circles a day is all light or all dark.
  const halfDayMs = times.alwaysDown ? 0 : 12 * millisecondsInHour;
  const first = new Date(times.solarNoon.getTime() - halfDayMs);
  const last = new Date(times.solarNoon.getTime() + halfDayMs);
  return {
    dawn: times.dawn ?? first,
    sunrise: times.sunrise ?? first,
    sunset: times.sunset ?? last,
    dusk: times.dusk ?? last,
  };
}

export function isSunUp({ sunrise, sunset }: Pick<Daylight, "sunrise" | "sunset">, instant: Date): boolean {
  return instant >= sunrise && instant <= sunset;
}
