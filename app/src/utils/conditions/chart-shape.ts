import type { HoursSummary } from "@gratweg/core/conditions/day-summary";
import type { WeatherHour } from "@gratweg/core/contract/weather";
import { lerp } from "@gratweg/core/math/interpolate";

export const CHART_HOURS = 24;
export const HOURS_PER_LABEL = 3;

/** Each hour is a column. */
export interface ChartProps {
  hours: readonly WeatherHour[];
  columnWidth: number;
  /** What the figures are for: the hour under the finger, or else all. */
  read: readonly WeatherHour[];
  summary: HoursSummary;
}

/** The middle one of each three columns carries the figures. */
export function isLabelled(column: number): boolean {
  return column % HOURS_PER_LABEL === 1;
}

/** Spreads the values between two heights on the screen. `leastRange` keeps small changes looking small. */
export function verticalScale(
  values: readonly number[],
  leastRange: number,
  top: number,
  bottom: number,
): (value: number) => number {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(leastRange, max - min);
  return (value) => lerp(bottom, top, 0.5 + (value - (min + max) / 2) / range);
}

/** A rounded line through the columns' middles, out to the edges of the first and last, and the area under it. */
export function curveThrough(
  ys: readonly number[],
  columnWidth: number,
  floor: number,
): { line: string; area: string } {
  const bends = ys.map(
    (y, column) =>
      `Q${(column + 0.5) * columnWidth} ${y} ${(column + 1) * columnWidth} ${(y + (ys[column + 1] ?? y)) / 2}`,
  );
  const line = `M0 ${ys[0]}${bends.join("")}`;
  return { line, area: `${line}V${floor}H0Z` };
}
