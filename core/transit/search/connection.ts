import { secondsInDay, secondsInHour } from "date-fns/constants";
import { travelDayOf, travelDayStart, type Seconds } from "../transit-day";
import { quickestConnection } from "./quickest";
import { nearEnd, Searcher, type Connection, type Relation } from "./searcher";
import { FORWARD, opposite, type Sense } from "./sense";
import { waitsTooLong, withShortWaits, type Span } from "./short-waits";

/** How long after the night's end a night train may bring one home. */
export const MAX_OVERNIGHT_SECONDS = 12 * secondsInHour;

/** What has been found for a relation. A list that runs to the day's end asks again what its last journey has asked. */
interface Findings {
  searcher: Searcher;
  emptySpans: Span[];
  /** By signed time. */
  firsts: Map<number, Connection>;
  /** By their end. */
  nights: Map<Seconds, { span: Span; connections: Connection[] }>;
}

const findings = new WeakMap<Relation, Findings>();

function findingsOf(relation: Relation): Findings {
  if (!findings.has(relation)) {
    findings.set(relation, { searcher: new Searcher(relation), emptySpans: [], firsts: new Map(), nights: new Map() });
  }
  return findings.get(relation)!;
}

/**
 * Of the connections that lie wholly between `time` and `limit`: forwards the one that arrives first, and of those
 * leaves last; backwards the one that leaves last, and of those arrives first. Then the one with the fewest rides.
 */
export function bestConnection(relation: Relation, sense: Sense, time: Seconds, limit: Seconds): Connection | null {
  if (isKnownEmpty(relation, spanOf(time, limit, sense))) return null;
  // Day by day, since whoever may wait all night could be anywhere by then, and no bound would spare a search anything.
  const zone = zoneOf(relation);
  const dawn = travelDayStart(sense === FORWARD ? travelDayOf(time, zone) + 1 : travelDayOf(time - 1, zone), zone);
  if (sense * limit <= sense * dawn) return withinDay(relation, sense, time, limit);
  const sameDay = withinDay(relation, sense, time, dawn);
  if (sameDay) return sameDay;
  ruleOutAtOnce(relation, spanOf(time, limit, sense));
  const otherDay = bestConnection(relation, sense, dawn, limit);
  return overNight(relation, sense, time, dawn, limitToBeat(otherDay, sense, limit)) ?? otherDay;
}

/** The best of those that set out before a night's end and arrive after it. */
export function overNight(
  relation: Relation,
  sense: Sense,
  time: Seconds,
  dawn: Seconds,
  limit: Seconds,
): Connection | null {
  const { searcher, nights } = findingsOf(relation);
  const [earliest, asked] = spanOf(time, limit, sense);
  const span: Span = [earliest, Math.min(asked, dawn + MAX_OVERNIGHT_SECONDS)];
  if (isKnownEmpty(relation, span)) return null;
  let night = nights.get(dawn);
  if (!night || !liesWithin(span, night.span)) {
    const find = (): Connection[] => withShortWaits(searcher, [span[0], dawn - 1], [dawn + 1, span[1]], "inAll");
    nights.set(dawn, (night = { span, connections: searcher.byEveryFeed(find) }));
  }
  return firstOf(
    night.connections.filter(({ depart, arrive }) => depart < dawn && liesWithin([depart, arrive], span)),
    sense,
  );
}

export function limitToBeat(found: Connection | null, sense: Sense, limit: Seconds): Seconds {
  return found ? nearEnd(found, opposite(sense)) - sense : limit;
}

export function zoneOf({ timetable, starts }: Relation): string {
  return timetable.zoneOf(starts[0]!.stop);
}

function isKnownEmpty(relation: Relation, span: Span): boolean {
  const { searcher, emptySpans } = findingsOf(relation);
  return span[1] - span[0] < searcher.leastSeconds || emptySpans.some((empty) => liesWithin(span, empty));
}

/** Where a feed between two large ones has expired, one search can show what each day's would, the day before's too. */
function ruleOutAtOnce(relation: Relation, [earliest, latest]: Span): void {
  const { searcher, emptySpans } = findingsOf(relation);
  if (!searcher.hasFlooded || latest - earliest < 3 * secondsInDay) return;
  searcher.hasFlooded = false;
  const since = earliest - secondsInDay - secondsInHour;
  if (searcher.search(FORWARD, since, { limit: latest }).rides().length === 0) emptySpans.push([since, latest]);
}

function withinDay(relation: Relation, sense: Sense, time: Seconds, limit: Seconds): Connection | null {
  const { searcher, emptySpans, firsts } = findingsOf(relation);
  if (isKnownEmpty(relation, spanOf(time, limit, sense))) return null;
  const found = firsts.get(sense * time) ?? searchDay(searcher, sense, time, limit);
  if (found) firsts.set(sense * time, found);
  emptySpans.push(spanOf(time, limitToBeat(found, sense, limit), sense));
  return found;
}

/** Searching without the limit on waits and checking afterwards is far quicker, and nearly always enough. */
function searchDay(searcher: Searcher, sense: Sense, time: Seconds, limit: Seconds): Connection | null {
  const quickestFrom = (from: Seconds): Connection | null =>
    searcher.byEveryFeed(() => quickestConnection(searcher, sense, from, limit));
  let [from, found] = [time, quickestFrom(time)];
  while (found && waitsTooLong(found)) {
    from = nearEnd(found, sense) + sense;
    found = quickestFrom(from);
  }
  if (from === time) return found;
  // Those that were refused may hide a slower one that sets out no later.
  const [near, far] = [spanOf(time, from, sense), spanOf(time, limitToBeat(found, sense, limit), sense)];
  const [departing, arriving] = sense === FORWARD ? [near, far] : [far, near];
  return (
    firstOf(
      searcher.byEveryFeed(() => withShortWaits(searcher, departing, arriving, "eachTime")),
      sense,
    ) ?? found
  );
}

function firstOf(byDeparture: Connection[], sense: Sense): Connection | null {
  return byDeparture.at(sense === FORWARD ? 0 : -1) ?? null;
}

function spanOf(time: Seconds, limit: Seconds, sense: Sense): Span {
  return sense === FORWARD ? [time, limit] : [limit, time];
}

function liesWithin(inner: Span, outer: Span): boolean {
  return outer[0] <= inner[0] && inner[1] <= outer[1];
}
