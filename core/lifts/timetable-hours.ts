import { millisecondsInMinute } from "date-fns/constants";
import { OPENING_DAYS_AHEAD, type Opening, type OpeningInterval, type OpeningStatus } from "../contract/places";
import { atAlpineHour } from "../time/alpine-day";

/** A lift counts as running from this long before a ride, so a longer pause reads as closed. */
const LONGEST_WAIT_MS = 30 * millisecondsInMinute;

/**
 * A lift's rides as opening hours that end with the last ride. `departuresOn` gives a calendar day's rides in order,
 * or null for a day that no timetable covers. Null where that goes for the day of `at`.
 */
export function hoursFromTimetable(departuresOn: (day: Date) => Date[] | null, at: Date): Opening | null {
  const intervals: OpeningInterval[] = [];
  let reached = atAlpineHour(at, 0).getTime();

  function extend(status: OpeningStatus, until: number): void {
    if (until <= reached) return;
    const to = new Date(until).toISOString();
    const last = intervals.at(-1);
    if (last?.state === status.state) last.to = to;
    else intervals.push({ ...status, from: new Date(reached).toISOString(), to });
    reached = until;
  }

  for (let day = 0; day < OPENING_DAYS_AHEAD; day++) {
    const departures = departuresOn(atAlpineHour(at, 12, day));
    if (!departures && day === 0) return null;
    for (const departure of departures ?? []) {
      extend({ state: "closed" }, departure.getTime() - LONGEST_WAIT_MS);
      extend({ state: "open" }, departure.getTime());
    }
    const rest: OpeningStatus = departures ? { state: "closed" } : { state: "unknown", reason: "outdated" };
    extend(rest, atAlpineHour(at, 0, day + 1).getTime());
  }
  return { source: "timetable", sourceAt: null, intervals };
}
