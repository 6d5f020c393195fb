import FlatQueue from "flatqueue";
import { measureArc } from "../graph/position";

/** The textbook search, which shares nothing with the fast one but the costs. Returns the least cost to a position. */
export function plainDijkstra(graph, costs, from) {
  const least = new Float64Array(graph.junctionCount).fill(Infinity);
  const queue = new FlatQueue();
  const reach = (junction, cost) => cost < least[junction] && queue.push(junction, (least[junction] = cost));
  const part = (arc, start, end) => costs.ofPart(arc, measureArc(graph, arc, start, end));
  const arcsOf = ({ edge }) => [2 * edge, 2 * edge + 1];

  for (const arc of arcsOf(from)) reach(graph.endOf(arc), part(arc, from, undefined));
  while (queue.length > 0) {
    const junction = queue.pop();
    for (const arc of graph.arcsFrom(junction)) reach(graph.endOf(arc), least[junction] + costs.of(arc));
  }
  return (to) => {
    const within = to.edge === from.edge ? part(arcsOf(to)[Number(to.lengthCm < from.lengthCm)], from, to) : Infinity;
    return Math.min(within, ...arcsOf(to).map((arc) => least[graph.startOf(arc)] + part(arc, undefined, to)));
  };
}
