import type { Ride } from "./run";

/** Feeds from either side of a border differ by up to six minutes for the same train. */
export const TWIN_WITHIN_SECONDS = 7 * 60;
/** For lines that the two feeds do not even number alike. */
const UNNAMED_TWIN = { withinSeconds: 2 * 60, calls: 3 };

/** Whether two feeds describe the same vehicle leaving the same station. */
export function isSameService(a: Ride, b: Ride): boolean {
  const apart = Math.abs(a.depart - b.depart);
  if (a.run.feed === b.run.feed || apart > TWIN_WITHIN_SECONDS || a.run.mode !== b.run.mode) return false;
  if (lineNumber(a) === lineNumber(b)) return shareCalls(a, b, 1);
  // Two buses can follow one another down a road within a minute. Two trains hardly can.
  return a.run.mode === "train" && apart <= UNNAMED_TWIN.withinSeconds && shareCalls(a, b, UNNAMED_TWIN.calls);
}

/** One feed may end the trip sooner, at its border. */
function shareCalls(a: Ride, b: Ride, further: number): boolean {
  const shared = Math.min(further, a.run.lastPosition - a.from, b.run.lastPosition - b.from);
  for (let step = 0; step <= shared; step++) {
    if (a.run.stationAt(a.from + step) !== b.run.stationAt(b.from + step)) return false;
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
