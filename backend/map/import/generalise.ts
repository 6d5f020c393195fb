import { FEATURE_ZOOMS } from "@gratweg/core/map/tile";
import { sql, type RawBuilder } from "kysely";
import type { ImportRun } from "../../importers/importer";
import { FULL_DETAIL_LEVEL, pixelSizeAt, tileSizeAt, type FeatureTable } from "../feature-tables";

export const RAW_TABLE = "map_features_raw";
export const RAW_COLUMNS = ["min_zoom", "layer", "properties", "geom"];

/** Land cover has no outline, so its edges can be coarser unseen. */
const TOLERANCE_PIXELS = sql`case when layer = 'land' then 0.9 else 0.45 end`;
/** Lines are joined within cells of half a tile: long enough to carry a name, and short enough to clip quickly. */
const CELLS_PER_TILE = 2;

const LEVELS_DOWNWARDS = Array.from(
  { length: FULL_DETAIL_LEVEL - FEATURE_ZOOMS.minzoom + 1 },
  (_, step) => FULL_DETAIL_LEVEL - step,
);

export async function createRawTable({ db }: ImportRun): Promise<void> {
  await sql`
    create temporary table ${sql.table(RAW_TABLE)} on commit drop
    as select min_zoom, layer, properties, geom from map_features_a with no data
  `.execute(db);
}

/** A hut that is mapped twice gets one icon. The places, which finish first, have found such twins. */
export async function removePlaceTwins({ db }: ImportRun): Promise<void> {
  await sql`
    delete from ${sql.table(RAW_TABLE)}
    where layer = 'place' and properties ->> 'placeId' in (select id from place_twins)
  `.execute(db);
}

/** Fills the table from the raw one, each level from the level above, so that the lower ones cost ever less. */
export async function fillLevels({ db, progress }: ImportRun, name: FeatureTable): Promise<void> {
  const table = sql.table(name);
  const indexOf = (level: number): RawBuilder<unknown> => sql.id(`${name}_level_${level}`);
  await sql`drop index if exists ${sql.join(LEVELS_DOWNWARDS.map(indexOf))}; truncate ${table}`.execute(db);

  for (const [step, level] of LEVELS_DOWNWARDS.entries()) {
    progress("Generalising the map", step / LEVELS_DOWNWARDS.length);
    const features = level === FULL_DETAIL_LEVEL ? sql.table(RAW_TABLE) : simplified(table, level);
    await sql`
      insert into ${table} ${withLinesJoined(features, level)};
      create index ${indexOf(level)} on ${table} using gist (geom) where level = ${sql.lit(level)};
    `.execute(db);
  }
  await sql`analyze ${table} (level, min_zoom, geom)`.execute(db);
}

function simplified(table: RawBuilder<unknown>, level: number): RawBuilder<unknown> {
  // Without their names, which show only in full detail, the pieces of a road are alike and join up.
  return sql`(
    select min_zoom, layer,
      case when layer in ('road', 'trail') then properties - 'name' else properties end as properties,
      ST_Simplify(geom, ${sql.lit(pixelSizeAt(level))}::float * ${TOLERANCE_PIXELS}, ST_Dimension(geom) = 1) as geom
    from ${table}
    where level = ${sql.lit(level + 1)} and min_zoom <= ${sql.lit(level)}
    offset 0
  )`;
}

function withLinesJoined(features: RawBuilder<unknown>, level: number): RawBuilder<unknown> {
  const cellSize = sql.lit(tileSizeAt(level) / CELLS_PER_TILE);
  // Joining may turn a line round, and a cliff's direction tells which side is down.
  // Geometries sort along a Hilbert curve, so a tile's rows end up on few pages.
  return sql`
    with features as materialized (select * from ${features} as source),
    lines as (
      select min_zoom, layer, properties, ST_CollectionExtract(ST_Collect(geom), 2) as geom
      from features
      where ST_Dimension(geom) = 1
      group by floor(ST_XMin(geom) / ${cellSize}), floor(ST_YMin(geom) / ${cellSize}), min_zoom, layer, properties
    )
    select ${sql.lit(level)}, * from features where ST_Dimension(geom) <> 1
    union all
    select ${sql.lit(level)}, min_zoom, layer, properties,
      case when properties ->> 'kind' = 'cliff' then geom else ST_LineMerge(geom) end
    from lines
    order by geom
  `;
}
