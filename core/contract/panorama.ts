import { z } from "zod";
import { instantSchema, listOf, pointQuerySchema } from "./common";
import { defineEndpoint } from "./endpoint";

/** A calendar day in the Alps. Left out, it is today. */
export const daySchema = z.iso.date().regex(/^2/, "Expected a day such as 2027-07-31");

/** Azimuths are degrees clockwise from north, and altitudes degrees above eye level. */
export const skylinePointSchema = z.object({
  azimuthDeg: z.number(),
  altitudeDeg: z.number(),
  distanceM: z.number(),
  /** Given where terrain that is not loaded could rise above the skyline: up to this altitude, it may not be sky. */
  unknownToDeg: z.number().optional(),
});
export type SkylinePoint = z.infer<typeof skylinePointSchema>;

/** A line across the view, with an altitude for each of the skyline's azimuths from the one at `firstIndex`. */
export const outlineSchema = z.object({
  distanceM: z.number(),
  firstIndex: z.number(),
  altitudesDeg: z.array(z.number()),
});
export type Outline = z.infer<typeof outlineSchema>;

export const peakSchema = z.object({
  id: z.string(),
  name: z.string(),
  ele: z.number(),
  distanceM: z.number(),
  azimuthDeg: z.number(),
  altitudeDeg: z.number(),
});
export type Peak = z.infer<typeof peakSchema>;

export const panoramaSchema = z.object({
  eyeEleM: z.number(),
  /** Evenly spaced, all round from north. */
  skyline: z.array(skylinePointSchema),
  /** The top of all ground within a distance, where it shows above nearer ground. Furthest first. */
  layers: z.array(outlineSchema),
  /** Crests that hide something behind them. */
  ridges: z.array(outlineSchema),
  /** The named summits that can be seen, the most striking first. */
  peaks: z.array(peakSchema),
});
export type Panorama = z.infer<typeof panoramaSchema>;

export const getPanorama = defineEndpoint({
  method: "GET",
  path: "/panorama",
  summary: "The skyline all round a point, out to 100 km, and the summits that can be seen",
  access: "public",
  input: pointQuerySchema,
  answer: panoramaSchema,
});

export const sunEventSchema = z.object({
  at: instantSchema,
  azimuthDeg: z.number(),
  /** False where terrain that is not loaded could hide the sun at that time. */
  isCertain: z.boolean(),
});
export type SunEvent = z.infer<typeof sunEventSchema>;

export const sunSpellSchema = z.object({ from: sunEventSchema, to: sunEventSchema });
export type SunSpell = z.infer<typeof sunSpellSchema>;

export const getSunTimes = defineEndpoint({
  method: "GET",
  path: "/sun",
  summary: "When the sun stands above the real skyline of a point. None on a day when it never does",
  access: "public",
  input: pointQuerySchema.extend({ day: daySchema.optional() }),
  answer: listOf(sunSpellSchema),
});
