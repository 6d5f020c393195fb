import { planeDistanceM } from "../../geo/plane";
import { knowsJunctions, type Course } from "../course/course";
import { isUsable, secondsBetween, type Reading, type UsableReading } from "../reading";
import { follow } from "./follow";
import { search } from "./search";
import type { GuidanceState, Guided } from "./state";

const SIGNAL_LOST_AFTER_S = 45;
/** Speed is measured over this time, or sooner once the distance is many times the accuracy. */
const SPEED_OVER = { seconds: 60, accuracies: 5, leastS: 4 };

/** From a state and a fix to the next state and what to say. Without a course, it only minds the signal. */
export function guide(course: Course | null, before: GuidanceState, reading: Reading): Guided {
  const { last, tracker, status } = before;
  if (status === "arrived" || (last && reading.time <= last.time)) return { state: before, prompts: [] };
  if (!isUsable(reading)) return checkSignal(before, reading.time);

  const state = { ...before, ...measureSpeed(before, reading), last: reading, hasSignal: true };
  if (!course) return { state, prompts: [] };
  const guided =
    tracker && last
      ? follow(course, state, tracker, reading, secondsBetween(last, reading))
      : search(course, state, reading);
  if (!before.hasSignal) guided.prompts.unshift({ kind: "signalBack" });
  if (!last && !knowsJunctions(course)) guided.prompts.push({ kind: "noJunctions" });
  return guided;
}

/** Silence must never be taken for "carry on", so a walker is told when no usable fix has come for a while. */
export function checkSignal(state: GuidanceState, time: number): Guided {
  const { last, hasSignal, status } = state;
  const isLost = last !== null && status !== "arrived" && secondsBetween(last, { time }) > SIGNAL_LOST_AFTER_S;
  if (!isLost || !hasSignal) return { state, prompts: [] };
  return { state: { ...state, hasSignal: false }, prompts: [{ kind: "signalLost" }] };
}

function measureSpeed({ speedBase }: GuidanceState, reading: UsableReading): Partial<GuidanceState> {
  if (!speedBase) return { speedBase: reading };
  const [seconds, distanceM] = [secondsBetween(speedBase, reading), planeDistanceM(speedBase, reading)];
  const isFar = seconds >= SPEED_OVER.leastS && distanceM > reading.accuracyM * SPEED_OVER.accuracies;
  return isFar || seconds >= SPEED_OVER.seconds ? { speedBase: reading, speedMs: distanceM / seconds } : {};
}
