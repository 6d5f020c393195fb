import { z } from "zod";
import { instantSchema, listOf, pointSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { journeyProblemSchema, journeySchema } from "./journeys";
import { profileSchema } from "./planning";
import { findReachable, reachableSummitSchema } from "./reachability";
import { coverageSchema, timetableNoteSchema, transitTextSchema } from "./transit";

export const MAX_CAR_FREE_SUMMITS = 200;
/** From the chosen time until one gets off at the foot of the mountain. */
export const MAX_APPROACH_HOURS = 4;

const trailheadSchema = pointSchema.extend({ name: transitTextSchema });
export type Trailhead = z.infer<typeof trailheadSchema>;

/** The figures are those of the route from `start` over the summit to `end`. */
export const carFreeSummitSchema = reachableSummitSchema.omit({ returnAt: true }).extend({
  start: trailheadSchema,
  end: trailheadSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  /** Indexes of `journeys`, since many summits share one. */
  outIdx: z.number().int(),
  backIdx: z.number().int(),
  /** How much longer the walk may take before the last journey home is missed. */
  marginMin: z.number(),
});
export type CarFreeSummit = z.infer<typeof carFreeSummitSchema>;

const carFreeDaySchema = listOf(carFreeSummitSchema).extend({
  journeys: z.array(journeySchema),
  problem: journeyProblemSchema.extract(["noStopAtStart"]).nullable(),
  /** On that day, of the timetables at home. */
  coverage: coverageSchema,
  timetables: z.array(timetableNoteSchema),
});
export type CarFreeDay = z.infer<typeof carFreeDaySchema>;

export const findCarFree = defineEndpoint({
  method: "GET",
  path: "/reachability/car-free",
  summary: "The summits with a connection out and back, leaving home from `startAt` on and walking up to `hours`",
  access: "optional",
  input: findReachable.input.extend({ profile: profileSchema.extract(["hike", "run"]).default("hike") }),
  answer: carFreeDaySchema,
});
