import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { placeDetailSchema } from "./places";
import { planRequestSchema } from "./planning";

/** Opening hours are worked out two weeks ahead, so every night of the longest tour can be checked. */
export const TOUR_DAYS = { min: 2, max: 14 } as const;
export const HOURS_PER_DAY = { min: 2, max: 12 } as const;

const tourHutSchema = z.object({
  place: placeDetailSchema,
  /** The waypoints between which it is visited. They are the same where that waypoint is the hut. */
  afterWaypoint: z.number(),
  beforeWaypoint: z.number(),
  /** How long after its start the tour comes nearest, without nights. */
  atMin: z.number(),
  offLineM: z.number(),
  /** One way, from the line. Null where no way within the limits leads there. */
  detourMin: z.number().nullable(),
});
export type TourHut = z.infer<typeof tourHutSchema>;

export const tourHutsSchema = z.object({
  /** Of the tour without detours. */
  durationMin: z.number(),
  /** In the tour's order. One that is passed twice is listed twice. */
  huts: z.array(tourHutSchema),
  /**
   * The routed time of a day from one stop to a later one, or null where that makes no day.
   * The stops are the start, the huts and the end.
   */
  dayMin: z.array(z.array(z.number().nullable())),
});
export type TourHuts = z.infer<typeof tourHutsSchema>;

export const findTourHuts = defineEndpoint({
  method: "POST",
  path: "/routes/huts",
  summary: "The huts at which a tour could spend its nights, and the time of every day between them",
  access: "optional",
  input: planRequestSchema,
  answer: tourHutsSchema,
});
