import { FORECAST_REACH_M } from "@gratweg/core/conditions/neighbours";
import { endHourOf, hourOf, sliceSeries, timeOfHour } from "@gratweg/core/conditions/series";
import type { PointSeries, SeriesField } from "@gratweg/core/contract/weather";
import { boundsContain, growBounds } from "@gratweg/core/geo/bounds";
import { range } from "d3-array";
import type { Insertable } from "kysely";
import { HISTORY_ROW_HOURS, loadForecasts } from "../../conditions/weather/forecast-repository";
import type { Tables } from "../../db/tables";
import { regionPack } from "../../map/region-pack";
import type { ImportRun } from "../importer";
import { FORECASTS_PER_BATCH, saveForecasts } from "./store-forecasts";

/** So that last season's outings still get their weather when they are imported. */
const HISTORY_DAYS = 400;
/** All that an activity's temperature and condition need. */
const HISTORY_FIELDS: SeriesField[] = ["tempC", "code"];

/** Moves the days before yesterday out of the forecasts: into the history near the map's region, and away elsewhere. */
export async function pruneForecasts({ db, packs, now }: ImportRun): Promise<void> {
  const today = hourOf(now) - (hourOf(now) % HISTORY_ROW_HOURS);
  const [keptFrom, yesterday] = [today - HISTORY_DAYS * HISTORY_ROW_HOURS, today - HISTORY_ROW_HOURS];
  const region = packs.find(regionPack);
  const remembered = region && growBounds(region.bounds, FORECAST_REACH_M);

  await db.deleteFrom("forecasts").where("isSample", "=", true).execute();
  await db.deleteFrom("forecasts").where("issuedAt", "<", timeOfHour(keptFrom)).execute();
  await db.deleteFrom("weatherHistory").where("firstHour", "<", keptFrom).execute();

  const due = await db.selectFrom("forecasts").select("id").where("firstHour", "<", yesterday).execute();
  for (const start of range(0, due.length, FORECASTS_PER_BATCH)) {
    const forecasts = await loadForecasts(
      db,
      due.slice(start, start + FORECASTS_PER_BATCH).map(({ id }) => id),
    );
    const days = forecasts
      .filter((forecast) => !remembered || boundsContain(remembered, forecast))
      .flatMap((forecast) => historyRows(forecast, keptFrom, yesterday));
    if (days.length > 0) {
      await db
        .insertInto("weatherHistory")
        .values(days)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    await saveForecasts(
      db,
      forecasts.map((forecast) => ({ ...forecast, ...sliceSeries(forecast, yesterday) })),
    );
  }
}

function historyRows(forecast: PointSeries, fromHour: number, toHour: number): Insertable<Tables["weatherHistory"]>[] {
  const firstDay = forecast.firstHour - (forecast.firstHour % HISTORY_ROW_HOURS);
  return (
    range(Math.max(fromHour, firstDay), Math.min(toHour, endHourOf(forecast)), HISTORY_ROW_HOURS)
      // One step more, which holds the weather of the day's last hour.
      .map((day) => sliceSeries(forecast, day, day + HISTORY_ROW_HOURS + 1, HISTORY_FIELDS))
      .filter((series) => endHourOf(series) > series.firstHour)
      .map(({ firstHour, values }) => ({ forecastId: forecast.id, firstHour, steps: JSON.stringify(values) }))
  );
}
