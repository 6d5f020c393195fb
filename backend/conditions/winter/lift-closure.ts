import type { LiftDetail } from "@gratweg/core/contract/lifts";
import type { Opening, OpeningInterval } from "@gratweg/core/contract/places";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import { clamp } from "date-fns/clamp";
import type { Db } from "../../db/database";
import { winterFeatureId } from "./winter-repository";

/** A reported closure beats the lift's hours for the rest of that day. "Open" says nothing of the last ride, so it does not. */
export async function withReportedClosure(db: Db, lift: LiftDetail): Promise<LiftDetail> {
  const status = await db
    .selectFrom("winterStatuses")
    .selectAll()
    .where("featureId", "=", winterFeatureId(lift.id, "lift"))
    .executeTakeFirst();
  if (!status || status.open) return lift;
  const { bottom, top } = lift.hours;
  return { ...lift, hours: { bottom: closedSince(bottom, status.statusAt), top: closedSince(top, status.statusAt) } };
}

function closedSince(opening: Opening, since: Date): Opening {
  const midnight = atAlpineHour(since, 0, 1);
  if (!opening.intervals.some(({ from, to }) => new Date(from) < midnight && new Date(to) > since)) return opening;
  const intervals = opening.intervals.flatMap((interval): OpeningInterval[] => {
    const within = (time: Date): string => clamp(time, { start: interval.from, end: interval.to }).toISOString();
    const [from, to] = [within(since), within(midnight)];
    return [
      { ...interval, to: from },
      { state: "closed", from, to },
      { ...interval, from: to },
    ];
  });
  return {
    source: "liftReport",
    sourceAt: since.toISOString(),
    intervals: intervals.filter(({ from, to }) => new Date(from) < new Date(to)),
  };
}
