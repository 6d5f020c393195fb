import { z } from "zod";
import { instantSchema, pointSchema } from "./common";
import { wayTypeSchema } from "./planning";

/** The OpenStreetMap nodes at its ends, and a number where several ways join the two. */
export const segmentIdSchema = z
  .string()
  .regex(/^-?\d{1,16}_-?\d{1,16}(_\d{1,3})?$/, "Expected the id of a segment, such as 123_456");

export const segmentSchema = z.object({
  id: segmentIdSchema,
  fromJunction: pointSchema,
  toJunction: pointSchema,
  lengthM: z.number(),
  gainM: z.number(),
  lossM: z.number(),
  /** Of the way that makes up most of it. */
  wayType: wayTypeSchema,
  wayName: z.string().nullable(),
  /** The places at its ends. */
  fromName: z.string().nullable(),
  toName: z.string().nullable(),
  /** The place nearest to its middle, where neither end has one. Efforts from before version 1.1.0 lack it. */
  nearName: z.string().nullish(),
});
export type Segment = z.infer<typeof segmentSchema>;

/** An effort as a segment's history lists it. */
export const attemptSchema = z.object({
  id: z.string(),
  activityId: z.string(),
  startedAt: instantSchema,
  /** Elapsed, with any rest on the way. */
  seconds: z.number().int(),
  avgHr: z.number().int().nullable(),
  /** Vertical metres per hour, divided by the average heart rate. */
  climbEfficiency: z.number().nullable(),
});
export type Attempt = z.infer<typeof attemptSchema>;

/** What others see of an effort in a public activity. */
export const publicEffortSchema = attemptSchema.extend({
  segmentId: segmentIdSchema,
  segment: segmentSchema,
  avgHr: z.null(),
  climbEfficiency: z.null(),
  /** It runs beside a way that the track fits better. */
  isBeside: z.boolean(),
});
export type PublicEffort = z.infer<typeof publicEffortSchema>;

/** How an effort compares with the user's others on its segment, in the same sport. */
export const standingSchema = z.object({
  effortCount: z.number().int(),
  bestSeconds: z.number().int(),
  /** Set when it beat the best before it: by how much. */
  recordBySeconds: z.number().int().nullable(),
  isBest: z.boolean(),
});
export type Standing = z.infer<typeof standingSchema>;

export const effortSchema = publicEffortSchema.extend({
  ...attemptSchema.shape,
  ...standingSchema.shape,
  ownerId: z.string(),
});
export type Effort = z.infer<typeof effortSchema>;
