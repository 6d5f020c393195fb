import { millisecondsInMinute } from "date-fns/constants";
import type { Announcement, Course } from "../course/course";
import type { UsableReading } from "../reading";
import { PASSED_M, remainingOf } from "./progress";
import type { Prompt } from "./prompt";
import type { GuidanceState, Guided } from "./state";
import { toleranceM } from "./tolerances";

/** Time to hear a sentence out and to brake. */
const LEAD_S = 8;
const SUMMARY_EVERY_MS = 30 * millisecondsInMinute;
const NO_SUMMARY_WITHIN_M = 300;

/** Says whatever has fallen due. The state only ever counts on, so that nothing is said twice. */
export function announce(course: Course, state: GuidanceState, reading: UsableReading): Guided {
  const { alongM, speedMs } = state;
  const horizonM = alongM + toleranceM("lead", reading) + speedMs * LEAD_S;
  let { nextAnnouncement, summaryTime } = state;
  const prompts: Prompt[] = [];
  while ((course.announcements[nextAnnouncement]?.byM ?? Infinity) <= horizonM) {
    prompts.push(...promptsFor(course.announcements[nextAnnouncement++]!, alongM));
  }

  const isQuiet = (course.announcements[nextAnnouncement]?.byM ?? Infinity) > 2 * horizonM - alongM;
  const isSummaryDue = reading.time - summaryTime >= SUMMARY_EVERY_MS && course.lengthM - alongM > NO_SUMMARY_WITHIN_M;
  if (isSummaryDue && isQuiet && prompts.length === 0) {
    prompts.push({ kind: "remaining", ...remainingOf(course, state) });
    summaryTime = reading.time;
  }
  return { state: { ...state, nextAnnouncement, summaryTime }, prompts };
}

/** Nothing for what already lies behind: a late "turn left" would lead off the route. */
export function promptsFor({ cue, previousM }: Announcement, alongM: number): Prompt[] {
  if (alongM > ("toM" in cue ? cue.toM : cue.atM)) return [];
  const thenAfterM = previousM !== null && previousM > alongM - PASSED_M ? cue.atM - previousM : null;
  const atM = Math.max(cue.atM, alongM);
  return [{ ...cue, atM, inM: atM - alongM, thenAfterM }];
}
