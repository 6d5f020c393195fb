import { z } from "zod";
import { instantSchema, listOf, point3Schema, pointSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { openingSchema } from "./places";
import { liftIdSchema, liftKindSchema, profileSchema, stationSchema } from "./planning";
import { timetableNoteSchema } from "./transit";

export const MAX_COURSE_POINTS = 500;

export const liftSchema = z.object({
  /** Its OpenStreetMap way, such as w123. */
  id: liftIdSchema,
  name: z.string().nullable(),
  kind: liftKindSchema,
  /** From the bottom station to the top one. */
  line: z.array(point3Schema),
  /** The stations at which one may get on. */
  boardsAt: z.array(stationSchema),
  durationMin: z.number(),
  /** No ride time is mapped, so it comes from the lift's length and kind. */
  isEstimated: z.boolean(),
  /** Null where the map does not say. */
  carriesBikes: z.boolean().nullable(),
  openingHours: z.string().nullable(),
});
export type Lift = z.infer<typeof liftSchema>;

export const liftDetailSchema = liftSchema.extend({
  /** When one can get on at each station. */
  hours: z.record(stationSchema, openingSchema),
  /** Those that the hours come from. */
  timetables: z.array(timetableNoteSchema),
});
export type LiftDetail = z.infer<typeof liftDetailSchema>;

export const findLiftsNear = defineEndpoint({
  method: "POST",
  path: "/lifts/near",
  summary: "The lifts with a station near a route, nearest first",
  access: "public",
  input: z.object({ profile: profileSchema, course: z.array(pointSchema).min(1).max(MAX_COURSE_POINTS) }),
  answer: listOf(liftSchema),
});

export const getLift = defineEndpoint({
  method: "GET",
  path: "/lifts/:id",
  summary: "One lift, with its hours from today or from the day of `at`",
  access: "public",
  input: z.object({ id: liftIdSchema, at: instantSchema.optional() }),
  answer: liftDetailSchema,
});
