import { least } from "d3-array";
import { boundsOf, growBounds } from "../../geo/bounds";
import { nearestOnLine } from "../../geo/line";
import { metresPerDegree, planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import type { IndexSpan } from "../../lifts/rides";
import type { Graph } from "../../routing/graph/graph";
import type { Arc, Edge } from "../../routing/graph/graph-data";
import { nearestOnEdge } from "../../routing/graph/nearest";

/** A planned line is made of the graph's own points. This allows for the rounding of a file. */
const SAME_PLACE_M = 0.2;

/** The line passes a point at which three or more ways meet. Both arcs start there. */
export interface Crossing {
  idx: number;
  back: Arc;
  onward: Arc;
}

/** Lays the line on the graph and does not route it again, so the junctions are those of the very line that was saved. */
export function findCrossings(
  graph: Graph,
  line: readonly Point[],
  rides: readonly IndexSpan[],
): { crossings: Crossing[]; isAllMapped: boolean } {
  const crossings: Crossing[] = [];
  let isAllMapped = true;
  line.forEach((point, idx) => {
    if (rides.some(({ fromIdx, toIdx }) => fromIdx <= idx && idx <= toIdx)) return;
    const edges = edgesThrough(graph, point);
    if (edges.length === 0) isAllMapped = false;
    const [before, after] = [line[idx - 1], line[idx + 1]];
    if (!before || !after) return;

    const arcs = edges
      .flatMap((edge) => [2 * edge, 2 * edge + 1])
      .filter((arc) => planeDistanceM(firstStep(graph, arc)[0], point) <= SAME_PLACE_M);
    const onward = arcTowards(graph, arcs, after);
    if (onward === undefined) return;
    const meeting = [...graph.arcsFrom(graph.startOf(onward))];
    const back = meeting.length > 2 ? arcTowards(graph, meeting, before) : undefined;
    if (back !== undefined) crossings.push({ idx, back, onward });
  });
  return { crossings, isAllMapped };
}

function edgesThrough(graph: Graph, point: Point): Edge[] {
  const scale = metresPerDegree(point.lat);
  return graph
    .edgesWithin(growBounds(boundsOf([point]), SAME_PLACE_M))
    .filter((edge) => nearestOnEdge(graph, edge, point, scale).distanceM <= SAME_PLACE_M);
}

function firstStep(graph: Graph, arc: Arc): [Point, Point] {
  const start = graph.data.edges.points[arc]!;
  return [graph.pointAt(start), graph.pointAt(start + (arc & 1 ? -1 : 1))];
}

function arcTowards(graph: Graph, arcs: readonly Arc[], neighbour: Point): Arc | undefined {
  const missM = (arc: Arc): number => nearestOnLine(firstStep(graph, arc), neighbour).offLineM;
  const nearest = least(arcs, missM);
  return nearest !== undefined && missM(nearest) <= SAME_PLACE_M ? nearest : undefined;
}
