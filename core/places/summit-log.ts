import type { ActivitySummary } from "../contract/activities";
import type { SummitVisit, VisitEntry } from "../contract/visits";
import { dayInZone } from "../time/day";

export interface VisitTotals {
  /** Each counted once. */
  summits: number;
  highest: SummitVisit | undefined;
}

export function latestFirst(visits: Iterable<SummitVisit>): SummitVisit[] {
  const keyOf = ({ date, id }: SummitVisit): string => date + id;
  return [...visits].sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
}

export function isSameEntry(a: VisitEntry, b: VisitEntry): boolean {
  return a.date === b.date && a.note === b.note;
}

export function totalsOf(visits: readonly SummitVisit[]): VisitTotals {
  const highest = visits.reduce<SummitVisit | undefined>(
    (top, visit) => ((visit.ele ?? -Infinity) > (top?.ele ?? -Infinity) ? visit : top),
    undefined,
  );
  return { summits: new Set(visits.map(({ placeId }) => placeId)).size, highest };
}

/** In the order of the visits. */
export function visitsByYear(visits: readonly SummitVisit[]): Map<string, SummitVisit[]> {
  const years = new Map<string, SummitVisit[]>();
  for (const visit of visits) {
    const year = visit.date.slice(0, 4);
    if (!years.get(year)?.push(visit)) years.set(year, [visit]);
  }
  return years;
}

export type PassedVisit = Pick<SummitVisit, "placeId" | "name" | "ele" | "date">;

/** The summits of activities that the log lacks. A summit counts once a day. */
export function unloggedSummits(
  activities: readonly Pick<ActivitySummary, "summits" | "timeZone">[],
  visits: readonly PassedVisit[],
): PassedVisit[] {
  const keyOf = ({ date, placeId }: PassedVisit): string => date + placeId;
  const passed = activities.flatMap(({ summits, timeZone }) =>
    summits.map(({ id, name, ele, reachedAt }) => ({
      placeId: id,
      name,
      ele,
      date: dayInZone(new Date(reachedAt), timeZone),
    })),
  );
  const missing = new Map(passed.map((visit) => [keyOf(visit), visit]));
  for (const visit of visits) missing.delete(keyOf(visit));
  return [...missing.values()];
}
