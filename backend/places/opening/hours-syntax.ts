import type { OpeningStatus } from "@gratweg/core/contract/places";
import type { Point } from "@gratweg/core/geo/point";
import OpeningHours, { type argument_hash, type nominatim_object } from "opening_hours";
import { MONTHS } from "./months";
import { unknown, type Schedule } from "./schedule";

/** Whose holidays the library applies. */
export interface Jurisdiction {
  country: string;
  state?: string;
}

// The library mends much, and gives these warnings where it had to guess.
const GUESSES = new Set(["ambiguous_word", "interpreted_as_year", "use_multi"]);
const EMPTY_RULES = /^[; ]+|;(?= ?;)/g;
const YEAR_ONLY_AT_START = /\b(\d{4}) ([A-Z][a-z]{2}) (\d\d?) ?- ?([A-Z][a-z]{2}) /g;
const COMMENTS = /"[^"]*"/g;
const CLOCK_TIME = /\d:\d\d|24\/7|sunrise|sunset|dawn|dusk/;
const OPEN_END = /(:\d\d|sunrise|sunset|dawn|dusk)\+/;
const SEASON = new RegExp([...MONTHS, "week", "easter", String.raw`\d{4}`].join("|"));
const CLOSURE = /\b(off|closed)\b/;
const YEARS = /\b\d{4}\b\+?/g;

interface Rule {
  selectors: string;
  comment?: string;
}

/** Reads OpenStreetMap's opening_hours syntax in the process's time zone. It throws on text that it cannot read. */
export function parseHours(text: string, { lat, lon }: Point, { country, state }: Jurisdiction): Schedule {
  // Against its own types, the library ignores a position that is not given as text.
  const where = { lat: String(lat), lon: String(lon), address: { country_code: country, state } };
  const hours = new OpeningHours(tidy(text), where as unknown as nominatim_object);
  if (hours.getStructuredWarnings().some(({ type }) => GUESSES.has(type))) throw new Error("The hours are ambiguous");

  const rules = rulesOf(hours);
  const openingRules = rules.filter(({ selectors }) => !CLOSURE.test(selectors));
  const lastYear = lastYearNamed(openingRules);

  return (time) => {
    const date = new Date(time);
    const [isOpen, nextChange, isUnknown] = hours.getStatePair(date);
    const rule = rules[hours.getMatchingRule(date) ?? -1];
    const until = Math.min(nextChange?.getTime() ?? Infinity, new Date(date.getFullYear() + 1, 0).getTime());
    if (rule && (isOpen || isUnknown)) return { status: statusUnder(rule, isUnknown), until };
    if (rule && CLOSURE.test(rule.selectors)) return { status: { state: "closed", comment: rule.comment }, until };
    if (openingRules.length === 0) return { status: unknown("noHours"), until };
    return { status: date.getFullYear() > lastYear ? unknown("pastSeason") : { state: "closed" }, until };
  };
}

/** The library cannot read "2027 May 03-Oct 26" without a second year. */
function tidy(text: string): string {
  return text
    .replace(/\s+/g, " ")
    .replace(EMPTY_RULES, "")
    .replace(YEAR_ONLY_AT_START, (_, year: string, month: string, day: string, lastMonth: string) => {
      const lastYear = Number(year) + (MONTHS.indexOf(lastMonth) < MONTHS.indexOf(month) ? 1 : 0);
      return `${year} ${month} ${day}-${lastYear} ${lastMonth} `;
    });
}

/** The syntax takes a rule without clock times for all day, but mappers write seasons that way. */
function statusUnder({ selectors, comment }: Rule, isUnknown: boolean): OpeningStatus {
  if (isUnknown) return unknown(OPEN_END.test(selectors) ? "openEnd" : comment ? "seeComment" : "noHours", comment);
  if (CLOCK_TIME.test(selectors)) return { state: "open", comment };
  return unknown(SEASON.test(selectors) ? "inSeason" : "openingDay", comment);
}

/** In the library's own spelling, which the patterns above rely on. */
function rulesOf(hours: OpeningHours): Rule[] {
  const oneRulePerLine = { conf: { rule_sep_string: "\n" } } as Partial<argument_hash>;
  return hours
    .prettifyValue(oneRulePerLine)
    .split("\n")
    .map((rule) => ({
      selectors: rule.replace(COMMENTS, ""),
      comment: rule.match(COMMENTS)?.[0].slice(1, -1).trim() || undefined,
    }));
}

function lastYearNamed(rules: Rule[]): number {
  const years = rules.flatMap(({ selectors }) => selectors.match(YEARS) ?? []);
  return years.length === 0 ? Infinity : Math.max(...years.map((year) => (year.endsWith("+") ? Infinity : +year)));
}
