import type { Tags } from "@gratweg/core/map/tags";
import { contours } from "d3-contour";
import simplify from "simplify-js";
import { lengthOf, roundCorners } from "../lines";
import { TERRAIN_MARGIN_M, type Spot } from "../sheet";
import type { Grid } from "../terrain/grid";

const SHORTEST_OUTLINE_CELLS = 8;

export interface Area {
  /** The outer ring, and then its holes. */
  rings: Spot[][];
  tags: Tags;
}

/** The areas in which the grid is above 0, without specks. */
export function outline({ values, columns, rows, cellM }: Grid, tags: Tags): Area[] {
  // d3 puts a cell's value at its centre.
  const metresOf = (index: number): number => (index - 0.5) * cellM - TERRAIN_MARGIN_M;
  const isLarge = (ring: Spot[]): boolean => lengthOf(ring) >= SHORTEST_OUTLINE_CELLS * cellM;
  return contours()
    .size([columns, rows])
    .contour(values as unknown as number[], 0)
    .coordinates.map((rings) => rings.map((ring) => ring.map(([x, y]) => ({ x: metresOf(x!), y: metresOf(y!) }))))
    .filter(([outer]) => isLarge(outer!))
    .map((rings) => ({
      tags,
      rings: rings.filter(isLarge).map((ring) => roundCorners(simplify(ring, 3), 1, cellM / 2)),
    }));
}
