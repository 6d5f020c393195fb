import { millisecondsInMinute } from "date-fns/constants";
import { startOfMinute } from "date-fns/startOfMinute";
import { lengthOf, type DayWalk, type Headway } from "./day-walk";
import { marginsTo, type Deadline } from "./deadline";
import { hasFerrataBetween, lastRideBefore, retreatOf } from "./retreat";
import { SAME_PLACE_M } from "./turning-point";

const LOOK_EVERY_M = 20;
/** Two ways that differ by less are equally long. */
const SAME_TIME_MIN = 1;

/** What is left to do when the route as planned misses a deadline. */
export type LateAdvice =
  /** Turning round there, short of the goal, still meets every deadline. */
  | { kind: "turnEarly"; by: Date; atM: number }
  /** Turning round here is the shorter way, and leaves this margin, which may be negative too. */
  | { kind: "turnNow"; savedMin: number; marginMin: number }
  /** Where the walk began is nearer than where it ends. `onMin` is null where the way on needs a lift that is missed. */
  | { kind: "back"; to: "start" | "lift"; backMin: number; onMin: number | null }
  /** That way back would climb down a via ferrata. */
  | { kind: "ferrataBehind" }
  | { kind: "goOn"; onMin: number }
  /** For someone who has not set out. */
  | { kind: "tooLate" };

/** `deadlines` are those ahead, tightest first. */
export function lateAdvice(walk: DayWalk, deadlines: readonly Deadline[], headway: Headway): LateAdvice {
  const { atM, timeAt, slowness } = headway;
  const lastTurnM = lastTurnInTime(walk, deadlines, headway);
  if (lastTurnM !== undefined && lastTurnM - atM > SAME_PLACE_M) {
    return { kind: "turnEarly", by: startOfMinute(timeAt(lastTurnM)), atM: lastTurnM };
  }
  if (atM <= SAME_PLACE_M) return { kind: "tooLate" };

  const turn = turnAt(atM, walk, deadlines, headway);
  const lastRide = lastRideBefore(walk, atM);
  const onMin = (timeAt(lengthOf(walk)) - timeAt(atM)) / millisecondsInMinute;
  if (lastRide && atM < lastRide.toM) return { kind: "goOn", onMin };

  const backMin = retreatOf(walk).minutesBack(atM, lastRide?.toM ?? 0) * slowness;
  const back = { kind: "back", to: lastRide ? "lift" : "start", backMin } as const;
  // A lift station is no end of a tour, so the time to it does not compare with the time to the end.
  const isStartNearer = !lastRide && backMin + SAME_TIME_MIN < onMin - (turn?.savedMin ?? 0);
  if (turn && (turn.marginMin >= 0 || !isStartNearer)) return { kind: "turnNow", ...turn };
  const missesLift = deadlines.some((deadline) => deadline.kind === "lift" && timeAt(deadline.atM) > deadline.by);
  if (!missesLift && backMin >= onMin) return { kind: "goOn", onMin };
  if (hasFerrataBetween(walk, lastRide?.toM ?? 0, atM)) return { kind: "ferrataBehind" };
  return { ...back, onMin: missesLift ? null : onMin };
}

function lastTurnInTime(walk: DayWalk, deadlines: readonly Deadline[], headway: Headway): number | undefined {
  const [{ atM: limitM, by }] = deadlines as [Deadline];
  let found: number | undefined;
  for (let atM = headway.atM; atM < limitM && headway.timeAt(atM) <= by; atM += LOOK_EVERY_M) {
    const turn = turnAt(atM, walk, deadlines, headway);
    if (turn && turn.marginMin >= 0) found = atM;
    else if (found !== undefined) break;
  }
  return found;
}

/** Undefined where turning round is no shorter than going on. */
function turnAt(
  turnM: number,
  walk: DayWalk,
  deadlines: readonly Deadline[],
  { timeAt, slowness }: Headway,
): { savedMin: number; marginMin: number } | undefined {
  const { minutesBack, rejoinFrom } = retreatOf(walk);
  const rejoin = rejoinFrom(turnM);
  if (!rejoin || rejoin.againM <= turnM) return undefined;
  const backMs = minutesBack(turnM, rejoin.firstM) * slowness * millisecondsInMinute;
  const savedMs = timeAt(rejoin.againM) - timeAt(turnM) - backMs;
  const savedMin = savedMs / millisecondsInMinute;
  if (savedMin < SAME_TIME_MIN) return undefined;
  // Thunder over the part that is cut is near enough to count until the route is rejoined.
  const arrival = (atM: number): number =>
    atM <= turnM ? timeAt(atM) : timeAt(Math.max(atM, rejoin.againM)) - savedMs;
  return { savedMin, marginMin: marginsTo(deadlines, arrival)[0]!.marginMin };
}
