import { z } from "zod";
import { instantSchema, pointSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { gradeSchema, planRequestSchema } from "./planning";
import {
  coverageSchema,
  departureSchema,
  serviceSchema,
  stopIdSchema,
  timetableNoteSchema,
  transitTextSchema,
} from "./transit";

export const JOURNEYS_PER_PAGE = { default: 5, max: 20 } as const;

export const homeSchema = pointSchema.extend({ name: transitTextSchema });
export type Home = z.infer<typeof homeSchema>;

export const directionSchema = z.enum(["out", "back"]);
export type Direction = z.infer<typeof directionSchema>;

const timesSchema = z.object({ depart: instantSchema, arrive: instantSchema });

export const walkLegSchema = timesSchema.extend({
  type: z.literal("walk"),
  /** Null at the journey's own start or end. */
  fromStopId: stopIdSchema.nullable(),
  toStopId: stopIdSchema.nullable(),
  distanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  maxGrade: gradeSchema.nullable(),
  ungradedM: z.number(),
  /** Not routed: a change between stops, or a walk off the map. Its geometry is only its two ends. */
  isEstimate: z.boolean(),
  geometry: z.array(pointSchema).min(1),
});
export type WalkLeg = z.infer<typeof walkLegSchema>;

export const callSchema = pointSchema.extend({
  stopId: stopIdSchema,
  name: transitTextSchema,
  platform: transitTextSchema.nullable(),
  time: instantSchema,
});
export type Call = z.infer<typeof callSchema>;

export const rideLegSchema = timesSchema.extend({
  type: z.literal("ride"),
  fromStopId: stopIdSchema,
  toStopId: stopIdSchema,
  ...serviceSchema.shape,
  operator: transitTextSchema.nullable(),
  phone: transitTextSchema.nullable(),
  /** The vehicle of the ride before goes on as this one. */
  staysOnBoard: z.boolean(),
  /** From the boarding stop to the alighting stop. */
  calls: z.array(callSchema).min(2),
});
export type RideLeg = z.infer<typeof rideLegSchema>;

export const legSchema = z.discriminatedUnion("type", [walkLegSchema, rideLegSchema]);
export type Leg = z.infer<typeof legSchema>;

/** Its times are from door to door. */
export const journeySchema = timesSchema.extend({
  id: transitTextSchema,
  routeId: z.guid().nullable(),
  direction: directionSchema,
  legs: z.array(legSchema).refine((legs) => legs.some(({ type }) => type === "ride"), "A journey needs a ride"),
  /** Spent in vehicles. */
  rideMin: z.number(),
  changes: z.number().int(),
  timetables: z.array(timetableNoteSchema),
});
export type Journey = z.infer<typeof journeySchema>;

/** Kept with a route, and never shown by its link: they tell where its owner lives. */
export const savedJourneysSchema = z.array(journeySchema).max(directionSchema.options.length);

export const journeyProblemSchema = z.enum([
  "noTimetable",
  "noStopAtStart",
  "noStopAtEnd",
  "withinWalk",
  "noConnection",
]);
export type JourneyProblem = z.infer<typeof journeyProblemSchema>;

export const journeyOptionsSchema = z.object({
  /** By departure, up to the end of that date's night. */
  journeys: z.array(journeySchema),
  /** The latest of that day and night that still gets there. Null once it has left. */
  last: journeySchema.nullable(),
  /** The same once it has left. */
  missedLast: journeySchema.nullable(),
  /** The first after that night, up to a week on. */
  firstNextDay: journeySchema.nullable(),
  /** Why there is none of these. */
  problem: journeyProblemSchema.nullable(),
  /** On that day, of the timetables at whichever end is worse off. */
  coverage: coverageSchema,
  timetables: z.array(timetableNoteSchema),
});
export type JourneyOptions = z.infer<typeof journeyOptionsSchema>;

const walkerSchema = planRequestSchema.pick({ gradeLimit: true, flatSpeedKmh: true, climbRateMh: true });
export type Walker = z.infer<typeof walkerSchema>;

const journeyRequestSchema = walkerSchema
  .extend({
    from: pointSchema,
    to: pointSchema,
    departAt: instantSchema.optional(),
    arriveBy: instantSchema.optional(),
    limit: z.number().int().min(0).max(JOURNEYS_PER_PAGE.max).optional(),
    /** These two only label the journeys. */
    direction: directionSchema.optional(),
    routeId: z.guid().optional(),
  })
  .refine(({ departAt, arriveBy }) => !departAt !== !arriveBy, "Give either departAt or arriveBy");
export type JourneyRequest = z.infer<typeof journeyRequestSchema>;

export const searchJourneys = defineEndpoint({
  method: "POST",
  path: "/journeys/search",
  summary: "Journeys by public transport between two points, with tonight's last and the next day's first",
  access: "optional",
  input: journeyRequestSchema,
  answer: journeyOptionsSchema,
});

const tripRequestSchema = walkerSchema.extend({
  ...departureSchema.pick({ stopId: true, time: true, line: true, headsign: true }).shape,
  /** Adds the walk to the stop, if that is near. */
  from: pointSchema.optional(),
  /** Ends the ride where it passes near, and adds the walk from there. */
  to: pointSchema.optional(),
});
export type TripRequest = z.infer<typeof tripRequestSchema>;

export const followDeparture = defineEndpoint({
  method: "POST",
  path: "/journeys/trip",
  summary: "The whole trip of one departure",
  access: "optional",
  input: tripRequestSchema,
  answer: journeySchema,
});
