import { z } from "zod";
import { avalancheRegionSchema } from "./avalanche";
import { instantSchema, pointSchema } from "./common";
import { snowCellSchema } from "./conditions";
import { defineEndpoint } from "./endpoint";
import { findPlacesAlong, placeDetailSchema } from "./places";
import { boardSchema, serviceSchema } from "./transit";
import { pointSeriesSchema } from "./weather";

export const MAX_ESCAPE_LINE_KM = 300;
export const LINE_TOO_LONG_CODE = "escape_line_too_long";

const packedSchema = z
  .string()
  .describe("Columns of whole numbers: each one's differences as zigzag varints, in base64");

export const packedNetworkSchema = z.object({
  columns: packedSchema,
  kinds: z.array(z.string()),
  names: z.array(z.string()),
  /** So many junctions, from the first, have all their ways. The others lie on the rim of the cut-out. */
  wholeJunctions: z.number().int(),
});
export type PackedNetwork = z.infer<typeof packedNetworkSchema>;

export const escapeStopSchema = boardSchema
  .pick({ id: true, name: true, lat: true, lon: true, vehicles: true, from: true, until: true, timetables: true })
  .extend({
    services: z.array(serviceSchema),
    /** Each between `from` and `until` that needs no booking: its minute since 1970, its service, 1 if it leads home. */
    departures: packedSchema,
    /** Until when departures were checked for leading home. */
    homewardUntil: instantSchema.optional(),
  });
export type EscapeStop = z.infer<typeof escapeStopSchema>;

const kitConditionsSchema = z.object({
  forecasts: z.array(pointSeriesSchema),
  cells: z.array(snowCellSchema),
  regions: z.array(avalancheRegionSchema),
  /** How many even points each edge has, and each point's cell and region, or -1. */
  ground: packedSchema,
});
export type KitConditions = z.infer<typeof kitConditionsSchema>;

export const escapeKitSchema = z.object({
  madeAt: instantSchema,
  network: packedNetworkSchema,
  huts: z.array(placeDetailSchema),
  stops: z.array(escapeStopSchema),
  /** A kit that a phone has stored may lack them. */
  conditions: kitConditionsSchema.optional(),
});
export type EscapeKit = z.infer<typeof escapeKitSchema>;

const escapeRequestSchema = findPlacesAlong.input.safeExtend({
  /** With it, each departure says whether it leads there. */
  home: pointSchema.optional(),
});
export type EscapeRequest = z.infer<typeof escapeRequestSchema>;

export const getEscapeKit = defineEndpoint({
  method: "POST",
  path: "/routes/escapes",
  summary: "What a phone needs to find a way off a route with no signal: trails, huts, stops and conditions around it",
  access: "public",
  input: escapeRequestSchema,
  answer: escapeKitSchema,
});
