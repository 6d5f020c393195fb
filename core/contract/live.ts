import { z } from "zod";
import { instantSchema, noAnswer, noInput, pointSchema, queryNumber, textSchema } from "./common";
import { segmentSchema } from "./efforts";
import { defineEndpoint } from "./endpoint";

export const LIVE_HOURS = 24;
export const MAX_LIVE_POINTS = 5000;

const secretSchema = z.string().min(1).max(100);
const nameSchema = textSchema(500).nullable();

/** All that a viewer learns of a tour, besides its route. */
export const liveStatusSchema = z.object({
  /** `locating` is before the first fix. Near the start it is `hidden` or `arrived`, with nothing but `fixAt`. */
  state: z.enum(["locating", "hidden", "moving", "offRoute", "paused", "arrived"]),
  fixAt: instantSchema.nullable(),
  position: pointSchema.extend({ accuracyM: z.number().min(0) }).nullable(),
  /** To the last point of the route that is shown, at today's pace and without breaks. */
  remaining: z.object({ distanceM: z.number().min(0), arriveAt: instantSchema }).nullable(),
  segment: segmentSchema
    .extend({ wayName: nameSchema, fromName: nameSchema, toName: nameSchema, nearName: nameSchema.optional() })
    .nullable(),
  climbEfficiency: z.number().nullable(),
});
export type LiveStatus = z.infer<typeof liveStatusSchema>;

/** A point that `resumes` follows a hidden part. */
export const liveRouteSchema = z.array(pointSchema.extend({ resumes: z.boolean().optional() })).max(MAX_LIVE_POINTS);
export type LiveRoute = z.infer<typeof liveRouteSchema>;

export const startLiveShare = defineEndpoint({
  method: "POST",
  path: "/live",
  summary: "Opens a live link. Viewers get its `token`; its `key` stays on the device that reports",
  access: "user",
  input: noInput,
  answer: z.object({ token: z.string(), key: z.string(), expiresAt: instantSchema }),
});

export const reportLive = defineEndpoint({
  method: "PUT",
  path: "/live",
  summary: "Replaces what a live link shows. A route that is left out stays",
  access: "public",
  input: z.object({ key: secretSchema, status: liveStatusSchema, route: liveRouteSchema.optional() }),
  answer: noAnswer,
});

export const stopLiveShare = defineEndpoint({
  method: "POST",
  path: "/live/stop",
  summary: "Ends a live link and deletes what it showed. Safe to repeat",
  access: "public",
  input: z.object({ key: secretSchema }),
  answer: noAnswer,
});

export const getLive = defineEndpoint({
  method: "GET",
  path: "/live/:token",
  summary: "Where a shared tour stands. `routeRevision` changes with its route, and `at` is the server's time",
  access: "public",
  input: z.object({ token: secretSchema }),
  answer: liveStatusSchema.extend({ routeRevision: z.number().int(), at: instantSchema }),
});

export type Live = z.infer<typeof getLive.answer>;

export const getLiveRoute = defineEndpoint({
  method: "GET",
  path: "/live/:token/route",
  summary: "The route of a shared tour. `revision` only tells a client's copies apart",
  access: "public",
  input: z.object({ token: secretSchema, revision: queryNumber(z.number().int()).optional() }),
  answer: z.object({ route: liveRouteSchema }),
});
