import type { Graph } from "../graph/graph";
import type { Arc } from "../graph/graph-data";
import { measureArc, measureStep, type Measure, type Path, type Position } from "../graph/position";
import type { ArcCosts } from "./arc-costs";
import { pathWithinEdge } from "./find-path";
import { frontiersOf, OUTWARD, type Frontier, type Sense } from "./frontier";
import type { Label } from "./numbering";

/** A second measure of paths, such as time. It bounds the search, but has no say in which path is best. */
export interface Budget {
  most: number;
  spentOn: (arc: Arc, measure: Measure) => number;
}

/**
 * One search for the paths that `findPath` gives between the root and each of many positions: from the root if the
 * sense is outward, and else to it. Null for a path that is beyond the budget.
 */
export function findPaths(
  graph: Graph,
  costs: ArcCosts,
  root: Position,
  others: readonly (Position | null)[],
  { sense, budget }: { sense: Sense; budget: Budget },
): (Path | null)[] {
  const tree = new PathTree(graph, costs, root, sense, budget);
  return others.map((other) => other && tree.pathFor(other));
}

/**
 * Grows only as far as the position that is asked for needs. Junctions beyond the budget are searched on as well: one
 * may lie on the best path to a place that a worse path reaches in time.
 */
class PathTree {
  private readonly frontier: Frontier;
  /** Infinity for a junction that is not settled. */
  private readonly spentByLabel: number[] = [];
  /** No junction that is still waiting and costs more than this is within the budget. */
  private horizon = 0;

  constructor(
    private readonly graph: Graph,
    private readonly costs: ArcCosts,
    private readonly root: Position,
    private readonly sense: Sense,
    private readonly budget: Budget,
  ) {
    const frontier = (this.frontier = frontiersOf(graph)[sense]);
    frontier.startAt(root, costs);
    for (let label = 0; label < frontier.labelCount; label++) {
      if (this.spentOn(~frontier.arrivalOf(label), root) > budget.most) continue;
      this.horizon = Math.max(this.horizon, frontier.costOf(label));
    }
  }

  pathFor(other: Position): Path | null {
    const { graph, costs, frontier, root, sense } = this;
    const [from, to] = sense === OUTWARD ? [root, other] : [other, root];
    const direct = pathWithinEdge(graph, costs, from, to);
    let cost = direct?.cost ?? Infinity;
    let spent = direct ? this.budget.spentOn(direct.arcs[0]!, measureStep(graph, direct, 0)) : Infinity;
    let lastArc = -1;

    const tryBy = (arc: Arc): boolean => {
      const label = frontier.labelOf(graph.startOf(arc));
      if (!frontier.isSettled(label)) return false;
      const through = frontier.costOf(label) + costs.ofPart(arc ^ sense, measureArc(graph, arc, undefined, other));
      if (through < cost)
        [cost, spent, lastArc] = [through, this.spentByLabel[label]! + this.spentOn(arc, undefined, other), arc];
      return true;
    };
    const isInBudget = (): boolean => cost < Infinity && spent <= this.budget.most;
    for (let triedForward = false, triedBackward = false; ; this.grow()) {
      triedForward ||= tryBy(2 * other.edge);
      triedBackward ||= tryBy(2 * other.edge + 1);
      const { nextKey } = frontier;
      if (nextKey >= cost || (triedForward && triedBackward) || (nextKey > this.horizon && !isInBudget())) break;
    }

    if (!isInBudget()) return null;
    if (lastArc < 0) return direct;
    const rest = frontier.arcsTo(graph.startOf(lastArc));
    return { from, to, arcs: sense === OUTWARD ? [...rest, lastArc] : [lastArc ^ 1, ...rest], cost };
  }

  private grow(): void {
    const { frontier, spentByLabel, budget } = this;
    const { firstArcs, arcs } = this.graph.data;
    const label = frontier.settleNext();
    while (spentByLabel.length <= label) spentByLabel.push(Infinity);
    const spent = (spentByLabel[label] = this.spentUpTo(label));
    if (spent > budget.most) return;
    const junction = frontier.junctionOf(label);
    for (let index = firstArcs[junction]!; index < firstArcs[junction + 1]!; index++) {
      const cost = frontier.costOf(label) + this.costs.of(arcs[index]! ^ this.sense);
      if (cost > this.horizon && cost < Infinity && spent + this.spentOn(arcs[index]!) <= budget.most)
        this.horizon = cost;
    }
  }

  private spentUpTo(label: Label): number {
    const arrival = this.frontier.arrivalOf(label);
    if (arrival < 0) return this.spentOn(~arrival, this.root);
    const before = this.spentByLabel[this.frontier.labelOf(this.graph.startOf(arrival))]!;
    return before > this.budget.most ? Infinity : before + this.spentOn(arrival);
  }

  /** The arc leads away from the root, whichever way it is travelled. */
  private spentOn(arc: Arc, near?: Position, far?: Position): number {
    const { graph, sense } = this;
    const measure = sense === OUTWARD ? measureArc(graph, arc, near, far) : measureArc(graph, arc ^ 1, far, near);
    return this.budget.spentOn(arc ^ sense, measure);
  }
}
