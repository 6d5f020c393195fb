import { min, sum } from "d3-array";
import type { Point3 } from "../geo/point";
import type { Graph } from "../routing/graph/graph";
import type { Arc, Junction } from "../routing/graph/graph-data";

/** The arcs of a segment, in order. */
export type Chain = Arc[];

/** Where ways fork or end. The graph is also cut where tags change or a gate stands, which no walker would notice. */
export function endsSegments(graph: Graph, junction: Junction): boolean {
  const { firstArcs } = graph.data;
  return firstArcs[junction + 1]! - firstArcs[junction]! !== 2;
}

export function chainsFrom(graph: Graph, junction: Junction): Chain[] {
  return Array.from(graph.arcsFrom(junction), (first) => {
    const chain = [first];
    for (let arc = first; !endsSegments(graph, graph.endOf(arc)); chain.push(arc)) {
      const onward = graph.arcsFrom(graph.endOf(arc));
      arc = onward[0] === (arc ^ 1) ? onward[1]! : onward[0]!;
    }
    return chain;
  });
}

export function endOfChain(graph: Graph, chain: Chain): Junction {
  return graph.endOf(chain[chain.length - 1]!);
}

export function chainLine(graph: Graph, chain: Chain): Point3[] {
  const { points } = graph.data.edges;
  const line = [graph.pointAt(points[chain[0]!]!)];
  for (const arc of chain) {
    const step = arc & 1 ? -1 : 1;
    for (let index = points[arc]!; index !== points[arc ^ 1];) line.push(graph.pointAt((index += step)));
  }
  return line;
}

/**
 * Made of the OpenStreetMap nodes at its ends, so it outlasts redrawing, retagging, splitting and reversing. Of several
 * segments between two nodes the one with the oldest way comes first, so one that is mapped later renames no other.
 */
export function chainId(graph: Graph, chain: Chain): string {
  const { junctionIds, edges } = graph.data;
  const [from, to] = [graph.startOf(chain[0]!), endOfChain(graph, chain)];
  const oldestWay = (arcs: Chain): number => min(arcs, (arc) => edges.wayIds[arc >> 1])!;
  const rank = chainsFrom(graph, from)
    .filter((other) => endOfChain(graph, other) === to)
    .sort((a, b) => oldestWay(a) - oldestWay(b) || signedArea(chainLine(graph, a)) - signedArea(chainLine(graph, b)))
    .findIndex(([first]) => first === chain[0]);
  return [junctionIds[from], junctionIds[to], ...(rank > 0 ? [rank + 1] : [])].join("_");
}

/** Tells the two halves of a ring, and the two ways round a loop, apart. */
function signedArea(line: readonly Point3[]): number {
  return sum(line.slice(1), (to, index) => (to.lon - line[index]!.lon) * (to.lat + line[index]!.lat));
}
