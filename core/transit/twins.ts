import type { Ride, Run } from "./run";

/** Feeds from either side of a border differ by up to six minutes for the same train. */
export const TWIN_WITHIN_SECONDS = 7 * 60;
/** For lines that the two feeds do not even number alike. */
const UNNAMED_TWIN = { withinSeconds: 2 * 60, calls: 3 };

/** Whether two feeds describe the same vehicle leaving the same station. */
export function isSameService(a: Ride, b: Ride): boolean {
  return areTwins(a, b, a.depart - b.depart, (step) => [a.from + step, b.from + step]);
}

/** The same for a vehicle that arrives, which is known by where it comes from. */
export function isSameArrival(a: Ride, b: Ride): boolean {
  return areTwins(a, b, a.arrive - b.arrive, (step) => [a.to - step, b.to - step]);
}

/** The positions of both runs, so many calls away from the station. */
type CallsAway = (step: number) => [number, number];

function areTwins(a: Ride, b: Ride, difference: number, away: CallsAway): boolean {
  const apart = Math.abs(difference);
  if (a.run.feed === b.run.feed || apart > TWIN_WITHIN_SECONDS || a.run.mode !== b.run.mode) return false;
  if (lineNumber(a) === lineNumber(b)) return shareCalls(a.run, b.run, away, 1);
  // Two buses can follow one another down a road within a minute. Two trains hardly can.
  const mayBeUnnamed = a.run.mode === "train" && apart <= UNNAMED_TWIN.withinSeconds;
  return mayBeUnnamed && shareCalls(a.run, b.run, away, UNNAMED_TWIN.calls);
}

/** One feed may begin or end the trip at its border. */
function shareCalls(a: Run, b: Run, away: CallsAway, further: number): boolean {
  for (let step = 0; step <= further; step++) {
    const [ofA, ofB] = away(step);
    if (Math.min(ofA, ofB) < 0 || ofA > a.lastPosition || ofB > b.lastPosition) break;
    if (a.stationAt(ofA) !== b.stationAt(ofB)) return false;
  }
  return true;
}

/** Takes departures in order, and keeps the earlier of two twins: nobody misses a train by coming too soon. */
export function withoutTwins(rides: readonly Ride[]): Ride[] {
  const groups: Ride[][] = [];
  for (const ride of rides) {
    let twins: Ride[] | undefined;
    for (let index = groups.length - 1; index >= 0 && !twins; index--) {
      const group = groups[index]!;
      if (ride.depart - group[0]!.depart > TWIN_WITHIN_SECONDS) break;
      if (isSameService(group[0]!, ride) && group.every(({ run }) => run.feed !== ride.run.feed)) twins = group;
    }
    if (twins) twins.push(ride);
    else groups.push([ride]);
  }
  return groups.map((group) => group[0]!);
}

/** One country's S2 is the other's R2. */
function lineNumber({ run }: Ride): string {
  return run.lineName.replace(/^\D+(?=\d)/, "");
}
