import { secondsInDay, secondsInHour } from "date-fns/constants";
import { isSameService } from "../twins";
import { LOOK_AHEAD_DAYS, travelDayStart, type Day, type Seconds } from "../transit-day";
import { bestConnection, nearEnd, type Connection, type Relation } from "./connection";
import { BACKWARD, FORWARD, type Sense } from "./sense";

const MAX_JOURNEY_SECONDS = secondsInDay;
/** How long after the night's end a night train may bring one home. */
const MAX_OVERNIGHT_SECONDS = 12 * secondsInHour;
/** What one change less is worth, at either end. */
const SIMPLER_WITHIN_SECONDS = 15 * 60;

/** Every connection that no other beats at both ends, setting out (backwards: arriving) from `time` to `until`. */
export function* connectionsFrom(
  relation: Relation,
  sense: Sense,
  time: Seconds,
  until: Seconds,
): Generator<Connection> {
  for (let from = time; ;) {
    const found = bestConnection(relation, sense, from, until + sense * MAX_JOURNEY_SECONDS);
    if (!found || sense * nearEnd(found, sense) > sense * until) return;
    yield found;
    from = nearEnd(found, sense) + sense;
  }
}

/** The first connection of a day, or of the next that has one. */
export function firstConnection(relation: Relation, day: Day): Connection | null {
  const start = dayStart(relation, day);
  // Most days have one, and a short span spares the search the other days of every line that does not run.
  return (
    bestConnection(relation, FORWARD, start, start + MAX_JOURNEY_SECONDS) ??
    bestConnection(relation, FORWARD, start, start + LOOK_AHEAD_DAYS * secondsInDay + MAX_OVERNIGHT_SECONDS)
  );
}

/** The latest connection that sets out before a day's night ends and still gets there. */
export function lastConnection(relation: Relation, day: Day): Connection | null {
  const [start, nightEnd] = [dayStart(relation, day), dayStart(relation, day + 1)];
  const latest = nightEnd + MAX_OVERNIGHT_SECONDS;
  let last = bestConnection(relation, FORWARD, nightEnd, latest) ?? bestConnection(relation, BACKWARD, latest, start);
  while (last && last.depart >= nightEnd) last = bestConnection(relation, BACKWARD, last.arrive - 1, start);
  return last;
}

/** One with fewer changes that takes little longer, and stays between two times. */
export function simplerConnection(
  relation: Relation,
  { rides, depart, arrive }: Connection,
  [earliest, latest]: [Seconds, Seconds],
): Connection | null {
  if (rides.length === 1) return null;
  return bestConnection(
    { ...relation, maxRides: rides.length - 1 },
    FORWARD,
    Math.max(earliest, depart - SIMPLER_WITHIN_SECONDS),
    Math.min(latest, arrive + SIMPLER_WITHIN_SECONDS),
  );
}

/** Whether both begin with the same vehicle, as two feeds have it. */
export function startAlike(a: Connection, b: Connection): boolean {
  return isSameService(a.rides[0]!, b.rides[0]!);
}

function dayStart({ timetable, starts }: Relation, day: Day): Seconds {
  return travelDayStart(day, timetable.zoneOf(starts[0]!.stop));
}
