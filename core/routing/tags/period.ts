import { YEAR, type Condition, type DateRange } from "../conditions";

const MONTH_NAMES = "january february march april may june july august september october november december".split(" ");
const MONTHS = MONTH_NAMES.map((name) => name.slice(0, 3));
const WEEKDAYS = ["su", "mo", "tu", "we", "th", "fr", "sa"];
const MONTH = `(${MONTHS.join("|")})(?![a-z])`;
const DAY = String.raw`(?: ?(\d{1,2})(?!\d|:\d))`;
const DATE_RANGE = new RegExp(
  String.raw`(?:(\d{4}) )?\b${MONTH}${DAY}?(?: ?- ?(?:(\d{4}) )?(?:${MONTH})?${DAY}?)?(\+)?`,
  "g",
);
const WEEKDAY_RANGE = new RegExp(String.raw`\b(${WEEKDAYS.join("|")})(?: ?- ?(${WEEKDAYS.join("|")}))?\b`, "g");
const DAY_BEFORE_MONTH = new RegExp(String.raw`(^|[-,] ?)(\d{1,2})\.? ?${MONTH}( \d{4})?`, "g");
const FILLER = /0?0:00 ?- ?24:00|24\/7|\band\b|, ?ph\b|[\s,:.]/g;
const NO_END = 9999_12_31;

/** One rule of a condition, such as "Nov 15-Apr 30" or "Sa,Su 08:00-18:00". What cannot be read makes it unsure. */
export function readPeriod(text: string): Omit<Condition, "opens"> {
  const dates: DateRange[] = [];
  const weekdays: number[] = [];
  const rest = inStandardSpelling(text)
    .replace(DATE_RANGE, (...parts: (string | undefined)[]) => {
      dates.push(dateRangeOf(parts.slice(1)));
      return "";
    })
    .replace(WEEKDAY_RANGE, (_, first: string, last: string = first) => {
      const from = WEEKDAYS.indexOf(first);
      const count = ((WEEKDAYS.indexOf(last) - from + 7) % 7) + 1;
      for (let offset = 0; offset < count; offset++) weekdays.push((from + offset) % 7);
      return "";
    });
  return { dates, weekdays, unsure: rest.replace(FILLER, "") !== "" };
}

function inStandardSpelling(text: string): string {
  const date = (year: string = "", month: string, day: string): string =>
    `${year.trim()} ${MONTHS[Number(month) - 1] ?? month} ${day}`.trim();
  return text
    .toLowerCase()
    .trim()
    .replace(/\s+/g, " ")
    .replace(/[–—]/g, "-")
    .replace(/[a-z]{4,}/g, (word) => MONTH_NAMES.find((name) => name.startsWith(word))?.slice(0, 3) ?? word)
    .replace("winter", "nov-apr")
    .replace("summer", "may-oct")
    .replace(/(\d{4})-(\d\d)-(\d\d)/g, (_, year: string, month: string, day: string) => date(year, month, day))
    .replace(/(\d\d?)\.(\d\d?)\.(\d{4})?/g, (_, day: string, month: string, year?: string) => date(year, month, day))
    .replace(DAY_BEFORE_MONTH, (_, lead: string, day: string, month: string, year?: string) => {
      return lead + date(year, month, day);
    });
}

function dateRangeOf([fromYear, fromMonth, fromDay, toYear, toMonth, toDay, plus]: (string | undefined)[]): DateRange {
  const dayOfYear = (month: string, day: string | number): number => (MONTHS.indexOf(month) + 1) * 100 + Number(day);
  const from = dayOfYear(fromMonth!, fromDay ?? 1);
  const to = dayOfYear(toMonth ?? fromMonth!, toDay ?? (toMonth ? undefined : fromDay) ?? 31);
  if (!fromYear && !toYear) return [from, to];
  const yearsOn = to < from ? 1 : 0;
  const firstYear = Number(fromYear ?? Number(toYear) - yearsOn);
  return [firstYear * YEAR + from, plus ? NO_END : Number(toYear ?? firstYear + yearsOn) * YEAR + to];
}
