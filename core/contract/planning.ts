import { z } from "zod";
import { DEFAULT_GRADE_LIMIT, GRADES } from "../routing/grade";
import { instantSchema, point3Schema, pointSchema, textSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const MAX_WAYPOINTS = 100;
export const MAX_BREAKS_MIN = 720;
export const FLAT_SPEED_KMH = { min: 1, max: 12, default: 4.5 } as const;
export const CLIMB_RATE_MH = { min: 150, max: 1500, default: 350 } as const;

export const profileSchema = z.enum(["hike", "run", "road", "gravel", "mtb", "ebike"]);
export type Profile = z.infer<typeof profileSchema>;

export const bikeLevelSchema = z.enum(["amateur", "hobby", "pro"]);
export type BikeLevel = z.infer<typeof bikeLevelSchema>;

export const gradeSchema = z.enum(GRADES);
export const flatSpeedSchema = z.number().min(FLAT_SPEED_KMH.min).max(FLAT_SPEED_KMH.max);
export const climbRateSchema = z.number().min(CLIMB_RATE_MH.min).max(CLIMB_RATE_MH.max);

export const surfaceSchema = z.enum(["paved", "gravel", "ground", "rock", "ice", "unknown"]);
export type Surface = z.infer<typeof surfaceSchema>;

export const wayTypeSchema = z.enum(["road", "street", "cycleway", "track", "footway", "path", "steps", "ferrata"]);
export type WayType = z.infer<typeof wayTypeSchema>;

const waypointsSchema = z
  .array(pointSchema)
  .min(2, "A route needs at least 2 waypoints")
  .max(MAX_WAYPOINTS, `A route takes at most ${MAX_WAYPOINTS} waypoints`);

/** What the user chose besides profile and waypoints. It travels with the plan, so a saved route edits as it was made. */
export const routeOptionsSchema = z.object({
  gradeLimit: gradeSchema.default(DEFAULT_GRADE_LIMIT),
  allowFerrata: z.boolean().default(false),
  allowGlacier: z.boolean().default(false),
  /** Absent means now. */
  startAt: instantSchema.optional(),
  breaksMin: z.number().int().min(0).max(MAX_BREAKS_MIN).default(0),
  bikeLevel: bikeLevelSchema.optional(),
});
export type RouteOptions = z.infer<typeof routeOptionsSchema>;

export const planRequestSchema = routeOptionsSchema.extend({
  profile: profileSchema,
  waypoints: waypointsSchema,
  flatSpeedKmh: flatSpeedSchema.optional(),
  climbRateMh: climbRateSchema.optional(),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

const indexSchema = z.number().int().min(0);

/** A part of the route between two indexes of its geometry. */
const spanSchema = z.object({ fromIdx: indexSchema, toIdx: indexSchema, lengthM: z.number().min(0) });

export const stretchSchema = spanSchema.extend({
  grade: gradeSchema.nullable(),
  surface: surfaceSchema,
  wayType: wayTypeSchema,
  /** Part of a signed route of the profile's kind. */
  marked: z.boolean(),
  /** The way's or signed route's name or number. */
  name: textSchema(255).nullable(),
});
export type Stretch = z.infer<typeof stretchSchema>;

export const routeWarningSchema = spanSchema.extend({
  kind: z.enum(["ferrata", "glacier", "steepUngraded", "poorVisibility", "pushing"]),
});
export type RouteWarning = z.infer<typeof routeWarningSchema>;

/** A waypoint that lies over 50 m from where it was asked for, with the place that was asked for if there is one. */
export const waypointGapSchema = z.object({
  waypointIdx: indexSchema,
  gapM: z.number().min(0),
  placeName: textSchema(255).nullable(),
});
export type WaypointGap = z.infer<typeof waypointGapSchema>;

export const routePlanSchema = z.object({
  profile: profileSchema,
  options: routeOptionsSchema,
  /** Snapped to the ways. */
  waypoints: waypointsSchema,
  /** Each waypoint's index in the geometry. */
  waypointIdx: z.array(indexSchema),
  geometry: z.array(point3Schema),
  distanceM: z.number().min(0),
  ascentM: z.number().min(0),
  descentM: z.number().min(0),
  /** Without breaks. */
  durationMin: z.number().min(0),
  /** The hardest known grade: with any `ungradedM`, the route is "at least" this. */
  maxGrade: gradeSchema.nullable(),
  ungradedM: z.number().min(0),
  liftLegIds: z.array(textSchema(64)),
  stretches: z.array(stretchSchema),
  warnings: z.array(routeWarningSchema),
  gaps: z.array(waypointGapSchema),
});
export type RoutePlan = z.infer<typeof routePlanSchema>;

export const NO_ROUTE_MESSAGE = "No route possible with this profile.";

export const planRoute = defineEndpoint({
  method: "POST",
  path: "/routes/route",
  summary: "Route along trails through the waypoints",
  access: "optional",
  input: planRequestSchema,
  answer: routePlanSchema,
});
