import { hourOf, sliceSeries } from "@gratweg/core/conditions/series";
import type { KitConditions } from "@gratweg/core/contract/escape";
import { packConditions, type GroundSurvey } from "@gratweg/core/escape/kit/ground";
import { greatest, groups } from "d3-array";
import { regionsAlong } from "../conditions/avalanche/avalanche-service";
import { forecastsFor } from "../conditions/weather/weather-service";
import type { Db } from "../db/database";

/** Forecasts are looked for at the highest way of each such square, some 10 km across. */
const SQUARES_PER_DEGREE = 8;

export async function kitConditions(db: Db, ground: GroundSurvey, now: Date): Promise<KitConditions> {
  if (ground.points.length === 0) return packConditions(ground, [], []);
  const squares = groups(ground.points, ({ lat, lon }) =>
    [lat, lon].map((degrees) => Math.floor(degrees * SQUARES_PER_DEGREE)).join(),
  );
  const tops = squares.map(([, points]) => greatest(points, ({ ele }) => ele)!);
  const [forecasts, regions] = await Promise.all([forecastsFor(db, tops, now), regionsAlong(db, ground.points, now)]);
  const coming = forecasts.map((forecast) => ({ ...forecast, ...sliceSeries(forecast, hourOf(now)) }));
  return packConditions(ground, coming, regions);
}
