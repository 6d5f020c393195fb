import { millisecondsInHour } from "date-fns/constants";
import { SERIES_FIELDS, type Series, type SeriesField } from "../contract/weather";

/** The hours since 1970, rounded down. */
export function hourOf(time: Date): number {
  return Math.floor(time.getTime() / millisecondsInHour);
}

export function timeOfHour(hour: number): Date {
  return new Date(hour * millisecondsInHour);
}

/** The hour after the last one with a temperature. */
export function endHourOf({ firstHour, values: { tempC = [] } }: Series): number {
  let steps = tempC.length;
  while (tempC[steps - 1] === null) steps--;
  return firstHour + steps;
}

export function sliceSeries(
  { firstHour, values }: Series,
  fromHour: number,
  toHour: number = Infinity,
  fields: readonly SeriesField[] = SERIES_FIELDS,
): Series {
  const [from, to] = [Math.max(0, fromHour - firstHour), Math.max(0, toHour - firstHour)];
  const slices = fields.flatMap((field) => (values[field] ? [[field, values[field].slice(from, to)] as const] : []));
  return { firstHour: firstHour + from, values: Object.fromEntries(slices) };
}

/** The newer series, after those hours of the older one that lie before it. */
export function continueSeries(older: Series, newer: Series): Series {
  const length = newer.firstHour - older.firstHour;
  if (length <= 0 || endHourOf(older) === older.firstHour) return newer;
  const joined = SERIES_FIELDS.flatMap((field) => {
    const before = Array.from({ length }, (_, step) => older.values[field]?.[step] ?? null);
    return newer.values[field] ? [[field, [...before, ...newer.values[field]]] as const] : [];
  });
  return { firstHour: older.firstHour, values: Object.fromEntries(joined) };
}
