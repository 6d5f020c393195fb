import type { RouteConditions, SnowCell, SnowStatus } from "../contract/conditions";
import type { DistanceSpan } from "../lifts/rides";
import { atAlpineHour } from "../time/alpine-day";
import { alpineDayOf } from "../time/day";
import { runsOf, type Spacing } from "./even-points";

const SNOW_WARNING_ABOVE_PCT = 10;
const SNOW_FRESH_DAYS = 2;
/** As fine as the cells. */
export const GROUND_SPACING: Spacing = { everyM: 50, atMost: 4000 };

export interface SnowVerdict {
  status: SnowStatus;
  /** Of all points, those under snow when last seen, however long ago. */
  snowShare: number;
  /** The day of the oldest cell that the status rests on. */
  seenOn: string | null;
  isSample: boolean;
}

export interface SnowyStretch extends DistanceSpan {
  isOutdated: boolean;
}

export interface RouteSnow extends SnowVerdict {
  stretches: SnowyStretch[];
}

/** Cells from this day on count as current. */
export function oldestFreshDay(now: Date): string {
  return alpineDayOf(atAlpineHour(now, 12, -SNOW_FRESH_DAYS));
}

/** For the cells under evenly spaced points. It is `clear` only if snow on all that was not seen would not warn either. */
export function judgeSnow(cells: readonly (SnowCell | null)[], now: Date): SnowVerdict {
  const freshFrom = oldestFreshDay(now);
  const known = cells.filter((cell) => cell !== null);
  const fresh = known.filter(({ date }) => date >= freshFrom);
  const freshSnow = fresh.filter(({ snowCover }) => snowCover).length;
  const warns = (points: number): boolean => points * 100 > SNOW_WARNING_ABOVE_PCT * cells.length;
  const verdict = (status: SnowStatus, basis: readonly SnowCell[]): SnowVerdict => ({
    status,
    snowShare: known.filter(({ snowCover }) => snowCover).length / (cells.length || 1),
    seenOn: basis.reduce<string | null>((oldest, { date }) => (oldest && oldest < date ? oldest : date), null),
    isSample: known.some(({ isSample }) => isSample),
  });

  if (known.length === 0) return verdict("noData", known);
  if (warns(freshSnow)) return verdict("snow", fresh);
  if (warns(freshSnow + known.length - fresh.length) || fresh.length === 0) return verdict("outdated", known);
  return verdict(warns(freshSnow + cells.length - fresh.length) ? "incomplete" : "clear", fresh);
}

/** `leftOut` are the parts that are not walked, such as lift rides. */
export function snowAlong(
  { snow, pointCount, spacingM }: RouteConditions,
  now: Date,
  leftOut: readonly DistanceSpan[] = [],
): RouteSnow {
  const cells = new Array<SnowCell | null>(pointCount).fill(null);
  for (const run of snow) cells.fill(run, run.first, run.last + 1);
  const counts = (index: number): boolean =>
    !leftOut.some(({ fromM, toM }) => index * spacingM > fromM && index * spacingM < toM);
  const freshFrom = oldestFreshDay(now);
  const snowy = runsOf(cells, (cell, index) => (cell?.snowCover && counts(index) ? cell.date < freshFrom : null));
  return {
    ...judgeSnow(
      cells.filter((_, index) => counts(index)),
      now,
    ),
    stretches: snowy.map(({ first, last }) => ({
      fromM: Math.max(0, first - 0.5) * spacingM,
      toM: Math.min(pointCount - 1, last + 0.5) * spacingM,
      isOutdated: cells[first]!.date < freshFrom,
    })),
  };
}
