import type { Region } from "@gratweg/core/contract/map";
import type { Point } from "@gratweg/core/geo/point";
import { tileAt } from "@gratweg/core/map/tile";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import { tileSizeAt } from "../feature-tables";

const FINEST_ZOOM = 17;
const MAX_CELLS = 20_000;
const ROW_LENGTH = 2 ** FINEST_ZOOM;
/** Pathless land between ways up to twice this many cells apart still belongs to the region. */
const BRIDGED_CELLS = 8;
/** Extracts hold stray pieces from far away. A part under this share of the largest is taken for one. */
const MIN_PART_SHARE = 0.02;

/** Where the data is, as a set of tiles that grow coarser as the region grows. */
export class Coverage {
  private zoom = FINEST_ZOOM;
  private cells = new Set<number>();

  add(point: Point): void {
    const { x, y } = tileAt(point, this.zoom);
    this.cells.add(y * ROW_LENGTH + x);
    if (this.cells.size > MAX_CELLS) this.coarsen();
  }

  async outline(db: Db): Promise<Region["outline"]> {
    const cell = sql.lit(tileSizeAt(this.zoom));
    const { rows } = await sql<{ outline: Region["outline"] }>`
      with cells as (
        select cell % ${ROW_LENGTH} as x, cell / ${ROW_LENGTH} as y, cell - row_number() over (order by cell) as run
        from unnest(${[...this.cells]}::bigint[]) as cell
      ),
      runs as (
        select ST_SetSRID(ST_Extent(ST_TileEnvelope(${this.zoom}, x::int, y::int)), 3857) as geom from cells group by run
      ),
      grown as (select (ST_Dump(ST_Union(ST_Buffer(geom, ${cell} * ${BRIDGED_CELLS})))).geom from runs),
      parts as (
        select ST_Buffer(ST_MakePolygon(ST_ExteriorRing(geom)), ${cell} * (0.5 - ${BRIDGED_CELLS})) as geom from grown
      )
      select ST_AsGeoJSON(
        ST_Transform(ST_Multi(ST_Union(ST_Buffer(ST_ChaikinSmoothing(ST_SimplifyPreserveTopology(geom, ${cell} / 2), 2), 0))), 4326),
        5
      )::json as outline
      from parts
      where ST_Area(geom) >= (select max(ST_Area(geom)) * ${MIN_PART_SHARE} from parts)
    `.execute(db);
    return rows[0]!.outline;
  }

  get isEmpty(): boolean {
    return this.cells.size === 0;
  }

  private coarsen(): void {
    const parentOf = (cell: number): number =>
      Math.floor(cell / ROW_LENGTH / 2) * ROW_LENGTH + Math.floor((cell % ROW_LENGTH) / 2);
    this.cells = new Set(Array.from(this.cells, parentOf));
    this.zoom--;
  }
}
