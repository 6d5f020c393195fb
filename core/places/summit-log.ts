import type { SummitVisit, VisitEntry } from "../contract/visits";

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
