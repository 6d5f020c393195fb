import { z } from "zod";
import { instantSchema, listOf, noInput } from "./common";
import { defineEndpoint } from "./endpoint";

const gaitSchema = z.enum(["hike", "run"]);
const curveSchema = z.object({ slopes: z.array(z.number()), minutesPerKm: z.array(z.number()) });

export const timedExtentSchema = z.object({
  distanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  /** Without rests. */
  seconds: z.number(),
});
export type TimedExtent = z.infer<typeof timedExtentSchema>;

/** What the latest activities teach. Climbs and runs stay raw, since what they mean depends on the flat speed. */
export const lessonsSchema = z.object({
  climbs: z.array(timedExtentSchema),
  runs: z.array(timedExtentSchema),
  curves: z.partialRecord(gaitSchema, curveSchema),
});
export type Lessons = z.infer<typeof lessonsSchema>;

export const pastPredictionSchema = z.object({
  activityId: z.string(),
  startedAt: instantSchema,
  profile: gaitSchema,
  movingMin: z.number(),
  /** With today's settings, and only what had been learned before that day. */
  predictedMin: z.number(),
  /** At the default pace. */
  standardMin: z.number(),
});
export type PastPrediction = z.infer<typeof pastPredictionSchema>;

export const listPastPredictions = defineEndpoint({
  method: "GET",
  path: "/me/predictions",
  summary: "What the planner would have said of the user's latest activities on foot, latest first",
  access: "user",
  input: noInput,
  answer: listOf(pastPredictionSchema),
});
