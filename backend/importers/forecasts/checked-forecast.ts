import { pointSchema } from "@gratweg/core/contract/common";
import { heightSchema, SERIES_FIELDS, type PointSeries, type SeriesField } from "@gratweg/core/contract/weather";
import { roundTo } from "@gratweg/core/math/round";
import { millisecondsInHour } from "date-fns/constants";

/** Wide enough for any station on earth. A value outside them is in another unit than the file says. */
const PLAUSIBLE: Partial<Record<SeriesField, [min: number, max: number]>> = {
  tempC: [-100, 70],
  windKmh: [0, 500],
  gustKmh: [0, 500],
};

const siteSchema = pointSchema.extend({ ele: heightSchema });

export function isPlausibleTime(time: number): boolean {
  return time > Date.UTC(1900, 0) && time < Date.UTC(2200, 0);
}

export function firstOfHourlySteps(times: readonly number[]): number {
  const [first] = times;
  if (first === undefined) throw new Error("has no forecast times.");
  if (times.some((time, step) => time !== first + step * millisecondsInHour)) {
    throw new Error("does not have one step for each hour.");
  }
  if (!isPlausibleTime(first)) throw new Error("has no valid forecast times.");
  return Math.round(first / millisecondsInHour);
}

/** Refuses what cannot be a forecast, and rounds the rest to tenths. */
export function checkedForecast(forecast: PointSeries, stepCount: number): PointSeries {
  const where = `at ${forecast.name ?? forecast.id}`;
  if (!siteSchema.safeParse(forecast).success) throw new Error(`has no valid position and height ${where}.`);
  const values: PointSeries["values"] = {};
  for (const field of SERIES_FIELDS) {
    const list = forecast.values[field];
    if (!list) continue;
    if (list.length !== stepCount) throw new Error(`has ${list.length} values for ${stepCount} times ${where}.`);
    const [min, max] = PLAUSIBLE[field] ?? [-Number.MAX_VALUE, Number.MAX_VALUE];
    values[field] = list.map((value) => {
      if (value === null) return null;
      if (!(value >= min && value <= max)) throw new Error(`has an impossible value of ${field} ${where}.`);
      return roundTo(value, 1);
    });
  }
  return { ...forecast, values };
}
