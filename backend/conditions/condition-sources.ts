import type { ConditionSource } from "@gratweg/core/contract/conditions";
import { middayOf } from "@gratweg/core/time/day";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import { dateOfDay } from "./snow/snow-cells";
import { snowPack } from "./snow/snow-pack";

export async function conditionSources({ db, packs }: ServerContext): Promise<ConditionSource[]> {
  const { rows } = await sql<Omit<ConditionSource, "dataAt"> & { dataAt: Date }>`
    select kind, array_remove(array_agg(distinct publisher), null) as publishers,
      max(data_at) as data_at, bool_or(is_sample) as is_sample
    from (
      select 'weather' as kind, publisher, issued_at as data_at, is_sample from forecasts
      union all select 'avalanche', publisher, issued_at, is_sample from avalanche_bulletins
      union all select 'lifts', null, status_at, is_sample from winter_statuses
    ) as imported
    group by kind
  `.execute(db);
  const sources = rows.map((row) => ({ ...row, dataAt: row.dataAt.toISOString() }));
  const snow = packs.find(snowPack)?.data;
  if (snow?.keys.length) {
    const { publishers, isSample, newestDay } = snow;
    sources.push({ kind: "snow", publishers, isSample, dataAt: middayOf(dateOfDay(newestDay)).toISOString() });
  }
  return sources;
}
