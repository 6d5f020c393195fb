import { chooseNeighbours, type Target } from "@gratweg/core/conditions/neighbours";
import { endHourOf, hourOf } from "@gratweg/core/conditions/series";
import { weatherAt, weatherSpot } from "@gratweg/core/conditions/weather-at";
import type { PointSeries, Weather } from "@gratweg/core/contract/weather";
import { daylightAt, isSunUp } from "@gratweg/core/time/daylight";
import type { Db } from "../../db/database";
import { findForecastPoints, loadForecasts, loadHistory } from "./forecast-repository";

export interface PastWeather extends Pick<Weather, "tempC" | "condition"> {
  isDaylight: boolean;
  isSample: boolean;
}

/** The forecasts that speak for the targets. Those that have run out are taken only for want of others, for their age. */
export async function forecastsFor(db: Db, targets: readonly Target[], from: Date): Promise<PointSeries[]> {
  const points = await findForecastPoints(db, targets);
  const running = points.filter(({ endHour }) => endHour > hourOf(from));
  const neighbours = targets.flatMap((target) => {
    const chosen = chooseNeighbours(running, target);
    return chosen.length > 0 ? chosen : chooseNeighbours(points, target);
  });
  return neighbours.length > 0 ? loadForecasts(db, [...new Set(neighbours.map(({ point }) => point.id))]) : [];
}

/** What was last forecast for a past hour, which is no measurement. Null where nothing was kept. */
export async function pastWeather(db: Db, target: Target, time: Date): Promise<PastWeather | null> {
  const hour = hourOf(time);
  const recent = (await forecastsFor(db, [target], time)).filter(
    (each) => each.firstHour <= hour && hour < endHourOf(each),
  );
  const spot = weatherSpot([...recent, ...(await loadHistory(db, target, hour))], target);
  const weather = weatherAt(spot, time);
  const isSample = spot.neighbours.some(({ point }) => point.isSample);
  const isDaylight = isSunUp(daylightAt(target, time), time);
  return weather && { tempC: weather.tempC, condition: weather.condition, isDaylight, isSample };
}
