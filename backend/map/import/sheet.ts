import { VECTOR_TILE_PIXELS, type Tile } from "@gratweg/core/map/tile";
import type { PbfReader, PbfWriter } from "pbf";
import { FULL_DETAIL_ZOOM } from "./map-feature";

/** One tile's ground, with all that the tiles within it show down to `lastZoom`. */
export interface Sheet extends Tile {
  lastZoom: number;
}

/** From 0 at a sheet's north-west corner to 1 at its south-east. */
export type Position = [x: number, y: number];
/** A polygon's rings, or one line, or one line of one point. */
export type Shape = Position[][];

/** How far a tile reaches into its neighbours, as a share of its width: more than half of the widest line. */
export const TILE_MARGIN = 1 / 64;

/** Positions are stored as whole steps, so many across a sheet. */
const STEPS = 2 ** 16;
const MARGIN_STEPS = STEPS * TILE_MARGIN;
/** Overviews keep no point this near to the one before, which lets a sheet of the whole Alps fit in memory. */
const OVERVIEW_SPACING_PIXELS = 0.4;

/** Writes the points that the sheet needs of rings given as x, y, x, y, … in Web Mercator from 0 to 1. */
export function writeShape(writer: PbfWriter, sheet: Sheet, rings: number[][]): void {
  writer.writeVarint(rings.length);
  for (const ring of rings) writer.writeRawMessage(writeRing, { sheet, ring });
}

function writeRing({ sheet, ring }: { sheet: Sheet; ring: number[] }, writer: PbfWriter): void {
  const stepsPerWorld = STEPS * (1 << sheet.z);
  const stepsPerPixel = STEPS / (VECTOR_TILE_PIXELS << (sheet.lastZoom - sheet.z));
  const spacing = sheet.z >= FULL_DETAIL_ZOOM ? 0 : OVERVIEW_SPACING_PIXELS * stepsPerPixel;
  let keptX = 0;
  let keptY = 0;
  for (let at = 0; at < ring.length; at += 2) {
    const x = Math.round(ring[at]! * stepsPerWorld - sheet.x * STEPS);
    const y = Math.round(ring[at + 1]! * stepsPerWorld - sheet.y * STEPS);
    if (at > 0 && at < ring.length - 2) {
      if ((x - keptX) * (x - keptX) + (y - keptY) * (y - keptY) <= spacing * spacing) continue;
      // A corner that lies wholly beyond one edge can be cut off unseen, so a vast forest costs each sheet little.
      const nextX = ring[at + 2]! * stepsPerWorld - sheet.x * STEPS;
      const nextY = ring[at + 3]! * stepsPerWorld - sheet.y * STEPS;
      if (edgesPassed(keptX, keptY) & edgesPassed(x, y) & edgesPassed(nextX, nextY)) continue;
    }
    writer.writeSVarint(x - keptX);
    writer.writeSVarint(y - keptY);
    keptX = x;
    keptY = y;
  }
}

export function readShape(reader: PbfReader): Shape {
  const shape: Shape = [];
  for (let rings = reader.readVarint(); rings > 0; rings--) {
    const ring: Position[] = [];
    for (let end = reader.readVarint() + reader.pos, x = 0, y = 0; reader.pos < end;) {
      x += reader.readSVarint();
      y += reader.readSVarint();
      ring.push([x / STEPS, y / STEPS]);
    }
    shape.push(ring);
  }
  return shape;
}

/** A bit for each edge of the sheet's margin that the point lies beyond. */
function edgesPassed(x: number, y: number): number {
  return sidePassed(x) | (sidePassed(y) << 2);
}

function sidePassed(steps: number): number {
  return steps < -MARGIN_STEPS ? 1 : steps > STEPS + MARGIN_STEPS ? 2 : 0;
}
