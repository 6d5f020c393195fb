import { join } from "node:path";
import { SAMPLE_SOURCE } from "@gratweg/backend/importers/osm/pbf-header";
import { hourOf, timeOfHour } from "@gratweg/core/conditions/series";
import { COOLING_C_PER_M } from "@gratweg/core/conditions/weather-at";
import type { Point3 } from "@gratweg/core/geo/point";
import { clamp, interpolate, lerp } from "@gratweg/core/math/interpolate";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import { writeMosmix, type MosmixStation } from "../formats/mosmix";
import { noiseFor } from "../sample-valley/chance";
import type { SampleArea } from "./sample-area";
import { summerShare } from "./season";

export const MOSMIX_STEPS = 247;
const STATION_EVERY_DEGREES = 0.12;
const COLDEST_DAY = 20;
const SEA_LEVEL_C = { winter: 6, summer: 23 };
const WARMEST_HOUR = 14.5;

/** A week with something of everything: two fine days, a thundery front, cold and wind behind it, and a new high. */
// prettier-ignore
const SCRIPT: [day: number, hour: number, warmerC: number, cloudPct: number, rainMm: number, gustKmh: number, thunderPct: number][] = [
  [0, 0, 0, 10, 0, 14, 0], [0, 15, 1, 35, 0, 22, 1], [1, 4, 1, 5, 0, 12, 0], [1, 11, 2, 20, 0, 16, 1], [1, 18, 2, 50, 0, 24, 3],
  [2, 7, 2, 25, 0, 20, 1], [2, 12, 2, 70, 0, 30, 6], [2, 13, 1, 90, 0.6, 40, 11], [2, 15, -2, 100, 5.5, 68, 55], [2, 18, -3, 100, 1.2, 42, 8],
  [3, 6, -5, 100, 0.9, 36, 1], [3, 16, -6, 95, 0.4, 46, 0], [3, 20, -6, 85, 0, 52, 0], [4, 8, -5, 60, 0, 40, 0], [4, 20, -3, 30, 0, 22, 0],
  [5, 10, -1, 5, 0, 14, 0], [6, 6, 0, 30, 0, 16, 0], [6, 18, 0, 85, 0, 26, 2], [8, 0, 0, 40, 0, 20, 0], [12, 0, 0, 40, 0, 20, 0],
];
const SCRIPT_HOURS = SCRIPT.map(([day, hour]) => day * 24 + hour);
const [WARMER, CLOUD, RAIN, GUST, THUNDER] = [2, 3, 4, 5, 6].map((column) => {
  const values = SCRIPT.map((row) => row[column]!);
  return (hour: number): number => interpolate(SCRIPT_HOURS, values, hour);
}) as [Curve, Curve, Curve, Curve, Curve];
type Curve = (hourFromMidnight: number) => number;

const flutter = noiseFor("weather", 5);

export async function writeSampleWeather(folder: string, { bounds, heightAt, now }: SampleArea): Promise<void> {
  const [west, south, east, north] = bounds;
  const spread = (from: number, to: number): number[] => {
    const count = Math.ceil((to - from) / STATION_EVERY_DEGREES);
    return Array.from({ length: count }, (_, index) => lerp(from, to, (index + 0.5) / count));
  };
  const stations = spread(south, north)
    .flatMap((lat) => spread(west, east).map((lon) => ({ lat, lon, ele: Math.round(heightAt(lat, lon)) || 0 })))
    .map((site, index) => sampleStation(site, index + 1, now));
  const issue = { issuer: SAMPLE_SOURCE, issuedAt: sampleIssueTime(now), steps: MOSMIX_STEPS, stations };
  await writeMosmix(join(folder, "MOSMIX_L_sample.kmz"), issue);
}

export function sampleIssueTime(now: Date): Date {
  return timeOfHour(hourOf(now) - 1);
}

export function sampleStation(site: Point3, number: number, now: Date): MosmixStation {
  const firstHour = hourOf(now) - hourOf(atAlpineHour(now, 0));
  const steps = (valueAt: Curve): number[] =>
    Array.from({ length: MOSMIX_STEPS }, (_, step) => valueAt(firstHour + step));
  const meanC =
    lerp(SEA_LEVEL_C.winter, SEA_LEVEL_C.summer, summerShare(now, COLDEST_DAY)) - COOLING_C_PER_M * site.ele;
  const swingC: Curve = (hour) => lerp(5, 1, CLOUD(hour) / 100) * Math.cos((2 * Math.PI * (hour - WARMEST_HOUR)) / 24);
  const vary: Curve = (hour) => 1 + 0.15 * flutter(hour, number);
  return {
    ...site,
    id: `sample-${number}`,
    name: `Sample ${number}`,
    elements: {
      TTT: steps((hour) => 273.15 + meanC + WARMER(hour) + swingC(hour)),
      Neff: steps(CLOUD),
      RR1c: steps((hour) => RAIN(hour) * vary(hour)),
      R101: steps((hour) => clamp(RAIN(hour) * 90 + (CLOUD(hour) - 50) / 3, 0, 95)),
      wwT: steps(THUNDER),
      ww: steps(codeAt),
      FF: steps((hour) => (GUST(hour) * vary(hour)) / 3.6 / 2),
      FX1: steps((hour) => (GUST(hour) * vary(hour)) / 3.6),
      DD: steps((hour) => 240 - 15 * WARMER(hour)),
    },
  };
}

function codeAt(hour: number): number {
  if (THUNDER(hour) >= 30) return 95;
  return RAIN(hour) >= 0.1 ? 61 : Math.round((CLOUD(hour) / 100) * 3);
}
