import type { Units } from "@gratweg/core/contract/account";

export interface Unit {
  symbol: string;
  /** How many of this unit make one of the metric unit that the API uses. */
  perMetric: number;
}

const FEET_PER_METRE = 1 / 0.3048;
const MILES_PER_KM = 1 / 1.609344;

export const UNITS: Record<Units, Record<"short" | "long" | "speed" | "climbRate", Unit>> = {
  metric: {
    short: { symbol: "m", perMetric: 1 },
    long: { symbol: "km", perMetric: 1 / 1000 },
    speed: { symbol: "km/h", perMetric: 1 },
    climbRate: { symbol: "m/h", perMetric: 1 },
  },
  imperial: {
    short: { symbol: "ft", perMetric: FEET_PER_METRE },
    long: { symbol: "mi", perMetric: MILES_PER_KM / 1000 },
    speed: { symbol: "mph", perMetric: MILES_PER_KM },
    climbRate: { symbol: "ft/h", perMetric: FEET_PER_METRE },
  },
};
