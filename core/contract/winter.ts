import { z } from "zod";
import { boundsQuerySchema, instantSchema, listOf, pointSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const MAX_WINTER_FEATURES = 2000;

export const winterKindSchema = z.enum(["piste", "lift", "xc", "toboggan", "snowshoe"]);
export type WinterKind = z.infer<typeof winterKindSchema>;

export const difficultySchema = z.enum(["easy", "intermediate", "advanced", "freeride"]);
export type Difficulty = z.infer<typeof difficultySchema>;

export const winterFactsSchema = z.object({
  kind: winterKindSchema,
  name: z.string().nullable(),
  /** Its number on the signs. */
  ref: z.string().nullable(),
  difficulty: difficultySchema.nullable(),
  liftType: z.enum(["cabin", "chair", "drag", "carpet"]).nullable(),
  isGroomed: z.boolean().nullable(),
  isLit: z.boolean(),
});
export type WinterFacts = z.infer<typeof winterFactsSchema>;

export const winterFeatureSchema = winterFactsSchema.extend({
  id: z.string(),
  geometry: z.array(pointSchema),
  /** Null for a slope that is mapped by its outline. */
  lengthM: z.number().nullable(),
  /** Null without a status from the last 24 hours. */
  open: z.boolean().nullable(),
  statusAt: instantSchema.nullable(),
  isSampleStatus: z.boolean(),
});
export type WinterFeature = z.infer<typeof winterFeatureSchema>;

export const listWinterFeatures = defineEndpoint({
  method: "GET",
  path: "/winter/features",
  summary: `Runs, lifts and winter trails in a map view, up to the ${MAX_WINTER_FEATURES} longest`,
  access: "public",
  input: boundsQuerySchema,
  answer: listOf(winterFeatureSchema),
});
