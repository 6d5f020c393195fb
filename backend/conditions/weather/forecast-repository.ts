import { FORECAST_REACH_M } from "@gratweg/core/conditions/neighbours";
import type { ForecastPoint, PointSeries } from "@gratweg/core/contract/weather";
import { boundsOf, growBounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { sql, type RawBuilder } from "kysely";
import type { Db } from "../../db/database";

export const HISTORY_ROW_HOURS = 24;

const POINT_COLUMNS = ["id", "name", "publisher", "lat", "lon", "ele", "issuedAt", "isSample"] as const;

function inReachOf(targets: readonly Point[]): RawBuilder<boolean> {
  const [west, south, east, north] = growBounds(boundsOf(targets), FORECAST_REACH_M);
  return sql`lat between ${south} and ${north} and lon between ${west} and ${east}`;
}

function withIssueText<Row extends { issuedAt: Date }>(row: Row): Omit<Row, "issuedAt"> & { issuedAt: string } {
  return { ...row, issuedAt: row.issuedAt.toISOString() };
}

export async function findForecastPoints(
  db: Db,
  near: readonly Point[],
): Promise<(ForecastPoint & { endHour: number })[]> {
  const query = db.selectFrom("forecasts").select([...POINT_COLUMNS, "endHour"]);
  return (await query.where(inReachOf(near)).orderBy("id").execute()).map(withIssueText);
}

export async function loadForecasts(db: Db, ids: readonly string[]): Promise<PointSeries[]> {
  const rows = await db
    .selectFrom("forecasts")
    .select([...POINT_COLUMNS, "firstHour", "steps as values"])
    .where("id", "=", sql<string>`any(${ids})`)
    .orderBy("id")
    .execute();
  return rows.map(withIssueText);
}

export async function loadHistory(db: Db, near: Point, hour: number): Promise<PointSeries[]> {
  const rows = await db
    .selectFrom("forecasts")
    .innerJoin("weatherHistory as past", "past.forecastId", "id")
    .select([...POINT_COLUMNS, "past.firstHour", "past.steps as values"])
    .where(inReachOf([near]))
    .where("past.firstHour", "<=", hour)
    .where("past.firstHour", ">=", hour - (hour % HISTORY_ROW_HOURS))
    .execute();
  return rows.map(withIssueText);
}
