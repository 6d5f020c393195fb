import { median } from "d3-array";
import type { PastPrediction } from "../../contract/learned-pace";
import { DEFAULT_PACE, paceOf } from "../pace";
import { minutesOnFoot } from "../route-time";
import { applyLessons, LEARNED_FROM, type Learner } from "./learned-pace";
import { isOutingAs, lessonsFrom } from "./lessons";
import { totalOf, type PaceSample } from "./pace-sample";

export type DatedSample = PaceSample & Pick<PastPrediction, "activityId" | "startedAt">;

/** Predicts each of the latest outings from those before it alone, so that none is graded on its own answer. */
export function pastPredictions(latestFirst: readonly DatedSample[], settings: Learner): PastPrediction[] {
  const outings = latestFirst.filter((sample) => isOutingAs(sample.profile, sample)).slice(0, LEARNED_FROM.max);
  return outings.map((sample) => {
    const { activityId, startedAt, profile } = sample;
    const lessons = lessonsFrom(latestFirst.slice(latestFirst.indexOf(sample) + 1));
    const total = totalOf(sample.bands);
    return {
      activityId,
      startedAt,
      profile,
      movingMin: total.seconds / 60,
      predictedMin: minutesOnFoot(total, profile, paceOf(applyLessons({ ...settings, lessons }))),
      standardMin: minutesOnFoot(total, profile, DEFAULT_PACE),
    };
  });
}

/** By how much an outing took longer than said, as a share of what was said. */
export function overrunOf(prediction: PastPrediction, by: "predictedMin" | "standardMin"): number {
  return prediction.movingMin / prediction[by] - 1;
}

/** Half of the predictions were closer than this. */
export function typicalError(predictions: readonly PastPrediction[], by: "predictedMin" | "standardMin"): number {
  return median(predictions, (prediction) => Math.abs(overrunOf(prediction, by))) ?? 0;
}
