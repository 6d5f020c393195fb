import { ridesFrom, ridesTo } from "../board/departing";
import { ruleForChange, STAY_ON_BOARD } from "../change-rules";
import type { Ride, Run } from "../run";
import type { Seconds } from "../transit-day";
import { isSameArrival, isSameService, TWIN_WITHIN_SECONDS } from "../twins";

type RunKey = Pick<Run, "pattern" | "trip" | "dayIndex">;

const keyOf = (run: RunKey, slot: number): string => `${run.pattern} ${run.trip} ${run.dayIndex} ${slot}`;

/** By how much another feed has the same vehicle leave sooner or arrive later. It knows only the rides that it was shown. */
export class TwinTimes {
  readonly patterns = new Set<number>();
  private readonly margins = new Map<string, number>();

  get isEmpty(): boolean {
    return this.margins.size === 0;
  }

  marginAt(run: RunKey, slot: number): number {
    return this.patterns.has(run.pattern) ? (this.margins.get(keyOf(run, slot)) ?? 0) : 0;
  }

  departureAt(run: Run, position: number): Seconds {
    return run.departureAt(position) - this.marginAt(run, 2 * position + 1);
  }

  arrivalAt(run: Run, position: number): Seconds {
    return run.arrivalAt(position) + this.marginAt(run, 2 * position);
  }

  /** Whether any of a journey's rides leaves sooner or arrives later than was known. */
  learn(rides: readonly Ride[]): boolean {
    const known = this.margins.size;
    rides.forEach(({ run, from, to }, index) => {
      const { timetable } = run;
      if (timetable.data.feeds.length === 1) return;
      const [depart, arrive] = [run.departureAt(from), run.arrivalAt(to)];
      const ride = { run, from, to, depart, arrive };
      const sooner = ridesFrom(timetable, run.stationAt(from), depart - TWIN_WITHIN_SECONDS, depart - 1).find((other) =>
        isSameService(other, ride),
      );
      const later = ridesTo(timetable, run.stationAt(to), arrive + 1, arrive + TWIN_WITHIN_SECONDS).find((other) =>
        isSameArrival(other, ride),
      );
      if (sooner) this.note(run, 2 * from + 1, depart - sooner.depart);
      if (later && !goesOnAs(ride, later, rides[index + 1])) this.note(run, 2 * to, later.arrive - arrive);
    });
    return this.margins.size > known;
  }

  private note(run: Run, slot: number, seconds: number): void {
    this.patterns.add(run.pattern);
    this.margins.set(keyOf(run, slot), seconds);
  }
}

/** A vehicle cannot be too late for itself. */
function goesOnAs({ run, to }: Ride, twin: Ride, next: Ride | undefined): boolean {
  if (!next) return false;
  return keyOf(twin.run, 0) === keyOf(next.run, 0) || ruleForChange(run, to, next.run, next.from) === STAY_ON_BOARD;
}
