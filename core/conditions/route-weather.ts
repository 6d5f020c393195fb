import { millisecondsInMinute } from "date-fns/constants";
import type { PointSeries, Weather, WeatherWindow } from "../contract/weather";
import type { Point3 } from "../geo/point";
import { lastIndexAtMost } from "../math/interpolate";
import { distanceAtTime, timeAtDistance, type Timeline } from "../pace/timeline";
import { minutesAfter } from "../pace/tour-days";
import { bestOf, daylightOfWeek, discomfortOf, goodWindows, type Outing } from "./best-window";
import { evenPointsWithTop, type RoutePoint, type Spacing } from "./even-points";
import { isForecastOutdated, sourceOf } from "./neighbours";
import { weatherAt, weatherSpot, type WeatherSpot } from "./weather-at";

const SPOT_SPACING: Spacing = { everyM: 150, atMost: 600 };
const START_EVERY_MIN = 30;

export type RouteSpot = RoutePoint & WeatherSpot;

export interface Passing {
  spot: RouteSpot;
  time: Date;
  /** Null where no forecast reaches this place or time. */
  weather: Weather | null;
}

/** The part that no start time changes: work it out once, and try many timelines on it. */
export function routeSpots(forecasts: readonly PointSeries[], line: readonly Point3[]): RouteSpot[] {
  return evenPointsWithTop(line, SPOT_SPACING).map((point) => weatherSpot(forecasts, point));
}

export function weatherAlong(spots: readonly RouteSpot[], timeline: Timeline): Passing[] {
  return spots.map((spot) => {
    const time = timeAtDistance(timeline, spot.atM);
    return { spot, time, weather: weatherAt(spot, time) };
  });
}

export function firstThunder(passings: readonly Passing[]): Passing | null {
  return passings.find(({ weather }) => weather?.condition === "thunder") ?? null;
}

/** The best time in the coming week for the route, or for the first day of a longer tour. */
export function bestRouteWindow(spots: readonly RouteSpot[], timeline: Timeline, now: Date): WeatherWindow | null {
  const source = sourceOf(spots.flatMap(({ neighbours }) => neighbours));
  if (!source || isForecastOutdated(source, now)) return null;
  const { startAt, endAt } = timeline.days[0]!;
  const ofDay = spots.filter(({ atM }) => atM <= distanceAtTime(timeline, endAt));
  const distancesM = ofDay.map(({ atM }) => atM);
  const outing: Outing = {
    durationMin: (endAt.getTime() - startAt.getTime()) / millisecondsInMinute,
    startEveryMin: START_EVERY_MIN,
    weatherAt: (time, afterMin) => {
      const atM = distanceAtTime(timeline, minutesAfter(startAt, afterMin));
      return weatherAt(ofDay[lastIndexAtMost(distancesM, atM)]!, time);
    },
  };
  // Spans are rated by a few looks. The winner must also hold at every spot, as the route will show it.
  const best = daylightOfWeek(spots[0]!, now)
    .flatMap((daylight) => goodWindows(outing, daylight, now))
    .sort((a, b) => a.discomfort - b.discomfort)
    .find(({ start }) =>
      weatherAlong(ofDay, { ...timeline, startAt: new Date(start) }).every(
        ({ weather }) => discomfortOf(weather) < Infinity,
      ),
    );
  return bestOf(best ? [best] : []);
}
