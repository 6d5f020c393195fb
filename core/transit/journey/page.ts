import { secondsInDay } from "date-fns/constants";
import { nearEnd, type Connection, type Relation } from "../search/searcher";
import { connectionsFrom, simplerConnection, startAlike } from "../search/ranges";
import { FORWARD, type Sense } from "../search/sense";
import { calendarDayOf, travelDayStart, type Seconds } from "../transit-day";

/** The next connections after a time, or the last before it, and their simpler alternatives. By departure. */
export function pageOfConnections(relation: Relation, sense: Sense, time: Seconds, count: number): Connection[] {
  if (count === 0) return [];
  const zone = relation.timetable.zoneOf(relation.starts[0]!.stop);
  // By the calendar, so that someone who sets out at 03:30 sees the morning's buses.
  const until = sense === FORWARD ? travelDayStart(calendarDayOf(time, zone) + 1, zone) - 1 : time - secondsInDay;
  const found: Connection[] = [];
  for (const connection of connectionsFrom(relation, sense, time, until)) {
    if (found.push(connection) === count) break;
  }
  const span: [Seconds, Seconds] = sense === FORWARD ? [time, Infinity] : [-Infinity, time];
  const simpler = found
    .flatMap((connection) => simplerConnection(relation, connection, span) ?? [])
    // The next page begins where this one ends.
    .filter((connection) => sense * nearEnd(connection, sense) <= sense * nearEnd(found.at(-1)!, sense));
  const all = [...found, ...simpler].sort((a, b) => a.depart - b.depart || a.arrive - b.arrive);
  return all.filter((connection, index) => !all.slice(0, index).some((earlier) => isRepeat(earlier, connection)));
}

function isRepeat(a: Connection, b: Connection): boolean {
  return (a.depart === b.depart && a.arrive === b.arrive) || startAlike(a, b);
}
