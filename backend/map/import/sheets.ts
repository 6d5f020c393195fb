import { join } from "node:path";
import { mercatorX, mercatorY, tileKey } from "@gratweg/core/map/tile";
import { clamp } from "@gratweg/core/math/interpolate";
import type { PbfReader } from "pbf";
import type { Coordinates } from "../../importers/osm/osm-consumer";
import { FULL_DETAIL_ZOOM, type MapFeature } from "./map-feature";
import { Piles } from "./piles";
import { readShape, TILE_MARGIN, writeShape, type Shape, type Sheet } from "./sheet";

/** Finest first. More zooms on a sheet would make it too large for the garbage collector's cheap young generation. */
const SHEET_ZOOMS = [
  { z: FULL_DETAIL_ZOOM, lastZoom: 14 },
  { z: 11, lastZoom: 12 },
  { z: 9, lastZoom: 10 },
  { z: 7, lastZoom: 8 },
  { z: 4, lastZoom: 6 },
];
/** The sheets within one tile of so many zooms less share a pile, which keeps the reads few and long. */
const PILE_DEPTH = 3;
/** As a share of the world: 420 km in the Alps. A wider way has a misplaced node, and would fill endless tiles. */
const MAX_SPAN = 1 / 64;

/** Things that the tiles say the same of. */
export interface LikeShapes {
  feature: MapFeature;
  shapes: Shape[];
}

/** Sorts features, which come in no order of place, onto every sheet that shows them. */
export class Sheets {
  featureCount = 0;
  private readonly piles: Piles;
  private readonly sheets: Sheet[] = [];
  private readonly numberByKey = new Map<number, number>();

  constructor(scratchDirectory: string) {
    this.piles = new Piles(join(scratchDirectory, "map-sheets"));
  }

  add({ layer, minZoom, properties }: MapFeature, rings: Coordinates[]): void {
    const projected = rings.map(project);
    const { west, north, east, south } = extentOf(projected[0]!);
    if (Math.max(east - west, south - north) > MAX_SPAN) return;
    const heading = JSON.stringify([layer, minZoom, properties]);
    for (const { z, lastZoom } of SHEET_ZOOMS) {
      if (lastZoom < minZoom) break;
      for (let x = sheetAt(z, west, -TILE_MARGIN); x <= sheetAt(z, east, TILE_MARGIN); x++) {
        for (let y = sheetAt(z, north, -TILE_MARGIN); y <= sheetAt(z, south, TILE_MARGIN); y++) {
          this.addTo({ z, x, y, lastZoom }, heading, projected);
        }
      }
    }
    this.featureCount++;
  }

  writeIfFull(): Promise<void> {
    return this.piles.writeIfFull();
  }

  async *drain(): AsyncGenerator<{ sheet: Sheet; contents: LikeShapes[]; shareDone: number }> {
    for await (const { records, shareDone } of this.piles.drain()) {
      const startsBySheet = new Map<number, number[]>();
      while (records.pos < records.length) {
        const sheetNumber = records.readVarint();
        const length = records.readVarint();
        if (!startsBySheet.has(sheetNumber)) startsBySheet.set(sheetNumber, []);
        startsBySheet.get(sheetNumber)!.push(records.pos);
        records.pos += length;
      }
      for (const [sheetNumber, starts] of startsBySheet) {
        yield { sheet: this.sheets[sheetNumber]!, contents: readContents(records, starts), shareDone };
      }
    }
  }

  private addTo(sheet: Sheet, heading: string, rings: number[][]): void {
    const key = tileKey(sheet);
    if (!this.numberByKey.has(key)) this.numberByKey.set(key, this.sheets.push(sheet) - 1);
    this.piles.add(tileKey({ z: sheet.z, x: sheet.x >> PILE_DEPTH, y: sheet.y >> PILE_DEPTH }), (writer) => {
      writer.writeVarint(this.numberByKey.get(key)!);
      writer.writeRawMessage(() => {
        writer.writeString(heading);
        writeShape(writer, sheet, rings);
      }, undefined);
    });
  }
}

function readContents(records: PbfReader, starts: number[]): LikeShapes[] {
  const byHeading = new Map<string, LikeShapes>();
  for (const start of starts) {
    records.pos = start;
    const heading = records.readString();
    if (!byHeading.has(heading)) {
      const [layer, minZoom, properties] = JSON.parse(heading) as unknown[];
      byHeading.set(heading, { feature: { layer, minZoom, properties } as MapFeature, shapes: [] });
    }
    byHeading.get(heading)!.shapes.push(readShape(records));
  }
  return [...byHeading.values()];
}

function sheetAt(z: number, mercator: number, margin: number): number {
  return clamp(Math.floor(mercator * (1 << z) + margin), 0, (1 << z) - 1);
}

function project(ring: Coordinates): number[] {
  const projected: number[] = [];
  for (let at = 0; at < ring.length; at += 2)
    projected.push(mercatorX(ring[at]!), clamp(mercatorY(ring[at + 1]!), 0, 1));
  return projected;
}

function extentOf(ring: number[]): Record<"west" | "north" | "east" | "south", number> {
  const extent = { west: Infinity, north: Infinity, east: -Infinity, south: -Infinity };
  for (let at = 0; at < ring.length; at += 2) {
    extent.west = Math.min(extent.west, ring[at]!);
    extent.east = Math.max(extent.east, ring[at]!);
    extent.north = Math.min(extent.north, ring[at + 1]!);
    extent.south = Math.max(extent.south, ring[at + 1]!);
  }
  return extent;
}
