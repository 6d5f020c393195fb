import { z } from "zod";
import {
  fileAnswer,
  instantSchema,
  listOf,
  noAnswer,
  point3Schema,
  queryNumber,
  textSchema,
  visibilitySchema,
} from "./common";
import { effortSchema, publicEffortSchema } from "./efforts";
import { defineEndpoint } from "./endpoint";
import { pageRequestSchema } from "./paging";
import { MAX_PHOTO_BYTES } from "./photos";
import { MAX_LINE_POINTS, MAX_QUERY_LENGTH, placeSummarySchema } from "./places";
import { profileSchema } from "./planning";
import { GPX_MEDIA_TYPE } from "./saved-routes";
import { conditionSchema } from "./weather";

export const MAX_ACTIVITY_NAME_LENGTH = 120;
export const MAX_ACTIVITIES = 50_000;
export const MAX_ACTIVITY_PHOTOS = 30;

const idSchema = z.guid("Expected a UUID").toLowerCase();
const byId = z.object({ id: idSchema });

const activityNameSchema = textSchema(MAX_ACTIVITY_NAME_LENGTH).min(1, "An activity needs a name");

/** The planner's profiles, and what can be recorded but not planned. */
export const sportSchema = z.enum([...profileSchema.options, "skitour", "ski", "xc", "snowshoe", "swim", "other"]);
export type Sport = z.infer<typeof sportSchema>;

export const activitySourceSchema = z.enum(["import-service", "health", "recorded"]);
export type ActivitySource = z.infer<typeof activitySourceSchema>;

export const trackPointSchema = point3Schema.extend({
  t: instantSchema,
  hr: z.number().nullable(),
  /** The first point after a pause or a hidden part: nothing is drawn or counted from the point before. */
  resumes: z.boolean().optional(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const trackFiguresSchema = z.object({
  startedAt: instantSchema,
  distanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  movingSeconds: z.number().int(),
  elapsedSeconds: z.number().int(),
  highestM: z.number().nullable(),
  avgHr: z.number().int().nullable(),
  maxHr: z.number().int().nullable(),
});
export type TrackFigures = z.infer<typeof trackFiguresSchema>;

export const passedSummitSchema = placeSummarySchema
  .pick({ id: true, name: true, lat: true, lon: true, ele: true })
  .extend({ reachedAt: instantSchema });
export type PassedSummit = z.infer<typeof passedSummitSchema>;

const sharedFactsSchema = trackFiguresSchema.extend({
  id: idSchema,
  name: z.string(),
  /** Neither the user nor the map has a name for it, so `name` is its sport in English. */
  isUnnamed: z.boolean(),
  isSample: z.boolean(),
  sport: sportSchema,
  visibility: visibilitySchema,
  summitIds: z.array(z.string()),
  summits: z.array(passedSummitSchema),
  /** A place on the way, never at one of the ends. */
  locality: z.string().nullable(),
  /** The place's, such as Europe/Zurich. Others do not get it when they see nothing of the track. */
  timeZone: z.string().optional(),
  /** The last forecast for its high point at that hour. */
  weather: z
    .object({ tempC: z.number(), condition: conditionSchema, isDaylight: z.boolean(), isSample: z.boolean() })
    .nullable(),
  photoIds: z.array(z.string()),
  photoUrls: z.array(z.string()),
});

export const activitySummarySchema = sharedFactsSchema.extend({
  ownerId: idSchema,
  source: activitySourceSchema,
  /** The provider and its id, such as strava:123. */
  externalId: z.string(),
  /** The watch or app that recorded it, where the file says. */
  device: z.string().nullable(),
  /** The track thinned for a thumbnail. */
  outline: z.array(point3Schema),
  /** Set on a second recording of an outing, which the list leaves out. */
  twinOfId: idSchema.nullable(),
});
export type ActivitySummary = z.infer<typeof activitySummarySchema>;

export const activitySchema = activitySummarySchema.extend({
  track: z.array(trackPointSchema),
  efforts: z.array(effortSchema),
  /** Other recordings of the same outing. */
  twins: z.array(activitySummarySchema),
});
export type Activity = z.infer<typeof activitySchema>;

/** What others see. Every figure comes from the part of the track that is shown, which may be empty. */
export const publicActivitySchema = sharedFactsSchema.extend({
  track: z.array(trackPointSchema),
  efforts: z.array(publicEffortSchema),
});
export type PublicActivity = z.infer<typeof publicActivitySchema>;

export const activityFilterSchema = z.object({
  q: textSchema(MAX_QUERY_LENGTH).optional().describe("Words of the name, a summit or the place"),
  sport: sportSchema.optional(),
  year: queryNumber(z.number().int()).optional(),
});
export type ActivityFilter = z.infer<typeof activityFilterSchema>;

export const listActivities = defineEndpoint({
  method: "GET",
  path: "/activities",
  summary: "The user's activities, latest start first",
  access: "user",
  input: pageRequestSchema.extend(activityFilterSchema.shape),
  answer: listOf(activitySummarySchema),
});

export const totalsSchema = z.object({
  count: z.number().int(),
  distanceM: z.number(),
  ascentM: z.number(),
  movingSeconds: z.number(),
  summitCount: z.number().int(),
});
export type Totals = z.infer<typeof totalsSchema>;

export const yearTotalsSchema = totalsSchema.extend({ year: z.number().int(), months: z.array(totalsSchema) });
export type YearTotals = z.infer<typeof yearTotalsSchema>;

export const getActivityTotals = defineEndpoint({
  method: "GET",
  path: "/activities/totals",
  summary: "Totals by year and month, latest year first, and every sport that the user has done",
  access: "user",
  input: activityFilterSchema.omit({ year: true }),
  answer: z.object({ years: z.array(yearTotalsSchema), sports: z.array(sportSchema) }),
});

export const getActivity = defineEndpoint({
  method: "GET",
  path: "/activities/:id",
  summary: "One of the user's activities, or what others see of a public one",
  access: "optional",
  input: byId,
  answer: z.union([activitySchema, publicActivitySchema]),
});

export const getActivityGpx = defineEndpoint({
  ...getActivity,
  path: "/activities/:id/gpx",
  summary: "The same as a GPX 1.1 file",
  answer: fileAnswer,
  produces: GPX_MEDIA_TYPE,
});

export const activityLabelsSchema = z.object({
  name: activityNameSchema,
  sport: sportSchema,
  visibility: visibilitySchema,
});
export type ActivityLabels = z.infer<typeof activityLabelsSchema>;

export const changeActivity = defineEndpoint({
  method: "PATCH",
  path: "/activities/:id",
  summary: "Change an activity's name, sport or visibility",
  access: "user",
  input: activityLabelsSchema.partial().extend(byId.shape),
  answer: activitySchema,
});

export const deleteActivity = defineEndpoint({
  method: "DELETE",
  path: "/activities/:id",
  summary: "Delete an activity with its photos, efforts and other recordings",
  access: "user",
  input: byId,
  answer: noAnswer,
});

export const separateActivity = defineEndpoint({
  method: "POST",
  path: "/activities/:id/separate",
  summary: "Make a second recording of an outing an activity of its own",
  access: "user",
  input: byId,
  answer: activitySummarySchema,
});

export const recordedPointSchema = trackPointSchema.extend({ ele: z.number().nullish(), hr: z.number().nullish() });
export type RecordedPoint = z.infer<typeof recordedPointSchema>;

export const saveRecording = defineEndpoint({
  method: "PUT",
  path: "/activities",
  summary: "Store a recording from a phone or watch. Repeating the call changes nothing",
  access: "user",
  input: z.object({
    id: idSchema,
    sport: sportSchema,
    name: activityNameSchema.optional(),
    device: textSchema(MAX_ACTIVITY_NAME_LENGTH).optional(),
    track: z.array(recordedPointSchema).max(MAX_LINE_POINTS),
  }),
  /** A watch gets 204, since it may read no activity and its recording can be merged with one. */
  answer: activitySummarySchema.optional(),
});

export const addActivityPhoto = defineEndpoint({
  method: "POST",
  path: "/activities/:id/photos",
  summary: "Add a photo to an activity",
  access: "user",
  input: byId,
  answer: z.object({ photoId: z.string() }),
  maxUploadBytes: MAX_PHOTO_BYTES,
});

export const deleteActivityPhoto = defineEndpoint({
  method: "DELETE",
  path: "/activities/:id/photos/:photoId",
  summary: "Delete a photo of an activity",
  access: "user",
  input: byId.extend({ photoId: idSchema }),
  answer: noAnswer,
});
