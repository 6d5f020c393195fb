import { continueSeries, endHourOf } from "@gratweg/core/conditions/series";
import type { PointSeries } from "@gratweg/core/contract/weather";
import { loadForecasts } from "../../conditions/weather/forecast-repository";
import type { Db } from "../../db/database";

export const FORECASTS_PER_BATCH = 200;

export interface Stored {
  taken: number;
  /** Left out, since a later issue is there. */
  older: number;
}

export async function storeForecasts(db: Db, forecasts: AsyncIterable<PointSeries>): Promise<Stored> {
  const stored = { taken: 0, older: 0 };
  const batch = new Map<string, PointSeries>();

  async function flush(): Promise<void> {
    for (const before of await loadForecasts(db, [...batch.keys()])) {
      const issue = batch.get(before.id)!;
      if (issue.issuedAt >= before.issuedAt) batch.set(issue.id, { ...issue, ...continueSeries(before, issue) });
      else stored.older += Number(batch.delete(issue.id));
    }
    await saveForecasts(db, [...batch.values()]);
    stored.taken += batch.size;
    batch.clear();
  }

  for await (const forecast of forecasts) {
    if (endHourOf(forecast) > forecast.firstHour) batch.set(forecast.id, forecast);
    if (batch.size === FORECASTS_PER_BATCH) await flush();
  }
  await flush();
  return stored;
}

export async function saveForecasts(db: Db, forecasts: readonly PointSeries[]): Promise<void> {
  const rows = forecasts.map((forecast) => {
    const { values, ...head } = forecast;
    return { ...head, endHour: endHourOf(forecast), steps: JSON.stringify(values) };
  });
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]) as (keyof (typeof rows)[number])[];
  await db
    .insertInto("forecasts")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column("id")
        .doUpdateSet((row) => Object.fromEntries(columns.map((name) => [name, row.ref(`excluded.${name}`)]))),
    )
    .execute();
}
