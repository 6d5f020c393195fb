import { boundsContain, boundsOf, type Bounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import type { Coordinates } from "./osm-consumer";
import { closeChains, joinLines } from "./rings";

interface Ring {
  coordinates: Coordinates;
  bounds: Bounds;
  /** Set for an outer ring: itself and its holes. */
  polygon?: Coordinates[];
}

export interface MemberLines {
  outer: Coordinates[];
  inner: Coordinates[];
  /** Whether the extracts lack some of the members or of their nodes. */
  isCut: boolean;
}

/** Each polygon is an outer ring and then its holes. */
export function assemblePolygons({ outer, inner, isCut }: MemberLines): Coordinates[][] {
  // Roles are often missing or wrong, so a whole relation is judged by its shape alone.
  const whole = isCut ? undefined : joinLines([...outer, ...inner]);
  if (whole?.chains.length === 0) return nest(whole.rings, new Set());
  const holes = mendedRings(inner);
  return nest([...mendedRings(outer), ...holes], new Set(holes));
}

function mendedRings(lines: Coordinates[]): Coordinates[] {
  const { rings, chains } = joinLines(lines);
  return [...rings, ...closeChains(chains)];
}

/** A ring directly within an outer ring is a hole. Of `holesOnly`, none becomes an outer ring: an island is no lake. */
function nest(outlines: Coordinates[], holesOnly: Set<Coordinates>): Coordinates[][] {
  const rings = outlines.map((coordinates): Ring => ({ coordinates, bounds: boundsOf(pointsOf(coordinates)) }));
  const placed: Ring[] = [];
  for (const ring of rings.sort((a, b) => sizeOf(b.bounds) - sizeOf(a.bounds))) {
    const parent = placed.findLast((larger) => surrounds(larger, ring));
    if (parent?.polygon) parent.polygon.push(ring.coordinates);
    else if (!holesOnly.has(ring.coordinates)) ring.polygon = [ring.coordinates];
    placed.push(ring);
  }
  return placed.flatMap(({ polygon }) => (polygon ? [polygon] : []));
}

/** Judged at a point that the rings do not share, starting from the middle, which is far from a mended ring's cut. */
function surrounds(larger: Ring, { coordinates }: Ring): boolean {
  const count = coordinates.length / 2;
  for (let step = 0; step < count; step++) {
    const index = 2 * ((step + (count >> 1)) % count);
    const point = { lon: coordinates[index]!, lat: coordinates[index + 1]! };
    const side = boundsContain(larger.bounds, point) ? sideOf(point, larger.coordinates) : "outside";
    if (side !== "corner") return side === "inside";
  }
  return true;
}

function sideOf({ lat, lon }: Point, ring: Coordinates): "inside" | "outside" | "corner" {
  let isInside = false;
  for (let index = 2; index < ring.length; index += 2) {
    const fromX = ring[index - 2]! - lon;
    const fromY = ring[index - 1]! - lat;
    const toX = ring[index]! - lon;
    const toY = ring[index + 1]! - lat;
    if (toX === 0 && toY === 0) return "corner";
    if (fromY > 0 !== toY > 0 && fromX - (fromY * (toX - fromX)) / (toY - fromY) > 0) isInside = !isInside;
  }
  return isInside ? "inside" : "outside";
}

function* pointsOf(line: Coordinates): Generator<Point> {
  for (let index = 0; index < line.length; index += 2) yield { lon: line[index]!, lat: line[index + 1]! };
}

function sizeOf([west, south, east, north]: Bounds): number {
  return (east - west) * (north - south);
}
