import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { findPlacesAlong, placeSummarySchema } from "./places";

export const turnSchema = z.enum(["straight", "slightLeft", "left", "sharpLeft", "slightRight", "right", "sharpRight"]);
export type Turn = z.infer<typeof turnSchema>;

export const forkSchema = z.enum(["left", "middle", "right"]);
export type Fork = z.infer<typeof forkSchema>;

/** A junction at which the way on is not obvious. */
export const choiceSchema = z.object({
  /** Where the route enters and leaves it, as indexes of the geometry. They differ where junctions lie steps apart. */
  fromIdx: z.number().int(),
  toIdx: z.number().int(),
  turn: turnSchema,
  /** Which to take of several ways that leave in about the same direction. */
  fork: forkSchema.nullable(),
  /** Degrees to the right of straight on. */
  angleDeg: z.number(),
  branchesDeg: z.array(z.number()).describe("The ways not taken, measured like angleDeg"),
});
export type Choice = z.infer<typeof choiceSchema>;

export const landmarkSchema = placeSummarySchema
  .pick({ type: true, name: true, untested: true })
  .extend({ atM: z.number().describe("The distance along the line; a place is listed each time it is passed") });
export type Landmark = z.infer<typeof landmarkSchema>;

export const routeGuideSchema = z.object({
  choices: z.array(choiceSchema),
  landmarks: z.array(landmarkSchema),
  /** False where the line leaves the mapped ways, as one from a file does: turns are then missing. */
  knowsAllJunctions: z.boolean(),
  groundM: z.array(z.number().nullable()).optional().describe("The unfiltered height of the terrain at each point"),
});
export type RouteGuide = z.infer<typeof routeGuideSchema>;

export const getRouteGuide = defineEndpoint({
  method: "POST",
  path: "/routes/guide",
  summary: "The junctions of a route with their other branches, and the places that it passes",
  access: "public",
  input: findPlacesAlong.input,
  answer: routeGuideSchema,
});
