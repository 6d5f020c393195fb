import { z } from "zod";
import { instantSchema, listOf, noInput, pointQuerySchema, pointSchema, queryNumber, textSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const MAX_TRANSIT_TEXT = 255;
const MAX_NEARBY_STOPS = 30;

export const transitTextSchema = textSchema(MAX_TRANSIT_TEXT);
export const stopIdSchema = textSchema(2 * MAX_TRANSIT_TEXT).min(1);

export const modeSchema = z.enum(["bus", "train", "tram", "lift"]);
export type Mode = z.infer<typeof modeSchema>;

/** Packs hold a vehicle as its position here, so a new one goes last. */
export const VEHICLES = ["train", "metro", "tram", "bus", "boat", "cableCar", "funicular"] as const;
export const vehicleSchema = z.enum(VEHICLES);
export type Vehicle = z.infer<typeof vehicleSchema>;

/** A `rebuilt` timetable repeats one day on every date. Only a `published` one is fit for real travel. */
export const timetableKindSchema = z.enum(["published", "rebuilt", "sample"]);
export type TimetableKind = z.infer<typeof timetableKindSchema>;

export const timetableNoteSchema = z.object({
  id: transitTextSchema,
  name: transitTextSchema,
  kind: timetableKindSchema,
  validFrom: z.iso.date(),
  validUntil: z.iso.date(),
  importedAt: instantSchema,
});
export type TimetableNote = z.infer<typeof timetableNoteSchema>;

/** Only where a day is `covered` does an empty answer mean that nothing runs. */
export const coverageSchema = z.enum(["covered", "partial", "notYetValid", "expired", "missing"]);
export type Coverage = z.infer<typeof coverageSchema>;

/** What a traveller needs to know to get on. */
export const serviceSchema = z.object({
  line: transitTextSchema,
  mode: modeSchema,
  vehicle: vehicleSchema,
  headsign: transitTextSchema,
  /** Such as a train's number. */
  tripName: transitTextSchema.nullable(),
  booking: z.enum(["bookAhead", "onRequest"]).nullable(),
  /** The timetable gives an interval, or no time for this stop. */
  isApproximate: z.boolean(),
});
export type Service = z.infer<typeof serviceSchema>;

export const departureSchema = serviceSchema.extend({
  stopId: stopIdSchema,
  time: instantSchema,
  platform: transitTextSchema.nullable(),
  /** Nothing later of this line goes as far in this direction before the night ends. */
  isLast: z.boolean(),
  /** Nothing earlier that day does. */
  isFirst: z.boolean(),
});
export type Departure = z.infer<typeof departureSchema>;

export const boardSchema = pointSchema.extend({
  id: stopIdSchema,
  name: transitTextSchema,
  vehicles: z.array(vehicleSchema),
  from: instantSchema,
  /** In order: every one from `from` up to `completeUntil`, and from there to `until` those that are first or last. */
  departures: z.array(departureSchema),
  completeUntil: instantSchema,
  /** The end of the next day with departures. */
  until: instantSchema,
  coverage: coverageSchema,
  timetables: z.array(timetableNoteSchema),
});
export type Board = z.infer<typeof boardSchema>;

const nearbyStopSchema = boardSchema.extend({ distanceM: z.number() });

export const listNearbyStops = defineEndpoint({
  method: "GET",
  path: "/stops/nearby",
  summary: "The nearest stops, each with its next departures, tonight's last ones and the next day's first",
  access: "public",
  input: pointQuerySchema.extend({
    at: instantSchema.optional(),
    limit: queryNumber(z.number().int().min(1).max(MAX_NEARBY_STOPS)).optional(),
  }),
  answer: listOf(nearbyStopSchema).extend({ coverage: coverageSchema }),
});

export const getBoard = defineEndpoint({
  method: "GET",
  path: "/stops/:id/board",
  summary: "A stop's departures from now, or from `at`, to the end of the next day",
  access: "public",
  input: z.object({ id: stopIdSchema, at: instantSchema.optional() }),
  answer: boardSchema,
});

export const listTimetables = defineEndpoint({
  method: "GET",
  path: "/timetables",
  summary: "The imported timetables and their validity",
  access: "public",
  input: noInput,
  answer: listOf(timetableNoteSchema),
});
