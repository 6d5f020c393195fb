import { evenPoints, evenPointsWithTop, runsOf, type Spacing } from "@gratweg/core/conditions/even-points";
import { hourOf, sliceSeries } from "@gratweg/core/conditions/series";
import { GROUND_SPACING } from "@gratweg/core/conditions/snow";
import type { RouteConditions } from "@gratweg/core/contract/conditions";
import type { Point3 } from "@gratweg/core/geo/point";
import type { ServerContext } from "../context";
import { regionsAlong } from "./avalanche/avalanche-service";
import { snowPack } from "./snow/snow-pack";
import { forecastsFor } from "./weather/weather-service";

/** Where forecast points are looked for. */
const PROBE_SPACING: Spacing = { everyM: 500, atMost: 100 };
/** For a tour that is under way. */
const PAST_HOURS = 12;

export async function conditionsAlong(context: ServerContext, line: readonly Point3[]): Promise<RouteConditions> {
  const { db, packs, services } = context;
  const now = services.clock.now();
  const points = evenPoints(line, GROUND_SPACING);
  const [forecasts, avalanche] = await Promise.all([
    forecastsFor(db, evenPointsWithTop(line, PROBE_SPACING), now),
    regionsAlong(db, points, now),
  ]);
  const cover = packs.find(snowPack);
  const cells = points.map((point) => cover?.cellAt(point) ?? null);
  const snowRuns = runsOf(cells, (cell) => cell && `${cell.date} ${cell.snowCover}`);
  return {
    forecasts: forecasts.map((forecast) => ({ ...forecast, ...sliceSeries(forecast, hourOf(now) - PAST_HOURS) })),
    pointCount: points.length,
    spacingM: points[1]!.atM,
    snow: snowRuns.map((run) => ({ ...run, ...cells[run.first]! })),
    avalanche,
  };
}
