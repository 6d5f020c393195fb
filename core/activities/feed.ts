import { sportSchema, type ActivityFilter, type Sport, type Totals, type YearTotals } from "../contract/activities";
import { foldName, foldWords } from "../places/search/fold";
import { dayInZone } from "../time/day";
import type { ActivityRecord } from "./activity-record";
import { nameOf } from "./names";

export interface FeedKey {
  startMs: number;
  id: string;
}

/** One activity, or with a `count` all of one month and sport. */
export interface FeedSum extends Omit<Totals, "count"> {
  count?: number;
  /** Where it took place, as 2027-07-31, or as 2027-07 for a month. */
  day: string;
  sport: Sport;
  words: string;
}

/** Enough to order, find and add up activities. */
export interface FeedEntry extends FeedKey, FeedSum {
  endMs: number;
}

/** Stands for many entries in the totals, and tells whether a search can find any of them. */
export interface FeedDigest {
  sums: FeedSum[];
  words: string;
}

export function entryOf(record: ActivityRecord): FeedEntry {
  const { id, sport, distanceM, ascentM, movingSeconds, summits, locality } = record;
  const startMs = Date.parse(record.startedAt);
  const names = [nameOf(record).name, locality ?? "", ...summits.map(({ name }) => name)];
  return {
    id,
    startMs,
    endMs: startMs + record.elapsedSeconds * 1000,
    day: dayInZone(new Date(startMs), record.timeZone),
    sport,
    words: [...new Set(names.map(foldName))].join(" "),
    distanceM,
    ascentM,
    movingSeconds,
    summitCount: summits.length,
  };
}

export function latestFirst(a: FeedKey, b: FeedKey): number {
  return b.startMs - a.startMs || Number(a.id < b.id) - Number(a.id > b.id);
}

export function matching({ q = "", sport, year }: ActivityFilter): (entry: FeedSum) => boolean {
  const wanted = foldWords(q);
  return (entry) =>
    (!sport || entry.sport === sport) &&
    (year === undefined || entry.day.startsWith(`${year}-`)) &&
    wanted.every((word) => entry.words.includes(word));
}

export function digestOf(entries: FeedEntry[]): FeedDigest {
  const sums = new Map<string, FeedSum & Totals>();
  for (const entry of entries) {
    const [day, { sport }] = [entry.day.slice(0, "2027-07".length), entry];
    const sum = sums.get(day + sport) ?? { day, sport, words: "", ...nothing() };
    sums.set(day + sport, sum);
    addTo(sum, entry);
  }
  return { sums: [...sums.values()], words: [...new Set(entries.flatMap(({ words }) => words.split(" ")))].join(" ") };
}

export function mayMatch(filter: ActivityFilter): (digest: FeedDigest) => boolean {
  const matches = matching(filter);
  return ({ sums, words }) => sums.some((sum) => matches({ ...sum, words }));
}

export function totalsOf(sums: FeedSum[], filter: ActivityFilter): { years: YearTotals[]; sports: Sport[] } {
  const years = new Map<number, YearTotals>();
  for (const sum of sums.filter(matching(filter))) {
    const [year, month] = sum.day.split("-").map(Number) as [number, number];
    const ofYear = years.get(year) ?? { year, ...nothing(), months: Array.from({ length: 12 }, nothing) };
    years.set(year, ofYear);
    for (const totals of [ofYear, ofYear.months[month - 1]!]) addTo(totals, sum);
  }
  const done = new Set(sums.map(({ sport }) => sport));
  return {
    years: [...years.values()].sort((a, b) => b.year - a.year),
    sports: sportSchema.options.filter((sport) => done.has(sport)),
  };
}

function nothing(): Totals {
  return { count: 0, distanceM: 0, ascentM: 0, movingSeconds: 0, summitCount: 0 };
}

function addTo(totals: Totals, sum: FeedSum): void {
  totals.count += sum.count ?? 1;
  totals.distanceM += sum.distanceM;
  // A day on the pistes is climbed by lift.
  totals.ascentM += sum.sport === "ski" ? 0 : sum.ascentM;
  totals.movingSeconds += sum.movingSeconds;
  totals.summitCount += sum.summitCount;
}
