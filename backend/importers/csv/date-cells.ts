import { foldName } from "@gratweg/core/places/search/fold";
import { isExists } from "date-fns/isExists";
import { BadCell, type CellReader } from "./cells";

const LANGUAGES = ["en", "de", "de-AT", "fr", "it", "sl"];
const LEAP_YEAR = 2000;
const MIDNIGHT = /[T ](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? ?AM)$/i;
const SLASHED = /(?<![\d/-])(\d\d?)([/-])(\d\d?)(?:\2(\d{4}|\d\d))?(?![\d/])/g;

export interface Day {
  /** Absent for a day of every year. */
  year?: number;
  month: number;
  day: number;
}

/** A calendar day as `2027-07-31`. */
export const dateCell: CellReader<string> = (text, column) => {
  const { year, month, day } = dayCell(text, column);
  if (year === undefined) throw new BadCell("has no year.");
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
};

/** 2027-07-31, 31.07.2027, 31.7.27, 31/07/2027, 31 July 2027 or Jul 31, 2027, each also without its year. */
export const dayCell: CellReader<Day> = (text, column) => {
  const [yearText, month, day] = splitDate(text.replace(MIDNIGHT, ""), column) ?? [];
  const year = yearText === undefined ? undefined : Number(yearText.padStart(4, "20"));
  if (!month || !day || !isExists(year ?? LEAP_YEAR, month - 1, day)) {
    throw new BadCell("is not a date. Write it like 2027-07-31 or 31.07.2027.");
  }
  return { year, month, day };
};

type DateParts = [year: string | undefined, month: number | undefined, day: number];

function splitDate(text: string, column: readonly string[]): DateParts | undefined {
  let parts = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (parts) return [parts[1], Number(parts[2]), Number(parts[3])];
  parts = /^(\d\d?)\. ?(\d\d?)(?:\. ?(\d{4}|\d\d)?)?$/.exec(text);
  if (parts) return [parts[3], Number(parts[2]), Number(parts[1])];
  parts = /^(\d\d?)(?:st|nd|rd|th|er)?[-. /]*(\p{L}+)\.?(?:[-, /]+(\d{4}|\d\d))?$/u.exec(text);
  if (parts) return [parts[3], monthOfName(parts[2]!), Number(parts[1])];
  parts = /^(\p{L}+)\.? ?(\d\d?)(?:st|nd|rd|th)?(?:,? (\d{4}))?$/u.exec(text);
  if (parts) return [parts[3], monthOfName(parts[1]!), Number(parts[2])];

  const [slashed] = text.matchAll(SLASHED);
  if (slashed?.[0] !== text) return undefined;
  const [first, second] = [Number(slashed[1]), Number(slashed[3])];
  const order = first === second ? "dayFirst" : (orderOf(slashed) ?? orderOfColumn(column));
  if (!order) throw new BadCell("could be day/month or month/day. Write it like 2027-07-31 or 31.07.2027.");
  return order === "dayFirst" ? [slashed[4], second, first] : [slashed[4], first, second];
}

type Order = "dayFirst" | "monthFirst" | undefined;

function orderOf([, first, , second]: RegExpMatchArray): Order {
  return Number(first) > 12 ? "dayFirst" : Number(second) > 12 ? "monthFirst" : undefined;
}

const columnOrders = new WeakMap<readonly string[], Order>();

/** A spreadsheet writes a whole column one way, so one 31/07 settles every 01/02. */
function orderOfColumn(column: readonly string[]): Order {
  if (!columnOrders.has(column)) {
    const orders = new Set(
      column.flatMap((cell) => [...cell.matchAll(SLASHED)].flatMap((date) => orderOf(date) ?? [])),
    );
    columnOrders.set(column, orders.size === 1 ? [...orders][0] : undefined);
  }
  return columnOrders.get(column);
}

let monthNames: string[][] | undefined;

/** 1 to 12, from a month's name or its first letters in English or a language of the Alps. */
export function monthOfName(text: string): number | undefined {
  monthNames ??= listMonthNames();
  const start = foldName(text);
  const months = monthNames.flatMap((names, index) => (names.some((name) => name.startsWith(start)) ? index + 1 : []));
  return start.length >= 3 && months.length === 1 ? months[0] : undefined;
}

function listMonthNames(): string[][] {
  const formats = LANGUAGES.map((language) => new Intl.DateTimeFormat(language, { month: "long" }));
  return Array.from({ length: 12 }, (_, month) =>
    formats.map((format) => foldName(format.format(new Date(LEAP_YEAR, month, 15)))),
  );
}
