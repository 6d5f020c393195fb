import { z } from "zod";
import { instantSchema, point3Schema, pointQuerySchema, queryNumber } from "./common";
import { defineEndpoint } from "./endpoint";

export const heightSchema = z.number().min(-500).max(9000);

export const conditionSchema = z.enum([
  "clear",
  "partlyCloudy",
  "cloudy",
  "fog",
  "rain",
  "sleet",
  "snow",
  "thunder",
  "unknown",
]);
export type Condition = z.infer<typeof conditionSchema>;

/** The temperature of a moment, and the rest for its clock hour. Null is what the forecast does not say. */
export const weatherSchema = z.object({
  tempC: z.number(),
  condition: conditionSchema,
  /** Snow counts as its water. */
  rainMm: z.number().nullable(),
  rainChancePct: z.number().nullable(),
  thunderChancePct: z.number().nullable(),
  windKmh: z.number().nullable(),
  gustKmh: z.number().nullable(),
  windFromDeg: z.number().nullable(),
  freezingLevelM: z.number(),
});
export type Weather = z.infer<typeof weatherSchema>;

export const weatherHourSchema = weatherSchema.extend({ time: instantSchema, isDaylight: z.boolean() });
export type WeatherHour = z.infer<typeof weatherHourSchema>;

export const weatherWindowSchema = z.object({ start: instantSchema, end: instantSchema });
export type WeatherWindow = z.infer<typeof weatherWindowSchema>;

/** Today's figures are for the hours that are left of it. */
export const weatherDaySchema = z.object({
  date: z.iso.date(),
  condition: conditionSchema,
  minC: z.number(),
  maxC: z.number(),
  rainMm: z.number().nullable(),
  gustKmh: z.number().nullable(),
  /** The day's lowest and highest. */
  freezingLevelM: z.tuple([z.number(), z.number()]),
  sunrise: instantSchema,
  sunset: instantSchema,
  bestWindow: weatherWindowSchema.nullable(),
  /** The forecast ends before the day does. */
  isCutShort: z.boolean(),
});
export type WeatherDay = z.infer<typeof weatherDaySchema>;

/** A station or a model's grid point. */
export const forecastPointSchema = point3Schema.extend({
  id: z.string(),
  name: z.string().nullable(),
  publisher: z.string(),
  issuedAt: instantSchema,
  isSample: z.boolean(),
});
export type ForecastPoint = z.infer<typeof forecastPointSchema>;

/** `code` is the WMO's weather code. It, the rain, the chances and the gusts are for the hour before their step. */
export const SERIES_FIELDS = [
  "tempC",
  "code",
  "cloudPct",
  "rainMm",
  "rainChancePct",
  "thunderChancePct",
  "windKmh",
  "gustKmh",
  "windFromDeg",
  "freezingLevelM",
] as const;
export type SeriesField = (typeof SERIES_FIELDS)[number];

/** Hourly steps, as published. */
export const seriesSchema = z.object({
  /** Hours since 1970. */
  firstHour: z.int(),
  values: z.partialRecord(z.enum(SERIES_FIELDS), z.array(z.number().nullable())),
});
export type Series = z.infer<typeof seriesSchema>;

export const pointSeriesSchema = forecastPointSchema.extend(seriesSchema.shape);
export type PointSeries = z.infer<typeof pointSeriesSchema>;

export const forecastSourceSchema = z.object({
  publishers: z.array(z.string()),
  /** The oldest of the issues used. */
  issuedAt: instantSchema,
  isSample: z.boolean(),
  /** The forecast point that counts most. */
  nearest: z.object({ name: z.string().nullable(), distanceM: z.number(), ele: z.number() }),
});
export type ForecastSource = z.infer<typeof forecastSourceSchema>;

export const forecastSchema = z.object({
  /** From the current hour. Empty when there is no forecast, or it has run out. */
  hours: z.array(weatherHourSchema),
  days: z.array(weatherDaySchema),
  bestWindow: weatherWindowSchema.nullable(),
  /** The height that it holds for. */
  ele: z.number().nullable(),
  /** Null with no forecast point within 50 km. */
  source: forecastSourceSchema.nullable(),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const getWeather = defineEndpoint({
  method: "GET",
  path: "/weather",
  summary: "Seven days of weather for a point, at the given height or on the ground",
  access: "public",
  input: pointQuerySchema.extend({ ele: queryNumber(heightSchema).optional() }),
  answer: forecastSchema,
});
