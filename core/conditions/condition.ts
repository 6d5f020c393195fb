import type { Condition, Weather } from "../contract/weather";

export const WET_FROM_MM = 0.1;
export const STRONG_GUST_KMH = 50;
/** For one hour at one place. Statistical forecasts seldom give more, even on days of widespread storms. */
export const THUNDER_FROM_PCT = 15;
const SNOW_UP_TO_C = 0.5;
const SLEET_UP_TO_C = 2;
const CLEAR_BELOW_PCT = 30;
const CLOUDY_FROM_PCT = 75;

const CODES = { fog: 40, wet: 50, thunder: 91, freezingRain: [56, 57, 66, 67] };
const CLOUD_PCT_BY_CODE = [0, 20, 50, 100];

export const WET_CONDITIONS: readonly Condition[] = ["rain", "sleet", "snow"];

export const HAZARDS = ["thunder", "gusts", "rain", "frost"] as const;
export type Hazard = (typeof HAZARDS)[number];

export interface Sky {
  tempC: number;
  code: number | null;
  rainMm: number | null;
  cloudPct: number | null;
  hasThunder: boolean;
}

export function isThunderCode(code: number | null): boolean {
  return code !== null && code >= CODES.thunder;
}

/** What falls is decided by the temperature at the asked height: the valley's rain is the summit's snow. */
export function conditionOf({ tempC, code, rainMm, cloudPct, hasThunder }: Sky): Condition {
  if (hasThunder) return "thunder";
  if ((rainMm ?? 0) >= WET_FROM_MM || (code ?? 0) >= CODES.wet) {
    if (tempC > SLEET_UP_TO_C) return "rain";
    return tempC > SNOW_UP_TO_C || CODES.freezingRain.includes(code ?? 0) ? "sleet" : "snow";
  }
  if (code === null) return "unknown";
  if (code >= CODES.fog) return "fog";
  const coverPct = cloudPct ?? CLOUD_PCT_BY_CODE[code] ?? 100;
  if (coverPct < CLEAR_BELOW_PCT) return "clear";
  return coverPct < CLOUDY_FROM_PCT ? "partlyCloudy" : "cloudy";
}

export function hasHazard({ condition, tempC, rainMm, gustKmh, windKmh }: Weather, hazard: Hazard): boolean {
  switch (hazard) {
    case "thunder":
      return condition === "thunder";
    case "gusts":
      return (gustKmh ?? windKmh ?? 0) >= STRONG_GUST_KMH;
    case "rain":
      return WET_CONDITIONS.includes(condition) || (rainMm ?? 0) >= WET_FROM_MM;
    case "frost":
      return tempC < 0;
  }
}
