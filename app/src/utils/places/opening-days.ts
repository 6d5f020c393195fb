import type { Opening, OpeningStatus } from "@gratweg/core/contract/places";
import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { IN_THE_ALPS } from "@/utils/format/times";

const DAYS_SHOWN = 7;

/** A part of one day. An end is null where it is midnight. */
export interface DaySpan extends OpeningStatus {
  from: string | null;
  to: string | null;
}

export interface OpeningDay {
  start: Date;
  /** Empty for a day that the intervals do not reach. */
  spans: DaySpan[];
}

export function openingWeek({ intervals }: Opening, now: Date): OpeningDay[] {
  const today = startOfDay(now, IN_THE_ALPS);
  return Array.from({ length: DAYS_SHOWN }, (_, days) => {
    const start = addDays(today, days).getTime();
    const end = addDays(today, days + 1).getTime();
    const spans = intervals
      .filter(({ from, to }) => Date.parse(from) < end && Date.parse(to) > start)
      .map(({ from, to, ...status }) => ({
        ...status,
        from: Date.parse(from) > start ? from : null,
        to: Date.parse(to) < end ? to : null,
      }));
    return { start: new Date(start), spans };
  });
}
