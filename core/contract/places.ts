import { z } from "zod";
import {
  boundsQuerySchema,
  instantSchema,
  latSchema,
  listOf,
  lonSchema,
  pointSchema,
  queryNumber,
  textSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";
import { gradeSchema, MAX_WAYPOINTS, planRequestSchema, stretchSchema } from "./planning";

export const MAX_QUERY_LENGTH = 200;
const MAX_PLACES_PER_PAGE = 500;
export const MAX_RADIUS_M = 200_000;
export const MAX_MARKERS = 2_000;
export const MAX_LINE_POINTS = 100_000;
/** Today and two weeks. */
export const OPENING_DAYS_AHEAD = 15;

/** Packs hold a type as its position here, so a new one goes last. */
export const PLACE_TYPES = [
  "summit",
  "hut",
  "pass",
  "inn",
  "water",
  "sunspot",
  "photospot",
  "stop",
  "lift",
  "village",
  "viewpoint",
] as const;
export const placeTypeSchema = z.enum(PLACE_TYPES);
export type PlaceType = z.infer<typeof placeTypeSchema>;

export const placeIdSchema = textSchema(255).min(1);

/** Enough to name a place and to draw it. */
export const placeSummarySchema = pointSchema.extend({
  /** For a mapped place, its OpenStreetMap element: n123, w123 or r123. */
  id: placeIdSchema,
  type: placeTypeSchema,
  /** Empty for a hut, spring or viewpoint without a name. */
  name: z.string(),
  /** The mapped height, else the terrain's; null where neither is known. */
  ele: z.number().nullable(),
  /** Of the easiest mapped approach from a road. */
  grade: gradeSchema.nullable(),
  /** That approach has ungraded paths, so it is "at least" the grade. */
  gradeIsMinimum: z.boolean(),
  /** A spring that is not known to be drinkable. */
  untested: z.boolean(),
  /** A hut with no warden. */
  unstaffed: z.boolean(),
});
export type PlaceSummary = z.infer<typeof placeSummarySchema>;

export const unknownReasonSchema = z.enum([
  "noHours",
  "unreadable",
  "inSeason",
  "openingDay",
  "openEnd",
  "seeComment",
  "holiday",
  "pastSeason",
  "unstaffed",
  "outdated",
]);
export type UnknownReason = z.infer<typeof unknownReasonSchema>;

export const openingStatusSchema = z.object({
  state: z.enum(["open", "closed", "unknown"]),
  /** Given where the state is unknown. */
  reason: unknownReasonSchema.optional(),
  comment: z.string().optional(),
});
export type OpeningStatus = z.infer<typeof openingStatusSchema>;

export const openingIntervalSchema = openingStatusSchema.extend({ from: instantSchema, to: instantSchema });
export type OpeningInterval = z.infer<typeof openingIntervalSchema>;

/** Opening hours worked out ahead, so that the app can judge any arrival without the server. */
export const openingSchema = z.object({
  source: z.enum(["map", "hutList", "override", "liftReport", "timetable", "none"]),
  /** How old the source is, where that is known. */
  sourceAt: instantSchema.nullable(),
  /** In order and without gaps, from the start of the day: two weeks, and on to the end of a longer closure. */
  intervals: z.array(openingIntervalSchema),
});
export type Opening = z.infer<typeof openingSchema>;

export const statusOverrideSchema = z.enum(["open", "closed"]);
export type StatusOverride = z.infer<typeof statusOverrideSchema>;

export const placeSchema = placeSummarySchema.extend({
  description: z.string(),
  /** One built from facts is in English and metres; the app words its own. */
  descriptionSource: z.enum(["map", "facts"]),
  /** The nearest village, which tells places of one name apart. */
  locality: z.string().nullable(),
  beds: z.number().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** Always http or https. */
  website: z.string().nullable(),
  openingHours: z.string().nullable(),
  statusOverride: statusOverrideSchema.nullable(),
  isSample: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeDetailSchema = placeSchema.extend({
  /** Null for a kind of place that neither opens nor closes. */
  opening: openingSchema.nullable(),
});
export type PlaceDetail = z.infer<typeof placeDetailSchema>;

export const listPlaces = defineEndpoint({
  method: "GET",
  path: "/places",
  summary: "Find places by name, type or position, near ones first",
  access: "public",
  input: z
    .object({
      q: textSchema(MAX_QUERY_LENGTH).optional(),
      type: placeTypeSchema.optional(),
      lat: queryNumber(latSchema).optional(),
      lon: queryNumber(lonSchema).optional(),
      radiusM: queryNumber(z.number().positive().max(MAX_RADIUS_M)).optional(),
      limit: queryNumber(z.number().int().min(1).max(MAX_PLACES_PER_PAGE)).optional(),
      cursor: z
        .string()
        .regex(/^\d{1,7}$/, "Expected the nextCursor of an earlier answer")
        .optional(),
    })
    .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), "Give both lat and lon, or neither")
    .refine(({ lat, radiusM }) => radiusM === undefined || lat !== undefined, "radiusM needs lat and lon"),
  answer: listOf(placeSchema),
});

export const getPlace = defineEndpoint({
  method: "GET",
  path: "/places/:id",
  summary: "One place, with its opening intervals from today or from the day of `at`",
  access: "public",
  input: z.object({ id: placeIdSchema, at: instantSchema.optional() }),
  answer: placeDetailSchema,
});

export const listPlaceMarkers = defineEndpoint({
  method: "GET",
  path: "/places/markers",
  summary: `The places of one type in a map view, up to the ${MAX_MARKERS} nearest its centre`,
  access: "public",
  input: boundsQuerySchema.extend({ type: placeTypeSchema }),
  answer: listOf(placeSummarySchema).extend({ total: z.number() }),
});

export const verdictSchema = z.enum(["green", "amber", "red", "unknown"]);
export type Verdict = z.infer<typeof verdictSchema>;

/** Profile, limits, pace and start time, as for a route. */
const travelSchema = planRequestSchema.omit({ waypoints: true });
export type Travel = z.infer<typeof travelSchema>;

const accessSchema = z.object({ durationMin: z.number(), distanceM: z.number() });
export type Access = z.infer<typeof accessSchema>;

export const radarEntrySchema = z.object({
  place: placeDetailSchema,
  /** Null where no route within the limits leads there. */
  access: accessSchema.nullable(),
  verdict: verdictSchema,
});
export type RadarEntry = z.infer<typeof radarEntrySchema>;

export const scanRadar = defineEndpoint({
  method: "POST",
  path: "/places/radar",
  summary: "Huts and inns near a point, quickest first, with routed time and reach-in-time verdict",
  access: "optional",
  input: travelSchema.extend({ from: pointSchema }),
  answer: listOf(radarEntrySchema),
});

export const placeAlongSchema = z.object({
  place: placeDetailSchema,
  /** The distance along the line at each time that it passes the place. */
  passesM: z.array(z.number()),
  offLineM: z.number(),
});
export type PlaceAlong = z.infer<typeof placeAlongSchema>;

export const hutAlongSchema = placeAlongSchema.extend({
  /** One way, from the line. Null where no route within the limits leads there. */
  access: accessSchema.nullable(),
});
export type HutAlong = z.infer<typeof hutAlongSchema>;

export const dryStretchSchema = z.object({ fromM: z.number(), toM: z.number() });
export type DryStretch = z.infer<typeof dryStretchSchema>;

export const placesAlongSchema = z.object({
  /** Huts and inns, in the order in which they are first passed. */
  huts: z.array(hutAlongSchema),
  water: z.array(placeAlongSchema),
  /** Untested springs do not end it. */
  longestDry: dryStretchSchema,
});
export type PlacesAlong = z.infer<typeof placesAlongSchema>;

const lineTravelSchema = travelSchema
  .extend({
    geometry: z.array(pointSchema).min(1).max(MAX_LINE_POINTS),
    /** The parts that are ridden on a lift, from which nothing can be reached. */
    rides: z
      .array(stretchSchema.pick({ fromIdx: true, toIdx: true }))
      .max(MAX_WAYPOINTS)
      .optional(),
  })
  .refine(
    ({ geometry, rides = [] }) => rides.every(({ fromIdx, toIdx }) => fromIdx <= toIdx && toIdx < geometry.length),
    "rides: Does not fit the geometry",
  );
export type LineTravel = z.infer<typeof lineTravelSchema>;

export const findPlacesAlong = defineEndpoint({
  method: "POST",
  path: "/places/along",
  summary: "Huts, inns and water along a route, and its longest stretch without drinking water",
  access: "optional",
  input: lineTravelSchema,
  answer: placesAlongSchema,
});
