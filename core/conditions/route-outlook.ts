import type { RouteConditions } from "../contract/conditions";
import type { ForecastSource } from "../contract/weather";
import type { Timeline } from "../pace/timeline";
import { dangerAlong, type RouteDanger } from "./avalanche";
import { isForecastOutdated, sourceOf } from "./neighbours";
import { firstThunder, weatherAlong, type Passing, type RouteSpot } from "./route-weather";
import { snowAlong, type RouteSnow } from "./snow";
import { weatherChanges, type WeatherChange } from "./weather-changes";

/**
 * Only under `current` does "no thunder" mean that none is forecast. `partial` covers some of the way, `runOut` none
 * of its times, and `none` is for a route with no forecast point in reach.
 */
export type ForecastStatus = "current" | "outdated" | "partial" | "runOut" | "none";

export interface RouteWeather {
  status: ForecastStatus;
  source: ForecastSource | null;
  passings: Passing[];
  highest: Passing;
  thunder: Passing | null;
  changes: WeatherChange[];
}

export interface RouteOutlook {
  weather: RouteWeather;
  snow: RouteSnow;
  avalanche: RouteDanger;
}

/** What a route meets on one timeline. The age of data counts from `now`, whenever the tour starts. */
export function routeOutlook(
  conditions: RouteConditions,
  spots: readonly RouteSpot[],
  timeline: Timeline,
  now: Date,
): RouteOutlook {
  return {
    weather: routeWeather(spots, timeline, now),
    snow: snowAlong(conditions, now, timeline.rides),
    avalanche: dangerAlong(conditions, timeline, now),
  };
}

export function routeWeather(spots: readonly RouteSpot[], timeline: Timeline, now: Date): RouteWeather {
  const passings = weatherAlong(spots, timeline);
  const highest = passings.reduce((top, passing) => (passing.spot.ele > top.spot.ele ? passing : top));
  const source = sourceOf([highest.spot, ...spots].flatMap(({ neighbours }) => neighbours));
  const status = statusOf(passings, source, now);
  return { status, source, passings, highest, thunder: firstThunder(passings), changes: weatherChanges(passings) };
}

function statusOf(passings: readonly Passing[], source: ForecastSource | null, now: Date): ForecastStatus {
  if (!source) return "none";
  if (passings.every(({ weather }) => !weather)) return "runOut";
  if (isForecastOutdated(source, now)) return "outdated";
  return passings.some(({ weather }) => !weather || weather.condition === "unknown") ? "partial" : "current";
}
