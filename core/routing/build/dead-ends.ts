import type { Graph } from "../graph/graph";
import type { Junction } from "../graph/graph-data";

/** Takes out of `used` the branches that lead nowhere, from their tips inwards, and visits their junctions. */
export function trimDeadEnds(graph: Graph, used: Uint8Array, visit: (junction: Junction) => void): void {
  const { firstArcs, arcs, edges } = graph.data;
  const degrees = new Uint32Array(graph.junctionCount);
  edges.junctions.forEach((junction, arc) => (degrees[junction]! += used[arc >> 1]!));
  for (let tip = 0; tip < graph.junctionCount; tip++) {
    for (let junction = tip; degrees[junction] === 1;) {
      let index = firstArcs[junction]!;
      while (!used[arcs[index]! >> 1]) index++;
      visit(junction);
      used[arcs[index]! >> 1] = degrees[junction] = 0;
      junction = graph.endOf(arcs[index]!);
      degrees[junction]!--;
    }
  }
}
