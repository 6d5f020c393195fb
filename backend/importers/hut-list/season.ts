import { MONTHS } from "../../places/opening/months";
import { BadCell, type CellReader } from "../csv/cells";
import { dayCell, monthOfName, type Day } from "../csv/date-cells";

const ALL_YEAR = /^(all year|year.round|ganzjährig)$/i;
const BETWEEN_SEASONS = / ?(?:;|,(?! ?\d{4}(?![-/.]\d\d?[-/.]))| and | und |&) ?/;
const BETWEEN_ENDS = /[-–—]|\.\.|\b(?:to|until|bis)\b/gi;
const YEAR_FIRST = /^(\d{4}) (\p{L}.*)$/u;

/** A whole month has no day. */
type SeasonEnd = Omit<Day, "day"> & { day?: number };

/** "Jun-Sep", "15.06.–15.10." or "12 June 2027 to 10 October 2027", one or several, in opening_hours syntax. */
export const seasonCell: CellReader<string> = (text, column) => {
  if (ALL_YEAR.test(text)) return "Jan-Dec";
  return text
    .split(BETWEEN_SEASONS)
    .filter(Boolean)
    .map((season) => readSeason(season, column))
    .join("; ");
};

/** A dash may also be part of a date, so each is tried as the one between the ends. */
function readSeason(text: string, column: readonly string[]): string {
  const month = monthOfName(text);
  if (month) return MONTHS[month - 1]!;
  let fault = new BadCell("is not a season. Write it like Jun-Sep, 15.06.-15.10. or 12.06.2027 - 10.10.2027.");
  for (const { 0: dash, index } of text.matchAll(BETWEEN_ENDS)) {
    try {
      return seasonBetween(readEnd(text.slice(0, index), column), readEnd(text.slice(index + dash.length), column));
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      if (!error.message.startsWith("is not")) fault = error;
    }
  }
  throw fault;
}

function readEnd(text: string, column: readonly string[]): SeasonEnd {
  const yearLast = text.trim().replace(YEAR_FIRST, "$2 $1");
  const [, name = "", year] = /^(\p{L}+)\.?(?: (\d{4}))?$/u.exec(yearLast) ?? [];
  const month = monthOfName(name);
  return month ? { month, year: year ? Number(year) : undefined } : dayCell(yearLast, column);
}

export function seasonBetween(first: SeasonEnd, last: SeasonEnd): string {
  const firstDay = first.day ?? 1;
  const crossesNewYear = last.month < first.month || (last.month === first.month && (last.day ?? 31) < firstDay);
  const firstYear = first.year ?? (last.year && last.year - Number(crossesNewYear));
  const lastYear = last.year ?? (first.year && first.year + Number(crossesNewYear));
  if (firstYear && lastYear && lastYear - firstYear < Number(crossesNewYear)) {
    throw new BadCell("ends before it starts.");
  }
  if (!firstYear && !first.day && !last.day) return `${MONTHS[first.month - 1]}-${MONTHS[last.month - 1]}`;
  const lastDay = last.day ?? new Date(Date.UTC(lastYear ?? 2001, last.month, 0)).getUTCDate();
  return `${spell(firstYear, first.month, firstDay)}-${spell(lastYear, last.month, lastDay)}`;
}

function spell(year: number | undefined, month: number, day: number): string {
  return [year, MONTHS[month - 1], String(day).padStart(2, "0")].filter(Boolean).join(" ");
}
