import { stat } from "node:fs/promises";
import type { PointSeries, SeriesField } from "@gratweg/core/contract/weather";
import { millisecondsInDay, millisecondsInHour, millisecondsInSecond } from "date-fns/constants";
import { z } from "zod";
import type { InputFile } from "../importer";
import { readJson } from "../json-files";
import { checkedForecast, firstOfHourlySteps } from "./checked-forecast";

/** Each with its older spelling, which the service still answers to. */
const VARIABLES: Partial<Record<SeriesField, string[]>> = {
  tempC: ["temperature_2m"],
  code: ["weather_code", "weathercode"],
  cloudPct: ["cloud_cover", "cloudcover"],
  rainMm: ["precipitation"],
  rainChancePct: ["precipitation_probability"],
  thunderChancePct: ["thunderstorm_probability"],
  windKmh: ["wind_speed_10m", "windspeed_10m"],
  gustKmh: ["wind_gusts_10m", "windgusts_10m"],
  windFromDeg: ["wind_direction_10m", "winddirection_10m"],
  freezingLevelM: ["freezing_level_height", "freezinglevel_height"],
};

const TO_METRIC = new Map<string | undefined, (value: number) => number>([
  ["°F", (value) => (value - 32) / 1.8],
  ["m/s", (value) => value * 3.6],
  ["mp/h", (value) => value * 1.609344],
  ["mph", (value) => value * 1.609344],
  ["kn", (value) => value * 1.852],
  ["inch", (value) => value * 25.4],
  ["ft", (value) => value * 0.3048],
]);

const locationSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  elevation: z.number(),
  utc_offset_seconds: z.number(),
  hourly_units: z.record(z.string(), z.string()).default({}),
  hourly: z.object({ time: z.array(z.union([z.string(), z.number()])) }).catchall(z.array(z.number().nullable())),
});
type Location = z.infer<typeof locationSchema>;

const fileSchema = z.preprocess((content) => [content].flat(), z.array(locationSchema));

export async function* readOpenMeteo(file: InputFile, now: Date): AsyncGenerator<PointSeries> {
  const savedAt = Math.min(now.getTime(), (await stat(file.path)).mtimeMs);
  for (const location of await readJson(file, fileSchema, "an hourly Open-Meteo forecast")) {
    yield forecastOf(location, savedAt);
  }
}

function forecastOf(location: Location, savedAt: number): PointSeries {
  const { latitude: lat, longitude: lon, elevation: ele, hourly } = location;
  // One offset holds for the whole answer, across a change of the clocks too.
  const offsetMs = location.utc_offset_seconds * millisecondsInSecond;
  const times = hourly.time.map((time) =>
    typeof time === "number" ? time * millisecondsInSecond : Date.parse(`${time}Z`) - offsetMs,
  );
  const firstHour = firstOfHourlySteps(times);
  // The format has no issue time. It begins on the day or at the hour of the download, so a later copy is no newer.
  const beginsWithDay = (times[0]! + offsetMs) % millisecondsInDay === 0;
  const issuedAt = new Date(
    Math.min(savedAt, times[0]! + (beginsWithDay ? millisecondsInDay : millisecondsInHour) - 1),
  );
  const head = { id: `open-meteo:${lat},${lon},${ele}`, name: null, publisher: "Open-Meteo", isSample: false };
  const values = valuesOf(location);
  return checkedForecast({ ...head, lat, lon, ele, issuedAt: issuedAt.toISOString(), firstHour, values }, times.length);
}

/** With several models, each name ends in its model's. The first that has a value for an hour gives it. */
function valuesOf({ hourly, hourly_units: units }: Location): PointSeries["values"] {
  const models = Object.keys(hourly).flatMap((key) => /^temperature_2m(.*)/.exec(key)?.[1] ?? []);
  if (models.length === 0) throw new Error("has no hourly temperature_2m.");
  const fields = Object.entries(VARIABLES).flatMap(([field, names]) => {
    const keys = models.flatMap((model) => names.map((name) => name + model)).filter((key) => hourly[key]);
    const values = hourly[keys[0] ?? ""]?.map((_, step) => {
      const key = keys.find((each) => typeof hourly[each]![step] === "number");
      return key === undefined ? null : (TO_METRIC.get(units[key]) ?? Number)(hourly[key]![step]!);
    });
    return values ? [[field, values] as const] : [];
  });
  return Object.fromEntries(fields);
}
