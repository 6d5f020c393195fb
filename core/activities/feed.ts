import { sportSchema, type ActivityFilter, type Sport, type Totals, type YearTotals } from "../contract/activities";
import { foldName, foldWords } from "../places/search/fold";
import { dayInZone } from "../time/day";
import type { ActivityRecord } from "./activity-record";
import { nameOf } from "./names";

export interface FeedKey {
  startMs: number;
  id: string;
}

/** Enough to order, find and add up activities. */
export interface FeedEntry extends FeedKey, Omit<Totals, "count"> {
  endMs: number;
  /** Where it took place, as 2027-07-31. */
  day: string;
  sport: Sport;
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

export function matching({ q = "", sport, year }: ActivityFilter): (entry: FeedEntry) => boolean {
  const wanted = foldWords(q);
  return (entry) =>
    (!sport || entry.sport === sport) &&
    (year === undefined || entry.day.startsWith(`${year}-`)) &&
    wanted.every((word) => entry.words.includes(word));
}

/** Of entries that come latest first. */
export function totalsOf(entries: FeedEntry[], filter: ActivityFilter): { years: YearTotals[]; sports: Sport[] } {
  const nothing = (): Totals => ({ count: 0, distanceM: 0, ascentM: 0, movingSeconds: 0, summitCount: 0 });
  const years = new Map<number, YearTotals>();
  for (const entry of entries.filter(matching(filter))) {
    const [year, month] = entry.day.split("-").map(Number) as [number, number];
    const ofYear = years.get(year) ?? { year, ...nothing(), months: Array.from({ length: 12 }, nothing) };
    years.set(year, ofYear);
    for (const totals of [ofYear, ofYear.months[month - 1]!]) {
      totals.count++;
      totals.distanceM += entry.distanceM;
      // A day on the pistes is climbed by lift.
      totals.ascentM += entry.sport === "ski" ? 0 : entry.ascentM;
      totals.movingSeconds += entry.movingSeconds;
      totals.summitCount += entry.summitCount;
    }
  }
  const done = new Set(entries.map(({ sport }) => sport));
  return { years: [...years.values()], sports: sportSchema.options.filter((sport) => done.has(sport)) };
}
