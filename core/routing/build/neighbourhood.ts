import { findComponents } from "../graph/components";
import type { Junction } from "../graph/graph-data";
import { leavesGround, type Draft } from "./draft";
import { listArcs } from "./index-network";

/** How far along each of its ways a junction looks to tell noise from a slope. */
const REACH_CM = 100_00;

/** What each junction sees along its ways: the next junction if that is near, or else the ground some way on. */
export interface Neighbourhood {
  /** By junction: the one that stands for it, since the copies of a barrier's point are one place. */
  places: Uint32Array;
  /** By place, and once more at the end: where its entries start in the arrays below. */
  firsts: Uint32Array;
  /** The next place, or the complement (`~point`) of a point on the ground. */
  neighbours: Int32Array;
  distancesCm: Uint32Array;
  /** Whether all its ways are tunnels or bridges. */
  isAloft(place: Junction): boolean;
}

export function findNeighbourhood(draft: Draft): Neighbourhood {
  const { edges, points, junctionCount } = draft;
  const places = findComponents(edges, junctionCount, (edge) => edges.lengthsCm[edge] === 0);
  const starts = edges.junctions.map((junction) => places[junction]!);
  const { firstArcs: firsts, arcs } = listArcs(starts, junctionCount);
  const isAloft = (arc: number): boolean => leavesGround(draft.factsOf(arc >> 1));
  const neighbours = new Int32Array(arcs.length);
  const distancesCm = new Uint32Array(arcs.length);
  arcs.forEach((arc, index) => {
    const reachCm = isAloft(arc) ? Infinity : REACH_CM;
    const end = edges.points[arc ^ 1]!;
    let point = edges.points[arc]!;
    while (point !== end && distancesCm[index]! < reachCm) {
      distancesCm[index]! += points.stepsCm[arc & 1 ? point-- : ++point]!;
    }
    neighbours[index] = point === end ? starts[arc ^ 1]! : ~point;
  });
  return {
    places,
    firsts,
    neighbours,
    distancesCm,
    isAloft: (place) => arcs.subarray(firsts[place], firsts[place + 1]).every(isAloft),
  };
}
