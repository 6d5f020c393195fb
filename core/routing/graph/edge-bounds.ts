import type { Bounds } from "../../geo/bounds";
import type { Edge, Network } from "./graph-data";

/** Edges that follow one another lie together, so they share a box of the index, which makes it this much smaller. */
export const EDGES_PER_BOX = 4;

/** In stored units, of the edges from the first up to the end. */
export function boundsOfEdges({ edges, points: { lats, lons } }: Network, first: Edge, end: Edge): Bounds {
  let west = lons[edges.points[2 * first]!]!;
  let south = lats[edges.points[2 * first]!]!;
  let east = west;
  let north = south;
  for (let edge = first; edge < end; edge++) {
    for (let point = edges.points[2 * edge]!, last = edges.points[2 * edge + 1]!; point <= last; point++) {
      west = Math.min(west, lons[point]!);
      south = Math.min(south, lats[point]!);
      east = Math.max(east, lons[point]!);
      north = Math.max(north, lats[point]!);
    }
  }
  return [west, south, east, north];
}
