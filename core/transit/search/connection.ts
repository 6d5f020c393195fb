import { secondsInHour } from "date-fns/constants";
import type { Ride } from "../run";
import type { Timetable } from "../timetable";
import { travelDayOf, type Seconds } from "../transit-day";
import { Corridor } from "./corridor";
import { raptorOf } from "./raptor";
import { FORWARD, opposite, type Sense } from "./sense";
import { MAX_WAIT_SECONDS, type Access, type Sweep } from "./sweep";
import { atEarliestTimes } from "./twin-leads";

/** Most journeys take no longer. Trying that span first keeps a search off the lines that run only hours later. */
const LIKELY = { seconds: 2 * secondsInHour, metresPerSecond: 12 };

/** Between which stops to search. Neither list is empty, or holds a stop twice. */
export interface Relation {
  timetable: Timetable;
  starts: readonly Access[];
  ends: readonly Access[];
  maxRides?: number;
}

/** Its times include the walks at both ends. */
export interface Connection {
  rides: Ride[];
  depart: Seconds;
  arrive: Seconds;
}

/**
 * Of the connections that lie wholly between `time` and `limit`: forwards the one that arrives first, and of those
 * leaves last; backwards the one that leaves last, and of those arrives first. Then the one with the fewest rides.
 */
export function bestConnection(relation: Relation, sense: Sense, time: Seconds, limit: Seconds): Connection | null {
  // An early arrival can make a wait too long, so a search that limits waits may not drop later ones. Searching
  // without the limit and checking afterwards is far quicker, and never sends anyone in circles to pass the time.
  let wayRound: Connection | null = null;
  const until = (): Seconds => (wayRound ? nearEnd(wayRound, opposite(sense)) : limit);
  for (let from = time; ;) {
    const quickest = tightest(relation, sense, from, until(), false);
    if (!quickest || !waitsTooLong(quickest)) return quickest ?? wayRound;
    // A through service, such as a night train, has no wait at all.
    if (from === time) wayRound = tightest({ ...relation, maxRides: 1 }, sense, time, limit, false);
    if (travelDayOf(quickest.depart) === travelDayOf(quickest.arrive)) {
      wayRound = findWayRound(relation, sense, from, until(), nearEnd(quickest, sense)) ?? wayRound;
    }
    from = nearEnd(quickest, sense) + sense;
  }
}

/** The end at which a search in this sense begins. */
export function nearEnd({ depart, arrive }: Connection, sense: Sense): Seconds {
  return sense === FORWARD ? depart : arrive;
}

function waitsTooLong({ rides }: Connection): boolean {
  return rides.some((ride, index) => index > 0 && ride.depart - rides[index - 1]!.arrive > MAX_WAIT_SECONDS);
}

/** A slower connection without a long wait, hidden by a quicker one with such a wait that sets out at `hiddenAt`. */
function findWayRound(
  relation: Relation,
  sense: Sense,
  time: Seconds,
  limit: Seconds,
  hiddenAt: Seconds,
): Connection | null {
  for (let lead = Math.min(MAX_WAIT_SECONDS, Math.abs(hiddenAt - time)); ; lead = Math.max(0, lead - secondsInHour)) {
    const found = tightest(relation, sense, hiddenAt - sense * lead, limit, true);
    if (found || lead === 0) return found;
  }
}

/** Searches there and back: the way back, fenced in by the way there, takes the slack out of the near end. */
function tightest(
  relation: Relation,
  sense: Sense,
  time: Seconds,
  limit: Seconds,
  isImpatient: boolean,
): Connection | null {
  const { timetable, starts, ends } = relation;
  const turnRound = (found: Connection, back: Sense): Connection => {
    const fence = raptorOf(timetable, opposite(back));
    const span = { time: nearEnd(found, back), limit: nearEnd(found, opposite(back)) };
    return sweep(relation, back, { ...span, isImpatient, fence }) ?? found;
  };
  const corridor = new Corridor(timetable.pointOf(starts[0]!.stop), timetable.pointOf(ends[0]!.stop));
  const upTo = (end: Seconds): Connection | null => sweep(relation, sense, { time, limit: end, isImpatient, corridor });
  const likely = time + sense * (LIKELY.seconds + Math.round(corridor.lengthM / LIKELY.metresPerSecond));
  const loose = (sense * likely < sense * limit ? upTo(likely) : null) ?? upTo(limit);
  if (!loose) return null;
  const tight = turnRound(loose, opposite(sense));
  if (sense !== FORWARD || tight.rides.length <= 2) return tight;
  // A backward search takes each ride in between as late as it can. The earliest leaves a later one to fall back on.
  return tight.depart === loose.depart ? loose : turnRound(tight, FORWARD);
}

function sweep(
  { timetable, starts, ends, maxRides }: Relation,
  sense: Sense,
  { time, limit, isImpatient, corridor, fence }: Omit<Sweep, "sources" | "targets">,
): Connection | null {
  const [sources, targets] = sense === FORWARD ? [starts, ends] : [ends, starts];
  const order = { sources, targets, maxRides, time, limit, isImpatient, corridor, fence };
  const raptor = raptorOf(timetable, sense);
  const rides = atEarliestTimes(raptor.search(order), (leads) => raptor.search({ ...order, leads }));
  const [first, last] = [rides[0], rides.at(-1)];
  if (!first || !last) return null;
  return {
    rides,
    depart: first.depart - starts.find(({ stop }) => stop === first.run.stopAt(first.from))!.seconds,
    arrive: last.arrive + ends.find(({ stop }) => stop === last.run.stopAt(last.to))!.seconds,
  };
}
