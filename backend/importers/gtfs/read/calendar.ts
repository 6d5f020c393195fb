import { clamp } from "@gratweg/core/math/interpolate";
import { Column } from "@gratweg/core/routing/build/column";
import type { Calendar } from "@gratweg/core/transit/timetable-data";
import { serviceDayStart, type Day } from "@gratweg/core/transit/transit-day";
import type { Publisher } from "./publisher";
import type { Tables } from "./tables";
import { numberOf, readDate } from "./values";

/** From the weekday of day 0. */
const WEEKDAYS = ["thursday", "friday", "saturday", "sunday", "monday", "tuesday", "wednesday"] as const;
/** Some calendars run to the year 9999. Only so many days either side of today are kept. */
const MAX_DAYS_AWAY = 6 * 366;
const ADDED = "1";
const REMOVED = "2";

export interface Services {
  numbers: Map<string, number>;
  calendar: Calendar;
}

export async function readServices(tables: Tables, publisher: Publisher, today: Day): Promise<Services> {
  const numbers = new Map<string, number>();
  const weeks: { service: number; start: Day; end: Day; runs: boolean[] }[] = [];
  const dates = { services: new Column(Uint32Array), days: new Column(Int32Array), runs: new Column(Uint8Array) };
  let [first, last] = [Infinity, -Infinity];

  await tables.read("calendar.txt", { needed: ["service_id", "start_date", "end_date", ...WEEKDAYS] }, (row) => {
    const [start, end] = [readDate(row.start_date), readDate(row.end_date)];
    if (!(start <= end)) return "no valid dates";
    weeks.push({
      service: numberOf(numbers, row.service_id),
      start,
      end,
      runs: WEEKDAYS.map((day) => row[day] === "1"),
    });
    [first, last] = [Math.min(first, start), Math.max(last, end)];
  });
  await tables.read("calendar_dates.txt", { needed: ["service_id", "date", "exception_type"] }, (row) => {
    const day = readDate(row.date);
    if (Number.isNaN(day) || (row.exception_type !== ADDED && row.exception_type !== REMOVED)) {
      return "no valid date or exception type";
    }
    dates.services.push(numberOf(numbers, row.service_id));
    dates.days.push(day);
    dates.runs.push(Number(row.exception_type === ADDED));
    if (row.exception_type === ADDED) [first, last] = [Math.min(first, day), Math.max(last, day)];
  });

  [first, last] = [Math.max(first, publisher.firstDay), Math.min(last, publisher.lastDay)];
  if (first > last) throw new Error("is valid on no day. Its dates must read like 20270731.");
  const middle = clamp(today, first, last);
  [first, last] = [Math.max(first, middle - MAX_DAYS_AWAY), Math.min(last, middle + MAX_DAYS_AWAY)];

  const bytesPerDay = Math.ceil(numbers.size / 8);
  const dayStarts = new Float64Array(last - first + 1).map((_, day) =>
    serviceDayStart(first + day, publisher.timeZone),
  );
  const running = new Uint8Array(dayStarts.length * bytesPerDay);
  function set(service: number, day: Day, runs: boolean): void {
    if (day < first || day > last) return;
    const [byte, bit] = [(day - first) * bytesPerDay + (service >> 3), 1 << (service & 7)];
    running[byte] = runs ? running[byte]! | bit : running[byte]! & ~bit;
  }
  for (const { service, start, end, runs } of weeks) {
    for (let day = Math.max(start, first); day <= Math.min(end, last); day++)
      if (runs[day % 7]) set(service, day, true);
  }
  const [days, runs] = [dates.days.values(), dates.runs.values()];
  dates.services.values().forEach((service, row) => set(service, days[row]!, runs[row] === 1));
  return { numbers, calendar: { firstDay: first, dayStarts, bytesPerDay, running } };
}
