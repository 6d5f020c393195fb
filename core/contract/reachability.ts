import { z } from "zod";
import { instantSchema, listOf, pointQuerySchema, queryNumber } from "./common";
import { defineEndpoint } from "./endpoint";
import { placeSchema } from "./places";
import {
  bikeLevelSchema,
  climbRateSchema,
  flatSpeedSchema,
  gradeSchema,
  profileSchema,
  routePlanSchema,
  runFactorSchema,
} from "./planning";

export const REACH_HOURS = { min: 0.5, max: 12 } as const;
export const MAX_REACHABLE_SUMMITS = 500;

export const tripSnowSchema = z.enum(["no snow", "snow", "snow data outdated", "no snow data"]);
export type TripSnow = z.infer<typeof tripSnowSchema>;

/** The figures are those of the route there and back. */
export const reachableSummitSchema = routePlanSchema
  .pick({ durationMin: true, distanceM: true, ascentM: true, maxGrade: true, ungradedM: true })
  .extend({ place: placeSchema, returnAt: instantSchema, afterDusk: z.boolean(), snow: tripSnowSchema });
export type ReachableSummit = z.infer<typeof reachableSummitSchema>;

export const findReachable = defineEndpoint({
  method: "GET",
  path: "/reachability",
  summary: `The summits that can be climbed and returned from within the hours: the quickest ${MAX_REACHABLE_SUMMITS}`,
  access: "optional",
  input: pointQuerySchema.extend({
    hours: queryNumber(z.number().min(REACH_HOURS.min).max(REACH_HOURS.max)),
    profile: profileSchema.default("hike"),
    startAt: instantSchema.optional(),
    gradeLimit: gradeSchema.optional(),
    flatSpeedKmh: queryNumber(flatSpeedSchema).optional(),
    climbRateMh: queryNumber(climbRateSchema).optional(),
    runFactor: queryNumber(runFactorSchema).optional(),
    bikeLevel: bikeLevelSchema.optional(),
  }),
  answer: listOf(reachableSummitSchema),
});
