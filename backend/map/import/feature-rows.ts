import { tileAt } from "@gratweg/core/map/tile";
import type { CopyValue } from "../../importers/copy-rows";
import type { ImportRun } from "../../importers/importer";
import type { Coordinates } from "../../importers/osm/osm-consumer";
import { FULL_DETAIL_LEVEL } from "../feature-tables";
import { RAW_COLUMNS, RAW_TABLE } from "./generalise";
import { mapFeature, type MapFeature } from "./map-feature";
import { joinPolygons, polygonWkb } from "./wkb";

const BUILDING = mapFeature("building", "building", FULL_DETAIL_LEVEL);
/** Buildings share one row for each tile of this zoom, which spares a town's tile thousands of rows. */
const BLOCK_ZOOM = 16;
const FEATURES_PER_WRITE = 100_000;

/** Gathers features, and writes them to the raw table in batches. */
export class FeatureRows {
  count = 0;
  private written = 0;
  private rows: CopyValue[][] = [];
  private readonly blocks = new Map<number, string[]>();

  constructor(private readonly run: ImportRun) {}

  add(feature: MapFeature, wkb: string): void {
    this.rows.push(rowOf(feature, wkb));
    this.count++;
  }

  addBuilding(rings: Coordinates[]): void {
    const { x, y } = tileAt({ lon: rings[0]![0]!, lat: rings[0]![1]! }, BLOCK_ZOOM);
    const key = x * 2 ** BLOCK_ZOOM + y;
    if (!this.blocks.has(key)) this.blocks.set(key, []);
    this.blocks.get(key)!.push(polygonWkb(rings));
    this.count++;
  }

  async writeIfFull(): Promise<void> {
    if (this.count - this.written >= FEATURES_PER_WRITE) await this.write();
  }

  async write(): Promise<void> {
    for (const buildings of this.blocks.values()) this.rows.push(rowOf(BUILDING, joinPolygons(buildings)));
    this.blocks.clear();
    await this.run.copy(RAW_TABLE, RAW_COLUMNS, this.rows);
    this.rows = [];
    this.written = this.count;
  }
}

function rowOf({ minZoom, layer, properties }: MapFeature, wkb: string): CopyValue[] {
  return [minZoom, layer, JSON.stringify(properties, withoutNul), wkb];
}

/** PostgreSQL's jsonb refuses the NUL character even when it is escaped. */
function withoutNul(_key: string, value: unknown): unknown {
  return typeof value === "string" ? value.replaceAll("\0", "") : value;
}
