import { millisecondsInMinute } from "date-fns/constants";
import type { Weather, WeatherWindow } from "../contract/weather";
import type { Point } from "../geo/point";
import { atAlpineHour } from "../time/alpine-day";
import { daylightAt, type Daylight } from "../time/daylight";
import { hasHazard } from "./condition";

export const FORECAST_DAYS = 7;
const LOOK_EVERY_MIN = 20;

/** Beyond any of these, a span is no good window, even if it is the best of a bad week. */
const LIMITS = { rainMm: 1, wetShare: 0.25, gustKmh: 70, coldC: -20, hotC: 35 };
const PLEASANT = { gustKmh: 25, fromC: 10, toC: 22 };
/** One point is as bad as one degree too cold. */
const POINTS = { perRainMm: 30, perRainChancePct: 0.1, perGustKmh: 0.3 };

export interface Outing {
  durationMin: number;
  startEveryMin: number;
  /** The weather met at `time`, so many minutes after the start. */
  weatherAt(time: Date, afterMin: number): Weather | null;
}

export interface RatedWindow extends WeatherWindow {
  discomfort: number;
}

/** From 0 for pleasant weather upwards, by rain, gusts and temperature. Infinity for the dangerous and the unknown. */
export function discomfortOf(weather: Weather | null): number {
  if (!weather || weather.condition === "thunder" || weather.condition === "unknown") return Infinity;
  const { tempC, rainMm, rainChancePct } = weather;
  const gustKmh = weather.gustKmh ?? weather.windKmh;
  if (rainMm === null || rainMm >= LIMITS.rainMm || gustKmh === null || gustKmh >= LIMITS.gustKmh) return Infinity;
  if (tempC <= LIMITS.coldC || tempC >= LIMITS.hotC) return Infinity;
  return (
    POINTS.perRainMm * rainMm +
    POINTS.perRainChancePct * (rainChancePct ?? 0) +
    POINTS.perGustKmh * Math.max(0, gustKmh - PLEASANT.gustKmh) +
    Math.max(0, PLEASANT.fromC - tempC, tempC - PLEASANT.toC)
  );
}

export function daylightOfWeek(point: Point, now: Date): Daylight[] {
  return Array.from({ length: FORECAST_DAYS }, (_, day) => daylightAt(point, atAlpineHour(now, 12, day)));
}

/** The good spans between one sunrise and sunset that have not begun yet. */
export function goodWindows(outing: Outing, { sunrise, sunset }: Daylight, now: Date): RatedWindow[] {
  const stepMs = outing.startEveryMin * millisecondsInMinute;
  const durationMs = Math.round(outing.durationMin) * millisecondsInMinute;
  const earliest = Math.ceil(Math.max(sunrise.getTime(), now.getTime()) / stepMs) * stepMs;
  const windows: RatedWindow[] = [];
  for (let start = earliest; start + durationMs <= sunset.getTime(); start += stepMs) {
    const discomfort = rateSpan(outing, start, durationMs);
    if (discomfort === Infinity) continue;
    windows.push({ start: new Date(start).toISOString(), end: new Date(start + durationMs).toISOString(), discomfort });
  }
  return windows;
}

/** Of equally good ones, the first. */
export function bestOf(windows: readonly RatedWindow[]): WeatherWindow | null {
  if (windows.length === 0) return null;
  const { start, end } = windows.reduce((best, window) => (window.discomfort < best.discomfort ? window : best));
  return { start, end };
}

function rateSpan(outing: Outing, start: number, durationMs: number): number {
  const looks = Math.max(2, Math.ceil(outing.durationMin / LOOK_EVERY_MIN) + 1);
  let [sum, wet] = [0, 0];
  for (let look = 0; look < looks && sum < Infinity; look++) {
    // The last look stays inside the span: the hour that begins at its end is no part of it.
    const afterMs = (look / (looks - 1)) * Math.max(0, durationMs - 1);
    const weather = outing.weatherAt(new Date(start + afterMs), afterMs / millisecondsInMinute);
    sum += discomfortOf(weather);
    if (weather && hasHazard(weather, "rain")) wet++;
  }
  return wet / looks > LIMITS.wetShare ? Infinity : sum / looks;
}
