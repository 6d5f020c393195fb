import type { Graph } from "../graph/graph";
import type { Arc } from "../graph/graph-data";
import { measureArc, type Measure, type Path, type Position } from "../graph/position";
import type { ArcCosts } from "./arc-costs";
import { pathWithinEdge } from "./find-path";
import { frontiersOf, OUTWARD, type Sense } from "./frontier";

/** A second measure of paths, such as time. It bounds the search, but has no say in which path is best. */
export interface Budget {
  most: number;
  spentOn: (arc: Arc, measure: Measure) => number;
}

/**
 * One search for the paths that `findPath` gives between the root and each of many positions: from the root if the
 * sense is outward, and else to it. Every path within the budget is found; one beyond it may be, or may be null.
 */
export function findPaths(
  graph: Graph,
  costs: ArcCosts,
  root: Position,
  others: readonly (Position | null)[],
  { sense, budget }: { sense: Sense; budget: Budget },
): (Path | null)[] {
  const frontier = frontiersOf(graph)[sense];
  const { firstArcs, arcs } = graph.data;
  const isOutward = sense === OUTWARD;
  const spentByLabel: number[] = [];
  const costOrZero = (arc: Arc): number => (costs.allows(arc) ? costs.of(arc) : 0);

  // Junctions beyond the budget are searched on as well: one may lie on the best path to a place that a worse path
  // reaches in time. Past the dearest arc that leaves a junction within the budget, none can.
  let horizon = Math.max(costOrZero(2 * root.edge), costOrZero(2 * root.edge + 1));
  frontier.startAt(root, costs);
  while (frontier.nextKey <= horizon) {
    const label = frontier.settleNext();
    const arrival = frontier.arrivalOf(label);
    const before = arrival < 0 ? 0 : spentByLabel[frontier.labelOf(graph.startOf(arrival))]!;
    while (spentByLabel.length <= label) spentByLabel.push(Infinity);
    if (before > budget.most) continue;

    const arc = (arrival < 0 ? ~arrival : arrival) ^ sense;
    const start = arrival < 0 ? root : undefined;
    const measure = isOutward ? measureArc(graph, arc, start) : measureArc(graph, arc, undefined, start);
    spentByLabel[label] = before + budget.spentOn(arc, measure);
    if (spentByLabel[label] > budget.most) continue;
    const junction = frontier.junctionOf(label);
    for (let index = firstArcs[junction]!; index < firstArcs[junction + 1]!; index++) {
      horizon = Math.max(horizon, frontier.costOf(label) + costOrZero(arcs[index]! ^ sense));
    }
  }

  return others.map((other) => {
    if (!other) return null;
    const [from, to] = isOutward ? [root, other] : [other, root];
    const direct = pathWithinEdge(graph, costs, from, to);
    const [forward, backward] = [2 * other.edge, 2 * other.edge + 1].map((arc) => {
      const label = frontier.labelOf(graph.startOf(arc));
      const cost = frontier.costOf(label) + costs.ofPart(arc ^ sense, measureArc(graph, arc, undefined, other));
      return { arc, label, cost };
    });
    const { arc, label, cost } = forward!.cost <= backward!.cost ? forward! : backward!;
    if (cost >= (direct?.cost ?? Infinity)) return direct;
    if (!frontier.isSettled(label) || spentByLabel[label]! > budget.most) return null;
    const rest = frontier.arcsTo(graph.startOf(arc));
    return { from, to, arcs: isOutward ? [...rest, arc] : [arc ^ 1, ...rest], cost };
  });
}
