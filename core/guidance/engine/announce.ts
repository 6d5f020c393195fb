import { millisecondsInMinute } from "date-fns/constants";
import { plannedSpeedMs, type Announcement, type Course } from "../course/course";
import { headingAt, wayOnAt } from "../course/manoeuvres";
import type { UsableReading } from "../reading";
import { comingUp, PASSED_M, remainingOf } from "./progress";
import type { Prompt } from "./prompt";
import type { GuidanceState, Guided } from "./state";
import { toleranceM } from "./tolerances";
import { furthestPlausible } from "./tracker";

/** Time to hear a sentence out and to brake. */
const LEAD_S = 8;
/** The share of the lead that is kept from a place that is possible, but not the likeliest. */
const DOUBTFUL_LEAD = 0.8;
const SUMMARY_EVERY_MS = 30 * millisecondsInMinute;
const NO_SUMMARY_WITHIN_M = 300;

/** Says whatever has fallen due. The state only ever counts on, so that nothing is said twice. */
export function announce(course: Course, state: GuidanceState, reading: UsableReading): Guided {
  const { alongM } = state;
  // The measured speed is as the crow flies, and so too low in bends.
  const speedMs = Math.max(state.speedMs, plannedSpeedMs(course, alongM));
  const mayBeAtM = state.tracker ? course.marks.alongM(furthestPlausible(state.tracker)) : alongM;
  const leadM = toleranceM("lead", reading);
  const horizonM = Math.max(alongM + leadM, mayBeAtM + leadM * DOUBTFUL_LEAD) + speedMs * LEAD_S;
  let { nextAnnouncement, summaryTime } = state;
  while ((course.announcements[nextAnnouncement]?.byM ?? Infinity) <= horizonM) nextAnnouncement++;
  const due = course.announcements.slice(state.nextAnnouncement, nextAnnouncement);
  const prompts = due.flatMap((announcement) => promptsFor(announcement, alongM));
  // After a gap in the fixes, the walker may be standing at a junction of which nothing was said.
  if (due.some(({ cue }) => cue.kind === "turn" && cue.atM < alongM))
    prompts.unshift(wayOnPrompt(course, "start", alongM));

  const nextM = Math.min(course.announcements[nextAnnouncement]?.byM ?? Infinity, comingUp(course, state)[0].atM);
  const isQuiet = nextM > 2 * horizonM - alongM;
  const isSummaryDue = reading.time - summaryTime >= SUMMARY_EVERY_MS && course.lengthM - alongM > NO_SUMMARY_WITHIN_M;
  if (isSummaryDue && isQuiet && prompts.length === 0) {
    prompts.push({ kind: "remaining", ...remainingOf(course, state) });
    summaryTime = reading.time;
  }
  return { state: { ...state, nextAnnouncement, summaryTime }, prompts };
}

/** Nothing for what already lies behind: a late "turn left" would lead off the route. */
export function promptsFor({ cue, previousM }: Omit<Announcement, "byM">, alongM: number): Prompt[] {
  if (alongM > ("toM" in cue ? cue.toM : cue.atM)) return [];
  const thenAfterM = previousM !== null && previousM > alongM - PASSED_M ? cue.atM - previousM : null;
  const atM = Math.max(cue.atM, alongM);
  return [{ ...cue, atM, inM: atM - alongM, thenAfterM }];
}

/** A compass direction holds from whichever side one comes. */
export function wayOnPrompt(course: Course, kind: "start" | "rejoined", atM: number): Prompt {
  return { kind, headingDeg: headingAt(course, atM), ...wayOnAt(course, atM) };
}
