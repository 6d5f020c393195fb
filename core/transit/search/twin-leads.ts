import { ridesFrom } from "../board/departing";
import type { Ride } from "../run";
import type { Seconds } from "../transit-day";
import { isSameService, TWIN_WITHIN_SECONDS } from "../twins";

const keyOf = (pattern: number, position: number, depart: Seconds): string => `${pattern} ${position} ${depart}`;

/** By how many seconds another feed has the same vehicle leave sooner. It knows only the rides that it was shown. */
export class TwinLeads {
  readonly patterns = new Set<number>();
  private readonly seconds = new Map<string, number>();

  at(pattern: number, position: number, depart: Seconds): number {
    return this.seconds.get(keyOf(pattern, position, depart)) ?? 0;
  }

  /** Whether any of the rides leaves sooner than was known. */
  learn(rides: readonly Ride[]): boolean {
    const known = this.seconds.size;
    for (const ride of rides) {
      const { run, from, depart } = ride;
      const before = ridesFrom(run.timetable, run.stationAt(from), depart - TWIN_WITHIN_SECONDS, depart - 1);
      const twin = before.find((other) => isSameService(other, ride));
      if (!twin) continue;
      this.patterns.add(run.pattern);
      this.seconds.set(keyOf(run.pattern, from, depart), depart - twin.depart);
    }
    return this.seconds.size > known;
  }
}

/** Searches again until each ride can be caught at the earliest time that any feed gives, and gives it that time. */
export function atEarliestTimes(found: Ride[], searchAgain: (leads: TwinLeads) => Ride[]): Ride[] {
  if (!found[0] || found[0].run.timetable.data.feeds.length === 1) return found;
  const leads = new TwinLeads();
  let rides = found;
  while (leads.learn(rides)) rides = searchAgain(leads);
  return rides.map((ride) => ({ ...ride, depart: ride.depart - leads.at(ride.run.pattern, ride.from, ride.depart) }));
}
