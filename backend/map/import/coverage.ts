import type { Region } from "@gratweg/core/contract/map";
import type { Point } from "@gratweg/core/geo/point";
import { tileAt } from "@gratweg/core/map/tile";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import type { Coordinates } from "../../importers/osm/osm-consumer";
import { tileSizeAt } from "../tile-sizes";

const FINEST_ZOOM = 17;
const MAX_CELLS = 20_000;
const ROW_LENGTH = 2 ** FINEST_ZOOM;
/** Pathless land between ways up to twice this many cells apart still belongs to the region. */
const BRIDGED_CELLS = 10;
/** Extracts hold stray pieces from far away. In square metres of Web Mercator: about 20 km² in the Alps. */
const MAX_STRAY_AREA = 40e6;

/** Where the data is, as a set of tiles that grow coarser as the region grows. */
export class Coverage {
  private zoom = FINEST_ZOOM;
  private cells = new Set<number>();

  add(point: Point): void {
    const { x, y } = tileAt(point, this.zoom);
    this.cells.add(y * ROW_LENGTH + x);
    if (this.cells.size > MAX_CELLS) this.coarsen();
  }

  addLine(line: Coordinates): void {
    for (let index = 0; index < line.length; index += 2) this.add({ lon: line[index]!, lat: line[index + 1]! });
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
        select ST_Buffer(ST_MakePolygon(ST_ExteriorRing(geom)), ${cell} * (0.1 - ${BRIDGED_CELLS})) as geom from grown
      ),
      rounded as (
        select ST_Buffer(ST_SimplifyPreserveTopology(geom, ${cell} / 3), ${cell}) as geom
        from parts
        where ST_Area(geom) >= (select least(max(ST_Area(geom)), ${MAX_STRAY_AREA}) from parts)
      )
      select ST_AsGeoJSON(ST_Transform(ST_Multi(ST_Union(geom)), 4326), 5)::json as outline from rounded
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
