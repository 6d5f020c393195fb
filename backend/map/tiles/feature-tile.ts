import { FEATURE_ZOOMS, VECTOR_TILE_EXTENT, type Tile } from "@gratweg/core/map/tile";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import { FULL_DETAIL_LEVEL, tileSizeAt, WORLD_SIZE, type FeatureTable } from "../feature-tables";
import { planForGeometry } from "../geometry-plans";

/** The last zoom's tiles are enlarged sixteen times, where a coarser grid would skew the houses. */
const LAST_ZOOM_EXTENT = 8192;
/** As a share of the tile: more than half of the widest line. */
const MARGIN = 1 / 64;

export function cutFeatureTile(db: Db, table: FeatureTable, { z, x, y }: Tile): Promise<Uint8Array> {
  const extent = z === FEATURE_ZOOMS.maxzoom ? LAST_ZOOM_EXTENT : VECTOR_TILE_EXTENT;
  const size = tileSizeAt(z);
  const [west, north, scale] = [x * size - WORLD_SIZE / 2, WORLD_SIZE / 2 - y * size, extent / size];
  const envelope = sql`ST_TileEnvelope(${z}, ${x}, ${y})`;
  const reach = sql`ST_Expand(${envelope}, ${size * MARGIN})`;
  // ST_AsMVTGeom repairs each polygon, which is most of its time. Those that need no clipping are only scaled.
  const query = sql<{ tile: Buffer }>`
    with features as materialized (
      select layer, properties,
        case when geom @ ${reach} and ST_Dimension(geom) = 2
          then ST_ForcePolygonCCW(ST_SnapToGrid(ST_TransScale(geom, ${-west}, ${-north}, ${scale}, ${-scale}), 1))
          else ST_AsMVTGeom(geom, ${envelope}, ${extent}, ${extent * MARGIN})
        end as geom
      from ${sql.table(table)}
      where level = ${sql.lit(Math.min(z, FULL_DETAIL_LEVEL))} and min_zoom <= ${z} and geom && ${reach}
    )
    select ST_AsMVT(feature, layer, ${extent}) as tile
    from features, lateral (select properties, geom) as feature
    where not ST_IsEmpty(features.geom)
    group by layer
    order by layer
  `;
  return db.transaction().execute(async (transaction) => {
    await planForGeometry(transaction);
    const { rows } = await query.execute(transaction);
    return Buffer.concat(rows.map(({ tile }) => tile));
  });
}
