import { z } from "zod";
import { MAX_ZOOM, MIN_ZOOM, type ZoomRange } from "../map/tile";
import { avalancheRegionSchema } from "./avalanche";
import { fileAnswer, instantSchema, listOf, noInput, point3Schema } from "./common";
import { defineEndpoint } from "./endpoint";
import { tileSchema } from "./map";
import { MAX_LINE_POINTS } from "./places";
import { pointSeriesSchema } from "./weather";

export const SNOW_ZOOMS: ZoomRange = { minzoom: MIN_ZOOM, maxzoom: MAX_ZOOM - 2 };

/** `date` is the day on which a satellite really saw the ground. */
export const snowCellSchema = z.object({ snowCover: z.boolean(), date: z.iso.date(), isSample: z.boolean() });
export type SnowCell = z.infer<typeof snowCellSchema>;

/** Only `clear` says that there is little or no snow. `incomplete` is for a route of which too little was ever seen. */
export const snowStatusSchema = z.enum(["snow", "clear", "outdated", "incomplete", "noData"]);
export type SnowStatus = z.infer<typeof snowStatusSchema>;

/** Evenly spaced points of the route, from the `first` to the `last`, counted from 0. */
const pointRunSchema = z.object({ first: z.int(), last: z.int() });
export type PointRun = z.infer<typeof pointRunSchema>;

/** It holds no start time and no verdict, so the phone can judge any start from it, offline too. */
export const routeConditionsSchema = z.object({
  forecasts: z.array(pointSeriesSchema),
  pointCount: z.int(),
  spacingM: z.number(),
  snow: z.array(pointRunSchema.extend(snowCellSchema.shape)),
  avalanche: z.array(avalancheRegionSchema.extend({ runs: z.array(pointRunSchema) })),
});
export type RouteConditions = z.infer<typeof routeConditionsSchema>;

export const findConditionsAlong = defineEndpoint({
  method: "POST",
  path: "/conditions/along",
  summary: "The forecasts, snow cells and avalanche bulletins along a route",
  access: "public",
  input: z.object({ geometry: z.array(point3Schema).min(1).max(MAX_LINE_POINTS) }),
  answer: routeConditionsSchema,
});

export const getSnowTile = defineEndpoint({
  method: "GET",
  path: "/map/snow/:z/:x/:y",
  summary: "A translucent tile of snow cover, hatched where the ground was not seen in the last two days",
  access: "public",
  input: tileSchema(SNOW_ZOOMS),
  answer: fileAnswer,
  produces: "image/webp",
});

export const CONDITION_KINDS = ["weather", "snow", "avalanche", "lifts"] as const;

export const conditionSourceSchema = z.object({
  kind: z.enum(CONDITION_KINDS),
  publishers: z.array(z.string()),
  /** Of the newest data. */
  dataAt: instantSchema,
  isSample: z.boolean(),
});
export type ConditionSource = z.infer<typeof conditionSourceSchema>;

export const listConditionSources = defineEndpoint({
  method: "GET",
  path: "/conditions/sources",
  summary: "Publisher and age of each kind of conditions that has been imported",
  access: "public",
  input: noInput,
  answer: listOf(conditionSourceSchema),
});
