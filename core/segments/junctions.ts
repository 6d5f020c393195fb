import { boundsContain, boundsOf, growBounds, type Bounds } from "../geo/bounds";
import type { Segment } from "../contract/efforts";
import type { Point, Point3 } from "../geo/point";
import type { Graph } from "../routing/graph/graph";
import type { Junction } from "../routing/graph/graph-data";
import { chainId, chainLine, chainsFrom, endsSegments } from "./chains";

const MOVED_AT_MOST_M = 100;

export function junctionsWithin(graph: Graph, bounds: Bounds): Map<Junction, Point> {
  const found = new Map<Junction, Point>();
  for (const edge of graph.edgesWithin(bounds)) {
    for (let arc = 2 * edge; arc <= 2 * edge + 1; arc++) {
      if (!endsSegments(graph, graph.startOf(arc))) continue;
      const point = graph.pointAt(graph.data.edges.points[arc]!);
      if (boundsContain(bounds, point)) found.set(graph.startOf(arc), point);
    }
  }
  return found;
}

/** A stored segment's line on today's map, which is empty if the segment is gone. */
export function findSegmentLine(graph: Graph, { id, fromJunction }: Segment): Point3[] {
  const junctions = junctionsWithin(graph, growBounds(boundsOf([fromJunction]), MOVED_AT_MOST_M)).keys();
  const chain = [...junctions]
    .filter((junction) => graph.data.junctionIds[junction] === parseInt(id))
    .flatMap((junction) => chainsFrom(graph, junction))
    .find((candidate) => chainId(graph, candidate) === id);
  return chain ? chainLine(graph, chain) : [];
}
