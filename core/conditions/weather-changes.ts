import { millisecondsInMinute } from "date-fns/constants";
import type { Weather } from "../contract/weather";
import { hasHazard, HAZARDS, type Hazard } from "./condition";
import { runsOf } from "./even-points";
import type { Passing } from "./route-weather";

/** A shorter lull does not end a spell, or a path along the freezing level would be lined with markers. */
const LULL_MS = 20 * millisecondsInMinute;

export interface WeatherChange extends Passing {
  weather: Weather;
  hazard: Hazard;
  begins: boolean;
}

/** Where rain, thunder, frost or strong gusts begin or end, in the route's order. Nothing ends into the unknown. */
export function weatherChanges(passings: readonly Passing[]): WeatherChange[] {
  return HAZARDS.flatMap((hazard) => changesOf(passings, hazard)).sort((a, b) => a.spot.atM - b.spot.atM);
}

function changesOf(passings: readonly Passing[], hazard: Hazard): WeatherChange[] {
  const changes: WeatherChange[] = [];
  for (const { first, last } of runsOf(passings, ({ weather }) => (weather && hasHazard(weather, hazard)) || null)) {
    const [start, after, before] = [passings[first]!, passings[last + 1], changes.at(-1)];
    if (before && !before.begins && start.time.getTime() - before.time.getTime() < LULL_MS) changes.pop();
    else changes.push({ ...start, weather: start.weather!, hazard, begins: true });
    if (after?.weather && after.weather.condition !== "unknown") {
      changes.push({ ...after, weather: after.weather, hazard, begins: false });
    }
  }
  return changes;
}
