import { z } from "zod";
import { DEFAULT_GRADE_LIMIT, GRADES } from "../routing/grade";
import { instantSchema, point3Schema, pointSchema, textSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const MAX_WAYPOINTS = 100;
/** Summed as the crow flies from waypoint to waypoint. */
export const MAX_ROUTE_KM = 2000;
export const MAX_BREAKS_MIN = 720;
export const MAX_RIDE_MIN = 120;
export const FLAT_SPEED_KMH = { min: 1, max: 12, default: 4.5 } as const;
export const CLIMB_RATE_MH = { min: 150, max: 1500, default: 350 } as const;
export const RUN_FACTOR = { min: 0.2, max: 1, default: 0.6 } as const;

export const profileSchema = z.enum(["hike", "run", "road", "gravel", "mtb", "ebike"]);
export type Profile = z.infer<typeof profileSchema>;

export const bikeLevelSchema = z.enum(["amateur", "hobby", "pro"]);
export type BikeLevel = z.infer<typeof bikeLevelSchema>;

export const gradeSchema = z.enum(GRADES);
export const flatSpeedSchema = z.number().min(FLAT_SPEED_KMH.min).max(FLAT_SPEED_KMH.max);
export const climbRateSchema = z.number().min(CLIMB_RATE_MH.min).max(CLIMB_RATE_MH.max);
export const runFactorSchema = z.number().min(RUN_FACTOR.min).max(RUN_FACTOR.max);

export const paceSchema = z.object({
  flatSpeedKmh: flatSpeedSchema,
  climbRateMh: climbRateSchema,
  /** Running time as a share of walking time. */
  runFactor: runFactorSchema,
  bikeLevel: bikeLevelSchema,
});
export type Pace = z.infer<typeof paceSchema>;

export const surfaceSchema = z.enum(["paved", "gravel", "ground", "rock", "ice", "unknown"]);
export type Surface = z.infer<typeof surfaceSchema>;

/** `unknown` is for a line from a file, where it follows no mapped way. */
export const wayTypeSchema = z.enum([
  "road",
  "street",
  "cycleway",
  "track",
  "footway",
  "path",
  "steps",
  "ferrata",
  "lift",
  "unknown",
]);
export type WayType = z.infer<typeof wayTypeSchema>;

export const liftIdSchema = textSchema(64);
export const liftKindSchema = z.enum(["cableCar", "gondola", "chair"]);
export type LiftKind = z.infer<typeof liftKindSchema>;
export const stationSchema = z.enum(["bottom", "top"]);
export type Station = z.infer<typeof stationSchema>;

/** Nights and lifts are marks on waypoints, so they stay in place whatever else is added, removed or reversed. */
export const routeWaypointSchema = pointSchema.extend({
  /** A day ends here, at this hut. `isAdded` tells a waypoint that is there only for the night. */
  night: z.object({ placeId: textSchema(255), name: textSchema(255), isAdded: z.boolean().optional() }).optional(),
  /** The leg between the two stations of one lift is ridden. */
  lift: z.object({ id: liftIdSchema, station: stationSchema }).optional(),
});
export type RouteWaypoint = z.infer<typeof routeWaypointSchema>;

const waypointsSchema = z
  .array(routeWaypointSchema)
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
  // What a request leaves open of limit and pace comes from the user's settings, or else from the defaults.
  gradeLimit: gradeSchema.optional(),
  flatSpeedKmh: flatSpeedSchema.optional(),
  climbRateMh: climbRateSchema.optional(),
  runFactor: runFactorSchema.optional(),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

const indexSchema = z.number().int().min(0);

/** A part of the route between two indexes of its geometry. */
const spanSchema = z.object({ fromIdx: indexSchema, toIdx: indexSchema, lengthM: z.number().min(0) });

/** `restricted` is a closure that the date alone does not settle, such as one by night or in snow. */
export const warningKindSchema = z.enum([
  "ferrata",
  "glacier",
  "steepUngraded",
  "poorVisibility",
  "pushing",
  "restricted",
]);
export type WarningKind = z.infer<typeof warningKindSchema>;

export const rideSchema = z.object({
  liftId: liftIdSchema,
  kind: liftKindSchema,
  from: stationSchema,
  durationMin: z.number().min(0).max(MAX_RIDE_MIN),
});
export type Ride = z.infer<typeof rideSchema>;

/** Stretches follow one another without a gap, and each waypoint starts a new one. */
export const stretchSchema = spanSchema.extend({
  grade: gradeSchema.nullable(),
  surface: surfaceSchema,
  wayType: wayTypeSchema,
  /** Part of a signed route of the profile's kind. */
  marked: z.boolean(),
  /** The way's or signed route's name or number. */
  name: textSchema(255).nullable(),
  warnings: z.array(warningKindSchema),
  /** The line came from a file and was found to follow this way, whoever may use it. */
  matched: z.boolean().optional(),
  /** Set on a lift. Its `lengthM` is 0, so that no sum of lengths counts it. */
  ride: rideSchema.optional(),
});
export type Stretch = z.infer<typeof stretchSchema>;

/** One day of a tour, from 0. It is saved within its route. */
export const stageSchema = z.object({
  id: textSchema(64),
  /** Null in a draft, and behind a share link. */
  routeId: z.guid().nullable(),
  dayIndex: indexSchema,
  fromIdx: indexSchema,
  toIdx: indexSchema,
  /** Null on the last day, which ends where the tour does. */
  hutPlaceId: textSchema(255).nullable(),
  hutName: textSchema(255).nullable(),
  distanceM: z.number().min(0),
  ascentM: z.number().min(0),
  descentM: z.number().min(0),
});
export type Stage = z.infer<typeof stageSchema>;

export const routeWarningSchema = spanSchema.extend({ kind: warningKindSchema });
export type RouteWarning = z.infer<typeof routeWarningSchema>;

/** A waypoint that lies over 50 m from where it was asked for, with the place that was asked for if there is one. */
const waypointGapSchema = z.object({
  waypointIdx: indexSchema,
  gapM: z.number().min(0),
  placeName: textSchema(255).nullable(),
});

/** What one tap changes in the request. It holds only the fields that differ. */
export const routeFixSchema = z.object({
  gradeLimit: gradeSchema.optional(),
  allowFerrata: z.literal(true).optional(),
  allowGlacier: z.literal(true).optional(),
  profile: profileSchema.optional(),
});
export type RouteFix = z.infer<typeof routeFixSchema>;

/** The user's limits make the leg that starts at waypoint `legIdx` over 1.5 times as long as it is with the fix. */
export const shortcutSchema = z.object({ legIdx: indexSchema, savedM: z.number().min(0), fix: routeFixSchema });
export type Shortcut = z.infer<typeof shortcutSchema>;

export const routePlanSchema = z.object({
  profile: profileSchema,
  options: routeOptionsSchema,
  /** What `durationMin` was worked out with. */
  pace: paceSchema,
  /** Snapped to the ways. */
  waypoints: waypointsSchema,
  /** Each waypoint's index in the geometry. */
  waypointIdx: z.array(indexSchema),
  geometry: z.array(point3Schema),
  distanceM: z.number().min(0),
  ascentM: z.number().min(0),
  descentM: z.number().min(0),
  /** Without breaks. Like distance, ascent, descent and grade, it leaves out lift rides. */
  durationMin: z.number().min(0),
  /** The hardest known grade: with any `ungradedM`, the route is "at least" this. */
  maxGrade: gradeSchema.nullable(),
  ungradedM: z.number().min(0),
  /** The lift of each ride, in order. */
  liftLegIds: z.array(liftIdSchema),
  /** Empty for a tour of one day. */
  stages: z.array(stageSchema),
  stretches: z.array(stretchSchema),
  warnings: z.array(routeWarningSchema),
  gaps: z.array(waypointGapSchema),
  shortcuts: z.array(shortcutSchema),
});
export type RoutePlan = z.infer<typeof routePlanSchema>;

export const NO_ROUTE_CODE = "no_route";
export const NO_ROUTE_MESSAGE = "No route possible with this profile.";

export const noRouteCauseSchema = z.enum([
  /** A grade, ferrata or glacier beyond the user's limits: `fix` says which. */
  "limit",
  "unpaved",
  "unrideable",
  "bikeBan",
  "footBan",
  "private",
  /** Closed on the tour's date. */
  "closed",
  "oneway",
  "disconnected",
  /** No usable way within 500 m. */
  "noWay",
  "outsideRegion",
  "noTerrain",
  "tooLong",
  /** No lift with that id runs between the two waypoints. */
  "noLift",
  "liftOneway",
  "liftBikeBan",
]);
export type NoRouteCause = z.infer<typeof noRouteCauseSchema>;

/** The `details` of the 422 refusal. */
export const noRouteSchema = z.object({
  /** The facts below as an English sentence. */
  reason: z.string(),
  cause: noRouteCauseSchema,
  /** Set when the fault lies at one waypoint. */
  waypointIdx: indexSchema.nullable(),
  /** Set when it lies between this waypoint and the next. */
  legIdx: indexSchema.nullable(),
  /** Offered only when the request is known to route with it. */
  fix: routeFixSchema.nullable(),
});
export type NoRoute = z.infer<typeof noRouteSchema>;

export const planRoute = defineEndpoint({
  method: "POST",
  path: "/routes/route",
  summary: "Route along trails through the waypoints",
  access: "optional",
  input: planRequestSchema,
  answer: routePlanSchema,
});
