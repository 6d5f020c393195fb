import { z } from "zod";
import { instantSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { findPlacesAlong, placeDetailSchema } from "./places";
import { boardSchema, serviceSchema } from "./transit";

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
    /** Every one between `from` and `until` that needs no booking: its minute since 1970, and its service's index. */
    departures: packedSchema,
  });
export type EscapeStop = z.infer<typeof escapeStopSchema>;

export const escapeKitSchema = z.object({
  madeAt: instantSchema,
  network: packedNetworkSchema,
  huts: z.array(placeDetailSchema),
  stops: z.array(escapeStopSchema),
});
export type EscapeKit = z.infer<typeof escapeKitSchema>;

export const getEscapeKit = defineEndpoint({
  method: "POST",
  path: "/routes/escapes",
  summary: "What a phone needs to find a way off a route with no signal: the trails around it, its huts and its stops",
  access: "public",
  input: findPlacesAlong.input,
  answer: escapeKitSchema,
});
