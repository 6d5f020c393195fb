import type { Point } from "@gratweg/core/geo/point";
import { mercatorX, mercatorY } from "@gratweg/core/map/tile";
import type { Coordinates } from "../../importers/osm/osm-consumer";
import { WORLD_SIZE } from "../feature-tables";

// Geometries in Web Mercator as little-endian well-known binary in hex, which is the form that COPY reads fastest.
const POINT = "0101000000";
const LINE = "0102000000";
const POLYGON = "0103000000";
const MULTIPOLYGON = "0106000000";

export function pointWkb({ lon, lat }: Point): string {
  return POINT + positions(Float64Array.of(lon, lat));
}

export function lineWkb(line: Coordinates): string {
  return LINE + countedPositions(line);
}

export function polygonWkb(rings: Coordinates[]): string {
  return POLYGON + count(rings.length) + rings.map(countedPositions).join("");
}

export function joinPolygons(polygonWkbs: string[]): string {
  return MULTIPOLYGON + count(polygonWkbs.length) + polygonWkbs.join("");
}

function count(value: number): string {
  const bytes = Buffer.allocUnsafe(4);
  bytes.writeUInt32LE(value);
  return bytes.toString("hex");
}

function countedPositions(line: Coordinates): string {
  return count(line.length / 2) + positions(line);
}

function positions(line: Coordinates): string {
  const bytes = Buffer.allocUnsafe(line.byteLength);
  for (let index = 0; index < line.length; index += 2) {
    bytes.writeDoubleLE((mercatorX(line[index]!) - 0.5) * WORLD_SIZE, index * 8);
    bytes.writeDoubleLE((0.5 - mercatorY(line[index + 1]!)) * WORLD_SIZE, index * 8 + 8);
  }
  return bytes.toString("hex");
}
