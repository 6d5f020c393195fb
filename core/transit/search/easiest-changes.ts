import { ruleForChange, secondsToChange, STAY_ON_BOARD } from "../change-rules";
import { rideOn, type Ride } from "../run";
import { CALL } from "../timetable-data";
import { MAX_WAIT_SECONDS } from "./sweep";
import type { TwinTimes } from "./twin-times";

/** Where two vehicles meet at several stops, changes at the one with most time to spare. */
export function withEasiestChanges(rides: readonly Ride[], twins: TwinTimes): Ride[] {
  const eased = rides.slice(0, 1);
  for (const ride of rides.slice(1)) eased.push(...easiestChange(eased.pop()!, ride, twins));
  return eased;
}

function easiestChange(left: Ride, boarded: Ride, twins: TwinTimes): [Ride, Ride] {
  if (ruleForChange(left.run, left.to, boarded.run, boarded.from) === STAY_ON_BOARD) return [left, boarded];
  const { firsts, stops, seconds, isRuled } = left.run.timetable.data.changesFrom;
  const entries = new Map<number, number>();
  for (let entry = boarded.to - 1; entry >= 0 && boarded.run.departureAt(entry) >= left.depart; entry--) {
    if (!boarded.run.has(entry, CALL.noPickUp)) entries.set(boarded.run.stopAt(entry), entry);
  }
  let best = { exit: left.to, entry: boarded.from, spare: -1 };
  for (const exit of left.run.exitsAfter(left.from)) {
    const stop = left.run.stopAt(exit);
    if (left.run.arrivalAt(exit) > boarded.arrive) break;
    for (let change = firsts[stop]!; change < firsts[stop + 1]!; change++) {
      const entry = entries.get(stops[change]!);
      if (entry === undefined) continue;
      const wait = twins.departureAt(boarded.run, entry) - twins.arrivalAt(left.run, exit);
      const ruled = isRuled[change] ? secondsToChange(left.run, exit, boarded.run, entry) : 0;
      const spare = wait - Math.max(seconds[change]!, ruled);
      if (spare > best.spare && wait <= MAX_WAIT_SECONDS) best = { exit, entry, spare };
    }
  }
  return [rideOn(left.run, left.from, best.exit), rideOn(boarded.run, best.entry, boarded.to)];
}
