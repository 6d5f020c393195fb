import { pairs, sum } from "d3-array";
import type { Seconds } from "../transit-day";
import { nearEnd, type Connection, type Searcher } from "./searcher";
import { BACKWARD, FORWARD, opposite } from "./sense";
import { everySettingOut } from "./setting-out";
import { MAX_WAIT_SECONDS, type Patience } from "./sweep";

/** Both included. */
export type Span = [earliest: Seconds, latest: Seconds];

/**
 * The unbeaten connections that set out and arrive within the spans and do not wait too long, by departure. Arriving
 * early can make a wait too long, so each departure is tried by itself, the latest first, and follows only what it
 * reaches sooner than those after it. So nobody is sent in circles to pass the time.
 */
export function withShortWaits(searcher: Searcher, departing: Span, arriving: Span, patience: Patience): Connection[] {
  const { timetable, starts, ends } = searcher.relation;
  const { leastSeconds } = searcher;
  const departures = everySettingOut(
    timetable,
    starts,
    FORWARD,
    departing[0],
    Math.min(departing[1], arriving[1] - leastSeconds),
  );
  const arrivals = everySettingOut(
    timetable,
    ends,
    BACKWARD,
    arriving[1],
    Math.max(arriving[0], departing[0] + leastSeconds),
  );
  const [sense, tries, limit] =
    departures.length <= arrivals.length ? [FORWARD, departures, arriving[1]] : [BACKWARD, arrivals, departing[0]];

  const raptor = searcher.begin(sense, { patience, limit });
  let found: Connection[] = [];
  for (const { access, time } of tries) {
    if (!raptor.search([access], time)) continue;
    const sooner = searcher.connectionOf(raptor.rides())!;
    found = [...found.filter((other) => sense * nearEnd(other, sense) > sense * nearEnd(sooner, sense)), sooner];
  }

  function polished(connection: Connection): Connection {
    // What was kept from other departures can hide a way with fewer rides.
    const fewer = { patience, limit: nearEnd(connection, opposite(sense)), maxRides: connection.rides.length - 1 };
    const simplest =
      searcher.connectionOf(searcher.search(sense, nearEnd(connection, sense), fewer).rides()) ?? connection;
    const eased = searcher.eased(simplest);
    return waitsTooLong(eased, patience) ? simplest : eased;
  }
  return found.map(polished).sort((a, b) => a.depart - b.depart);
}

export function waitsTooLong({ rides }: Connection, patience: Patience = "eachTime"): boolean {
  const waits = pairs(rides, (before, after) => after.depart - before.arrive);
  return (patience === "inAll" ? sum(waits) : Math.max(...waits)) > MAX_WAIT_SECONDS;
}
