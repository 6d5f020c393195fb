import { secondsInDay } from "date-fns/constants";
import { isSameService } from "../twins";
import { LOOK_AHEAD_DAYS, travelDayOf, travelDayStart, type Day, type Seconds } from "../transit-day";
import { bestBetween } from "./between";
import { bestConnection, limitToBeat, MAX_OVERNIGHT_SECONDS, overNight, zoneOf } from "./connection";
import { nearEnd, Searcher, type Connection, type Relation } from "./searcher";
import { BACKWARD, FORWARD, type Sense } from "./sense";
import { waitsTooLong, type Span } from "./short-waits";

const MAX_JOURNEY_SECONDS = secondsInDay;
/** What one change less is worth, at either end. */
const SIMPLER_WITHIN_SECONDS = 15 * 60;
const SKETCH_BREADTH = 20;

/** Every connection that no other beats at both ends, setting out (backwards: arriving) from `time` to `until`. */
export function* connectionsFrom(
  relation: Relation,
  sense: Sense,
  time: Seconds,
  until: Seconds,
): Generator<Connection> {
  for (let from = time; sense * from <= sense * until;) {
    const found = bestConnection(relation, sense, from, until + sense * MAX_JOURNEY_SECONDS);
    if (!found || sense * nearEnd(found, sense) > sense * until) return;
    yield found;
    from = nearEnd(found, sense) + sense;
  }
}

/** The first connection of a day, or of the next that has one. */
export function firstConnection(relation: Relation, day: Day): Connection | null {
  const start = dayStart(relation, day);
  return bestConnection(relation, FORWARD, start, start + LOOK_AHEAD_DAYS * secondsInDay + MAX_OVERNIGHT_SECONDS);
}

/** The latest connection that sets out before a day's night ends, and gets there before the next day's first. */
export function lastConnection(
  relation: Relation,
  day: Day,
  next: Connection | null = firstConnection(relation, day + 1),
): Connection | null {
  const [start, nightEnd] = [dayStart(relation, day), dayStart(relation, day + 1)];
  const latest = limitToBeat(next, FORWARD, Infinity);
  const sameDay = bestConnection(relation, BACKWARD, nightEnd, start);
  return overNight(relation, BACKWARD, latest, nightEnd, limitToBeat(sameDay, BACKWARD, start)) ?? sameDay;
}

/** One that sets out last between two times, though another may arrive sooner. A good guess at when spares most work. */
export function anyLastConnection(relation: Relation, [since, until]: Span, guess: Seconds): Connection | null {
  const searcher = new Searcher(relation);
  const sketch = searcher.byEveryFeed(() =>
    searcher.connectionOf(searcher.search(FORWARD, guess, { limit: until, breadth: SKETCH_BREADTH }).rides()),
  );
  const isLast = sketch && !waitsTooLong(sketch) && !bestConnection(relation, FORWARD, sketch.depart + 1, until);
  return isLast ? sketch : bestConnection(relation, BACKWARD, until, since);
}

/** One with fewer changes that takes little longer, and stays between two times. */
export function simplerConnection(
  relation: Relation,
  { rides, depart, arrive }: Connection,
  [earliest, latest]: [Seconds, Seconds],
): Connection | null {
  if (rides.length === 1) return null;
  const searcher = new Searcher(relation);
  const from = Math.max(earliest, depart - SIMPLER_WITHIN_SECONDS);
  const limit = Math.min(latest, arrive + SIMPLER_WITHIN_SECONDS);
  const found = searcher.byEveryFeed(() => bestBetween(searcher, FORWARD, from, limit, rides.length - 1));
  if (!found) return null;
  const isOvernight = found.arrive > dayStart(relation, travelDayOf(found.depart, zoneOf(relation)) + 1);
  return waitsTooLong(found, isOvernight ? "inAll" : "eachTime") ? null : found;
}

/** Whether both begin with the same vehicle, as two feeds have it. */
export function startAlike(a: Connection, b: Connection): boolean {
  return isSameService(a.rides[0]!, b.rides[0]!);
}

function dayStart(relation: Relation, day: Day): Seconds {
  return travelDayStart(day, zoneOf(relation));
}
