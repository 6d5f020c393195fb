import type { Course } from "./course/course";
import { guide } from "./engine/guide";
import { isRiding } from "./engine/progress";
import type { Prompt } from "./engine/prompt";
import { NOT_STARTED, type GuidanceState } from "./engine/state";
import type { Reading } from "./reading";
import { breakOff, EMPTY_RECORDER, record, type Recorder } from "./recording/recorder";
import type { KeptPoint } from "./recording/stay";

/** All that fixes change during a tour. Replaying the same fixes on a stored copy gives the same result. */
export interface UnderWay {
  guidance: GuidanceState;
  recorder: Recorder;
}

export const SETTING_OUT: UnderWay = { guidance: NOT_STARTED, recorder: EMPTY_RECORDER };

/** Without a course, it only records. A lift ride is left out of the recording, as it is out of the plan's figures. */
export function advance(
  course: Course | null,
  before: UnderWay,
  reading: Reading,
): UnderWay & { prompts: Prompt[]; settled: KeptPoint[] } {
  const { state, prompts } = guide(course, before.guidance, reading);
  const recorded = course && isRiding(course, state) ? breakOff(before.recorder) : record(before.recorder, reading);
  return { guidance: state, prompts: course ? prompts : [], ...recorded };
}
