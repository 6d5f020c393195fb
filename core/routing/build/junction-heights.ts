import { clamp } from "../../math/interpolate";
import { findComponents } from "../graph/components";
import type { Arc, Junction } from "../graph/graph-data";
import { leavesGround, type Draft } from "./draft";

/** How far along each of its ways a junction looks to tell noise from a slope. */
const REACH_CM = 100_00;
const SMOOTHING_ROUNDS = 12;
const SETTLED_M = 1e-5;
const MAX_LEVELLING_ROUNDS = 100_000;

/**
 * One height for each junction, shared by all its edges. Each moves towards the line between its neighbours: on the
 * ground by at most `slackM`, and inside a tunnel or on a bridge all the way.
 */
export function findJunctionHeights(draft: Draft, ground: Float32Array, slackM: number): Float64Array {
  const { edges, firstArcs, arcs, junctionCount } = draft;
  const groundAt = (junction: Junction): number => ground[edges.points[arcs[firstArcs[junction]!]!]!]!;
  const heights = new Float64Array(junctionCount).map((_, junction) => groundAt(junction));
  const isAloft = (arc: Arc): boolean => leavesGround(draft.factsOf(arc >> 1));

  const betweenNeighbours = (junction: Junction): number => {
    let sum = 0;
    let weights = 0;
    for (let index = firstArcs[junction]!; index < firstArcs[junction + 1]!; index++) {
      let arc = arcs[index]!;
      // The copies of a barrier's point are one place, so look past them.
      for (let passed = 0; passed < 2 && edges.lengthsCm[arc >> 1] === 0; passed++) arc = onwardArc(draft, arc);
      const end = edges.points[arc ^ 1]!;
      let point = isAloft(arc) ? end : edges.points[arc]!;
      let distanceCm = isAloft(arc) ? edges.lengthsCm[arc >> 1]! : 0;
      while (point !== end && distanceCm < REACH_CM) distanceCm += draft.points.stepsCm[arc & 1 ? point-- : ++point]!;
      const height = point === end ? heights[edges.junctions[arc ^ 1]!]! : ground[point]!;
      if (Number.isNaN(height) || distanceCm === 0) continue;
      sum += height / distanceCm;
      weights += 1 / distanceCm;
    }
    return weights > 0 ? sum / weights : heights[junction]!;
  };

  const grounded: Junction[] = [];
  let aloft: Junction[] = [];
  for (let junction = 0; junction < junctionCount; junction++) {
    if (Number.isNaN(heights[junction])) continue;
    const own = arcs.subarray(firstArcs[junction], firstArcs[junction + 1]);
    if (own.every(isAloft)) aloft.push(junction);
    // A dead end has neighbours on one side only, and is often a summit.
    else if (own.length > 1) grounded.push(junction);
  }

  const isFree = new Set(aloft);
  const level = (): void => {
    aloft = [...isFree];
    for (let round = 0; aloft.length > 0 && round < MAX_LEVELLING_ROUNDS; round++) {
      const unsettled = new Set<Junction>();
      for (const junction of aloft) {
        const before = heights[junction]!;
        heights[junction] = betweenNeighbours(junction);
        if (Math.abs(heights[junction] - before) < SETTLED_M) continue;
        for (let index = firstArcs[junction]!; index < firstArcs[junction + 1]!; index++) {
          const neighbour = edges.junctions[arcs[index]! ^ 1]!;
          if (isFree.has(neighbour)) unsettled.add(neighbour);
        }
      }
      aloft = [...unsettled];
    }
  };

  level();
  for (let round = 0; round < SMOOTHING_ROUNDS; round++) {
    for (const junction of grounded) {
      heights[junction] = clamp(betweenNeighbours(junction), groundAt(junction) - slackM, groundAt(junction) + slackM);
    }
  }
  level();

  const places = findComponents(edges, junctionCount, (edge) => edges.lengthsCm[edge] === 0);
  return heights.map((_, junction) => heights[places[junction]!]!);
}

/** The arc that carries on where only two edges meet, or else the same arc. */
function onwardArc({ edges, firstArcs, arcs }: Draft, arc: Arc): Arc {
  const junction = edges.junctions[arc ^ 1]!;
  const first = firstArcs[junction]!;
  if (firstArcs[junction + 1]! - first !== 2) return arc;
  return arcs[first] === (arc ^ 1) ? arcs[first + 1]! : arcs[first]!;
}
