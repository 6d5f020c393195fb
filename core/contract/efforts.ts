import { z } from "zod";
import { instantSchema, pointSchema } from "./common";

export const segmentSchema = z.object({
  id: z.string(),
  fromJunction: pointSchema,
  toJunction: pointSchema,
  lengthM: z.number(),
  gainM: z.number(),
});
export type Segment = z.infer<typeof segmentSchema>;

/** What others see of an effort in a public activity. */
export const publicEffortSchema = z.object({
  id: z.string(),
  segmentId: z.string(),
  activityId: z.string(),
  segment: segmentSchema,
  startedAt: instantSchema,
  seconds: z.number().int(),
  avgHr: z.null(),
  climbEfficiency: z.null(),
});
export type PublicEffort = z.infer<typeof publicEffortSchema>;

export const effortSchema = publicEffortSchema.extend({
  ownerId: z.string(),
  avgHr: z.number().int().nullable(),
  climbEfficiency: z.number().nullable(),
});
export type Effort = z.infer<typeof effortSchema>;
