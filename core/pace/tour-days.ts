import { millisecondsInMinute } from "date-fns/constants";
import { atAlpineHour } from "../time/alpine-day";

/** When a day starts, unless the user has said otherwise. */
const MORNING_HOUR = 8;

export interface DayTimes {
  startAt: Date;
  endAt: Date;
}

/** Rounds alike in both directions, so that a timeline built backwards ends on its deadline to the millisecond. */
export function minutesAfter(time: Date, minutes: number): Date {
  return new Date(time.getTime() + Math.sign(minutes) * Math.round(Math.abs(minutes) * millisecondsInMinute));
}

export function nextMorning(after: Date): Date {
  const today = atAlpineHour(after, MORNING_HOUR);
  return today > after ? today : atAlpineHour(after, MORNING_HOUR, 1);
}

/** Lays days of these lengths on the calendar, around the one whose start is known. */
export function scheduleDays(daysMin: readonly number[], knownDay: number, knownStart: Date): DayTimes[] {
  const days: DayTimes[] = [];
  const begin = (day: number, startAt: Date): void => {
    days[day] = { startAt, endAt: minutesAfter(startAt, daysMin[day]!) };
  };
  begin(knownDay, knownStart);
  for (let day = knownDay + 1; day < daysMin.length; day++) {
    const { startAt, endAt } = days[day - 1]!;
    const midnight = atAlpineHour(startAt, 0, 1);
    begin(day, nextMorning(endAt > midnight ? endAt : midnight));
  }
  for (let day = knownDay - 1; day >= 0; day--) {
    const { startAt } = days[day + 1]!;
    let daysBefore = 1;
    do begin(day, atAlpineHour(startAt, MORNING_HOUR, -daysBefore++));
    while (days[day]!.endAt > startAt);
  }
  return days;
}
