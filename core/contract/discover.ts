import { z } from "zod";
import { listOf, noAnswer, pointQuerySchema, pointSchema, queryNumber, textSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { daySchema, sunEventSchema } from "./panorama";
import { MAX_PHOTO_BYTES } from "./photos";
import { listPlaces, MAX_RADIUS_M, placeSummarySchema } from "./places";
import { planRequestSchema } from "./planning";

export const MAX_SPOT_NAME_LENGTH = 80;
export const MAX_SPOT_DESCRIPTION_LENGTH = 500;

const circleSchema = pointQuerySchema.extend({ radiusM: queryNumber(z.number().positive().max(MAX_RADIUS_M)) });
export type Circle = z.infer<typeof circleSchema>;

/** False when the area holds more than one answer can. */
const isComplete = z.boolean();

export const raceSportSchema = z.enum(["trail", "road", "bike", "ski", "triathlon"]);
export type RaceSport = z.infer<typeof raceSportSchema>;

export const raceSchema = pointSchema.extend({
  id: z.string(),
  name: z.string(),
  sport: raceSportSchema,
  date: z.iso.date(),
  locality: z.string().nullable(),
  distanceM: z.number().nullable(),
  ascentM: z.number().nullable(),
  /** Always http or https. */
  website: z.string().nullable(),
  isSample: z.boolean(),
});
export type Race = z.infer<typeof raceSchema>;

export const listRaces = defineEndpoint({
  method: "GET",
  path: "/races",
  summary: "The race calendar: upcoming races, soonest first, and then past ones, latest first",
  access: "public",
  input: z.object({ sport: raceSportSchema.optional(), cursor: listPlaces.input.shape.cursor }),
  answer: listOf(raceSchema),
});

export const listRaceMarkers = defineEndpoint({
  method: "GET",
  path: "/races/markers",
  summary: "Where the upcoming races are",
  access: "public",
  input: z.object({ sport: raceSportSchema.optional() }),
  answer: listOf(raceSchema.pick({ id: true, name: true, lat: true, lon: true, isSample: true })),
});

export const getRace = defineEndpoint({
  method: "GET",
  path: "/races/:id",
  summary: "One race",
  access: "public",
  input: z.object({ id: textSchema(64) }),
  answer: raceSchema,
});

// PostgreSQL gives a UUID back in lower case, and a spot is sealed under its id.
const spotIdSchema = z.uuid().toLowerCase();

export const photoSpotTextSchema = z.object({
  name: textSchema(MAX_SPOT_NAME_LENGTH).min(1),
  description: textSchema(MAX_SPOT_DESCRIPTION_LENGTH).default(""),
});

/** Says nothing of who added it, or when. */
export const photoSpotSchema = pointSchema.extend({
  id: z.uuid(),
  name: z.string(),
  description: z.string(),
  photoId: z.uuid(),
  isOwn: z.boolean(),
  /** After several reports only its owner sees it, until the operator has looked. */
  isHidden: z.boolean(),
});
export type PhotoSpot = z.infer<typeof photoSpotSchema>;

export const listPhotoSpots = defineEndpoint({
  method: "GET",
  path: "/photo-spots",
  summary: "Photo spots round a point, nearest first, without those that the caller has reported",
  access: "optional",
  input: circleSchema,
  answer: listOf(photoSpotSchema).extend({ isComplete }),
});

export const addPhotoSpot = defineEndpoint({
  method: "POST",
  path: "/photo-spots",
  summary: "Publish a photo at a point. Repeating the call with the same id adds nothing",
  access: "user",
  input: pointQuerySchema.extend({ id: spotIdSchema.optional(), ...photoSpotTextSchema.shape }),
  answer: photoSpotSchema,
  maxUploadBytes: MAX_PHOTO_BYTES,
});

export const deletePhotoSpot = defineEndpoint({
  method: "DELETE",
  path: "/photo-spots/:id",
  summary: "Take down one's own photo spot",
  access: "user",
  input: z.object({ id: spotIdSchema }),
  answer: noAnswer,
});

export const reportReasonSchema = z.enum(["offensive", "privacy", "copyright", "dangerous", "misplaced"]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportPhotoSpot = defineEndpoint({
  method: "POST",
  path: "/photo-spots/:id/reports",
  summary: "Report a photo spot to the operator",
  access: "user",
  input: z.object({ id: spotIdSchema, reason: reportReasonSchema }),
  answer: noAnswer,
});

/** At least one of its two times is given: the one that is near enough to the flat horizon's. */
export const sunnyPlaceSchema = z.object({
  place: placeSummarySchema,
  sunrise: sunEventSchema.nullable(),
  sunset: sunEventSchema.nullable(),
});
export type SunnyPlace = z.infer<typeof sunnyPlaceSchema>;

export const sunSpotSchema = sunnyPlaceSchema.extend({ durationMin: z.number(), distanceM: z.number() });
export type SunSpot = z.infer<typeof sunSpotSchema>;

export const findSunSpots = defineEndpoint({
  method: "POST",
  path: "/sun-spots/search",
  summary: "Places for sunrise or sunset within an hour's walk, quickest first",
  access: "optional",
  input: planRequestSchema
    .omit({ waypoints: true, profile: true, startAt: true })
    .extend({ from: pointSchema, day: daySchema.optional() }),
  answer: listOf(sunSpotSchema),
});

export const listSunnyPlaces = defineEndpoint({
  method: "GET",
  path: "/sun-spots/markers",
  summary: "Places for sunrise or sunset in a map view, however long the walk",
  access: "public",
  input: circleSchema.extend({ day: daySchema.optional() }),
  answer: listOf(sunnyPlaceSchema).extend({ isComplete }),
});
