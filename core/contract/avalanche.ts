import { z } from "zod";
import { boundsQuerySchema, instantSchema, listOf, textSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { regionSchema } from "./map";

export const DANGER_LEVELS = [1, 2, 3, 4, 5] as const;
export const dangerLevelSchema = z.literal(DANGER_LEVELS);
export type DangerLevel = z.infer<typeof dangerLevelSchema>;

export const ASPECTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
export type Aspect = (typeof ASPECTS)[number];

export const problemTypeSchema = z.enum([
  "new_snow",
  "wind_slab",
  "persistent_weak_layers",
  "wet_snow",
  "gliding_snow",
  "cornices",
  "no_distinct_avalanche_problem",
  "favourable_situation",
]);
export const dayPartSchema = z.enum(["all_day", "earlier", "later"]);

const heightLimitSchema = z.union([z.number(), z.literal("treeline")]).nullable();

/** Where and when in a region something holds. */
const scopeSchema = z.object({ above: heightLimitSchema, below: heightLimitSchema, dayPart: dayPartSchema });
export type DangerScope = z.infer<typeof scopeSchema>;

const problemSchema = scopeSchema.extend({
  type: problemTypeSchema,
  aspects: z.array(z.enum(ASPECTS)),
  text: z.string().nullable(),
});
export type AvalancheProblem = z.infer<typeof problemSchema>;

export const bulletinHeadSchema = z.object({
  regionId: z.string(),
  /** The highest at any height and time of day. Null where the publisher gives no rating. */
  level: dangerLevelSchema.nullable(),
  issuedAt: instantSchema,
  validFrom: instantSchema,
  validTo: instantSchema,
  publisher: z.string().nullable(),
  isSample: z.boolean(),
});
export type BulletinHead = z.infer<typeof bulletinHeadSchema>;

/** The texts are plain, and in the language of the imported file. */
export const bulletinDetailsSchema = z.object({
  ratings: z.array(scopeSchema.extend({ level: dangerLevelSchema })),
  problems: z.array(problemSchema),
  headline: z.string().nullable(),
  assessment: z.string().nullable(),
  snowpack: z.string().nullable(),
  outlook: z.string().nullable(),
  website: z.string().nullable(),
});
export type BulletinDetails = z.infer<typeof bulletinDetailsSchema>;

export const bulletinSchema = bulletinHeadSchema.extend(bulletinDetailsSchema.shape);
export type Bulletin = z.infer<typeof bulletinSchema>;

/** With the bulletins that have not expired, or else with its last. */
export const avalancheRegionSchema = z.object({ id: z.string(), name: z.string(), bulletins: z.array(bulletinSchema) });
export type AvalancheRegion = z.infer<typeof avalancheRegionSchema>;

export const outlinedRegionSchema = avalancheRegionSchema.extend({
  outline: regionSchema.shape.outline,
  bulletins: z.array(bulletinHeadSchema),
});
export type OutlinedRegion = z.infer<typeof outlinedRegionSchema>;

export const listAvalancheRegions = defineEndpoint({
  method: "GET",
  path: "/avalanche/regions",
  summary: "The avalanche regions in a map view, with their danger levels",
  access: "public",
  input: boundsQuerySchema,
  answer: listOf(outlinedRegionSchema),
});

export const getAvalancheRegion = defineEndpoint({
  method: "GET",
  path: "/avalanche/regions/:id",
  summary: "One avalanche region's bulletins",
  access: "public",
  input: z.object({ id: textSchema(64) }),
  answer: avalancheRegionSchema,
});
