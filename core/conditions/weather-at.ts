import { millisecondsInHour } from "date-fns/constants";
import type { PointSeries, SeriesField, Weather } from "../contract/weather";
import { lerp } from "../math/interpolate";
import { conditionOf, isThunderCode, THUNDER_FROM_PCT } from "./condition";
import { chooseNeighbours, type Neighbour, type Target } from "./neighbours";
import { hourOf } from "./series";

/** The standard atmosphere's. */
export const COOLING_C_PER_M = 0.0065;
/** A rule of thumb: half as much again 1,000 m above the forecast point. Wind is never lessened below one. */
const WIND_GAIN_PER_M = 0.0005;
/** Thunder is not averaged away: any neighbour with this share of the weight brings it. */
const THUNDER_FROM_SHARE = 0.1;

/** A place with the forecasts that speak for it. */
export interface WeatherSpot extends Target {
  neighbours: Neighbour<PointSeries>[];
}

type Reading = Record<SeriesField, number | null> & { weight: number; hasThunder: boolean };

export function weatherSpot<T extends Target>(forecasts: readonly PointSeries[], target: T): T & WeatherSpot {
  return { ...target, neighbours: chooseNeighbours(forecasts, target) };
}

/** Null where no neighbour's forecast covers the time. */
export function weatherAt({ neighbours, ele }: WeatherSpot, time: Date): Weather | null {
  const readings = neighbours.map((neighbour) => read(neighbour, ele, time)).filter((reading) => reading !== null);
  const [first] = readings;
  if (!first) return null;
  const totalWeight = readings.reduce((sum, { weight }) => sum + weight, 0);
  const hasThunder = readings.some((each) => each.hasThunder && each.weight >= THUNDER_FROM_SHARE * totalWeight);
  const tempC = blend(readings, "tempC", 10)!;
  const rainMm = blend(readings, "rainMm", 10);
  return {
    tempC,
    condition: conditionOf({ tempC, rainMm, hasThunder, code: first.code, cloudPct: blend(readings, "cloudPct") }),
    rainMm,
    rainChancePct: blend(readings, "rainChancePct"),
    thunderChancePct: blend(readings, "thunderChancePct"),
    windKmh: blend(readings, "windKmh"),
    gustKmh: blend(readings, "gustKmh"),
    windFromDeg: first.windFromDeg,
    freezingLevelM: Math.max(0, blend(readings, "freezingLevelM")!),
  };
}

function read({ point, weight }: Neighbour<PointSeries>, ele: number | null, time: Date): Reading | null {
  const hour = hourOf(time);
  const step = hour - point.firstHour;
  const atStart = (field: SeriesField): number | null => point.values[field]?.[step] ?? null;
  const atEnd = (field: SeriesField): number | null => point.values[field]?.[step + 1] ?? null;
  const startC = atStart("tempC");
  if (startC === null) return null;

  const tempC = lerp(startC, atEnd("tempC") ?? startC, time.getTime() / millisecondsInHour - hour);
  const aboveM = (ele ?? point.ele) - point.ele;
  const aloft = (kmh: number | null): number | null => kmh && kmh * (1 + WIND_GAIN_PER_M * Math.max(0, aboveM));
  const thunderChancePct = atEnd("thunderChancePct");
  const isThundery = isThunderCode(atStart("code")) || isThunderCode(atEnd("code"));
  return {
    weight,
    tempC: tempC - COOLING_C_PER_M * aboveM,
    code: atEnd("code"),
    cloudPct: atStart("cloudPct"),
    rainMm: atEnd("rainMm"),
    rainChancePct: atEnd("rainChancePct"),
    thunderChancePct,
    hasThunder: isThundery || (thunderChancePct ?? 0) >= THUNDER_FROM_PCT,
    windKmh: aloft(atStart("windKmh")),
    gustKmh: aloft(atEnd("gustKmh")),
    windFromDeg: atStart("windFromDeg"),
    freezingLevelM: atStart("freezingLevelM") ?? point.ele + tempC / COOLING_C_PER_M,
  };
}

function blend(readings: readonly Reading[], field: SeriesField, stepsPerUnit: number = 1): number | null {
  let [sum, weights] = [0, 0];
  for (const reading of readings) {
    const value = reading[field];
    if (value === null) continue;
    sum += value * reading.weight;
    weights += reading.weight;
  }
  return weights > 0 ? Math.round((sum / weights) * stepsPerUnit) / stepsPerUnit || 0 : null;
}
