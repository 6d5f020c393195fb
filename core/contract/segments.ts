import { z } from "zod";
import { sportSchema } from "./activities";
import { instantSchema, listOf, point3Schema, pointSchema } from "./common";
import { attemptSchema, segmentIdSchema, segmentSchema, standingSchema } from "./efforts";
import { defineEndpoint } from "./endpoint";
import { pageRequestSchema } from "./paging";
import { MAX_LINE_POINTS } from "./places";

export const MAX_RIVALS = 200;

const idSchema = z.guid("Expected a UUID").toLowerCase();
const segmentInSport = z.object({ id: segmentIdSchema, sport: sportSchema });

export const rankedAttemptSchema = attemptSchema.extend(standingSchema.shape);
export type RankedAttempt = z.infer<typeof rankedAttemptSchema>;

export const segmentDetailSchema = segmentSchema.extend({
  /** Empty once the map no longer has the segment. */
  geometry: z.array(point3Schema),
  /** Those in which the user has efforts on it. */
  sports: z.array(sportSchema),
  best: rankedAttemptSchema,
  /** For a chart over the years: every record and the best of each quarter, earliest first. */
  highlights: z.array(rankedAttemptSchema),
});
export type SegmentDetail = z.infer<typeof segmentDetailSchema>;

export const getSegment = defineEndpoint({
  method: "GET",
  path: "/segments/:id",
  summary: "A segment on which the user has efforts, with the best time and the records in one sport",
  access: "user",
  input: segmentInSport,
  answer: segmentDetailSchema,
});

export const listSegmentEfforts = defineEndpoint({
  method: "GET",
  path: "/segments/:id/efforts",
  summary: "The user's efforts on a segment in one sport, latest first",
  access: "user",
  input: pageRequestSchema.extend(segmentInSport.shape),
  answer: listOf(rankedAttemptSchema),
});

export const splitAttemptSchema = attemptSchema.extend({
  /** The seconds at evenly spaced points, from 0 at the segment's start to `seconds` at its end. */
  splits: z.array(z.number().int()),
});
export type SplitAttempt = z.infer<typeof splitAttemptSchema>;

export const routeSegmentSchema = z.object({
  segment: segmentSchema,
  /** Along the route. */
  fromM: z.number(),
  toM: z.number(),
  best: splitAttemptSchema.nullable(),
});
export type RouteSegment = z.infer<typeof routeSegmentSchema>;

export const findSegmentsAlong = defineEndpoint({
  method: "POST",
  path: "/segments/along",
  summary: "A route's segments of 200 m or more in order, each with the user's best effort",
  access: "user",
  input: z.object({ sport: sportSchema, line: z.array(pointSchema).min(2).max(MAX_LINE_POINTS) }),
  answer: listOf(routeSegmentSchema),
});

const outingSchema = z.object({ activityId: idSchema, name: z.string(), startedAt: instantSchema });

export const rivalSchema = outingSchema.extend({
  elapsedSeconds: z.number().int(),
  distanceM: z.number(),
  /** How much of the activity's way it has in common, from 0 to 1. */
  share: z.number(),
});
export type Rival = z.infer<typeof rivalSchema>;

export const listRivals = defineEndpoint({
  method: "GET",
  path: "/activities/:id/rivals",
  summary: "The user's other activities of that sport on the same way, latest first",
  access: "user",
  input: z.object({ id: idSchema }),
  answer: listOf(rivalSchema),
});

export const racePointSchema = point3Schema.extend({
  /** Since the common start. */
  seconds: z.number(),
  /** Both racers have the same value at the same place. */
  alongM: z.number(),
  hr: z.number().nullable(),
});
export type RacePoint = z.infer<typeof racePointSchema>;

export const racerSchema = outingSchema.extend({ points: z.array(racePointSchema) });
export type Racer = z.infer<typeof racerSchema>;

export const replaySchema = z.object({ own: racerSchema, rival: racerSchema });
export type Replay = z.infer<typeof replaySchema>;

export const getReplay = defineEndpoint({
  method: "GET",
  path: "/activities/:id/replay",
  summary: "Two activities side by side over their common way, or two of their efforts on one segment",
  access: "user",
  input: z.object({
    id: idSchema,
    rivalId: idSchema,
    effortId: idSchema.optional(),
    rivalEffortId: idSchema.optional(),
  }),
  answer: replaySchema,
});
