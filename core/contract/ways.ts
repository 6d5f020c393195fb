import { z } from "zod";
import { pointSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { MAX_LINE_POINTS } from "./places";
import { MAX_WAYPOINTS, profileSchema, routePlanSchema } from "./planning";

const drawnLineSchema = z.object({
  profile: profileSchema,
  geometry: z.array(pointSchema).min(2).max(MAX_LINE_POINTS),
  /** A new stretch starts at each. */
  waypointIdx: routePlanSchema.shape.waypointIdx.max(MAX_WAYPOINTS),
});
export type DrawnLine = z.infer<typeof drawnLineSchema>;

export const findWays = defineEndpoint({
  method: "POST",
  path: "/routes/ways",
  summary: "Grade, surface and warnings of the mapped ways that a line from a file follows",
  access: "public",
  input: drawnLineSchema,
  answer: routePlanSchema.pick({ stretches: true }),
});
