import type { Ride } from "../run";

/**
 * The rides whose line has not gone to their destination earlier in the list: a day's first per line and direction,
 * or its last if the list is reversed. So the last bus to the valley's head counts, though a later one goes halfway.
 */
export function firstOfEachDirection(rides: readonly Ride[]): Set<Ride> {
  const firsts = new Set<Ride>();
  const seenVisits = new Set<string>();
  const served = new Set<string>();
  for (const ride of rides) {
    const { run, from, to } = ride;
    const visit = `${run.pattern} ${from}`;
    if (seenVisits.has(visit)) continue;
    seenVisits.add(visit);
    const line = `${run.mode} ${run.lineName}`;
    // A ring ends where it began whichever way round it goes, so its next stop tells its direction.
    const wayTo = (exit: number): string =>
      run.stationAt(exit) === run.stationAt(from)
        ? `${line} by ${run.stationAt(from + 1)}`
        : `${line} to ${run.stationAt(exit)}`;
    if (!served.has(wayTo(to))) firsts.add(ride);
    for (const exit of run.exitsAfter(from)) served.add(wayTo(exit));
  }
  return firsts;
}
