import { bearingDeg } from "../../geo/bearing";
import { distancesAlong, pointAlong } from "../../geo/line";
import type { EdgeFacts } from "../../routing/edge-facts";
import type { Graph } from "../../routing/graph/graph";
import type { Arc } from "../../routing/graph/graph-data";
import { turnDegrees } from "../../terrain/sight";
import type { Crossing } from "./crossings";

/** A way's direction is that of its first steps: about as far as one sees in fog. */
export const SIGHT_M = 15;
/** Junctions this close are one on the ground. */
const ONE_JUNCTION_M = 7;
/** A waypoint set a few steps up a side way makes a spur that nobody walks. There and back. */
export const IDLE_SPUR_M = 30;
const SPUR_JUNCTIONS = 10;

export interface Branch {
  /** Degrees to the right of straight on. */
  angleDeg: number;
  facts: EdgeFacts;
}

/** A junction as someone sees it who arrives along the route. */
export interface JunctionView {
  fromIdx: number;
  toIdx: number;
  arrivesOn: EdgeFacts;
  taken: Branch;
  others: Branch[];
}

export function viewJunctions(graph: Graph, crossings: readonly Crossing[], distancesM: Float64Array): JunctionView[] {
  const groups: Crossing[][] = [];
  for (const crossing of crossings) {
    const group = groups.at(-1) ?? [];
    const sinceM = ({ idx }: Crossing): number => distancesM[crossing.idx]! - distancesM[idx]!;
    const endsSpur = group
      .slice(-SPUR_JUNCTIONS)
      .some((other) => other.onward === crossing.back && sinceM(other) < IDLE_SPUR_M);
    if (endsSpur || (group[0] && sinceM(group[0]) < ONE_JUNCTION_M)) group.push(crossing);
    else groups.push([crossing]);
  }
  // Going back the way one came is no choice of ways, and has a cue of its own.
  return groups.filter((group) => group[0]!.back !== group.at(-1)!.onward).map((group) => viewOf(graph, group));
}

function viewOf(graph: Graph, group: readonly Crossing[]): JunctionView {
  const [first, last] = [group[0]!, group.at(-1)!];
  const arrivingDeg = directionOfArc(graph, first.back) + 180;
  const branchOf = (arc: Arc): Branch => ({
    angleDeg: Math.round(turnDegrees(arrivingDeg, directionOfArc(graph, arc))),
    facts: graph.factsOf(arc >> 1),
  });
  const others = new Set(group.flatMap(({ onward }) => [...graph.arcsFrom(graph.startOf(onward))]));
  for (const { back, onward } of group) for (const arc of [back, onward]) others.delete(arc);
  return {
    fromIdx: first.idx,
    toIdx: last.idx,
    arrivesOn: graph.factsOf(first.back >> 1),
    taken: branchOf(last.onward),
    others: [...others].map(branchOf),
  };
}

/** Looks past gates and changes of surface, which cut a way into edges, but not past the next junction. */
function directionOfArc(graph: Graph, start: Arc): number {
  const { edges, points } = graph.data;
  const line = [graph.pointAt(edges.points[start]!)];
  let seenM = 0;
  for (let arc: Arc | undefined = start; arc !== undefined && seenM < SIGHT_M; arc = onlyWayOn(graph, arc)) {
    const step = arc & 1 ? -1 : 1;
    for (let index = edges.points[arc]!; index !== edges.points[arc ^ 1] && seenM < SIGHT_M; index += step) {
      seenM += points.stepsCm[Math.max(index, index + step)]! / 100;
      line.push(graph.pointAt(index + step));
    }
  }
  return bearingDeg(line[0]!, pointAlong(line, distancesAlong(line), SIGHT_M));
}

function onlyWayOn(graph: Graph, arc: Arc): Arc | undefined {
  const arcs = graph.arcsFrom(graph.endOf(arc));
  return arcs.length === 2 ? arcs.find((next) => next !== (arc ^ 1)) : undefined;
}
