import type { Graph } from "../graph/graph";
import { measureArc, type Path, type Position } from "../graph/position";
import { spend, type Allowance } from "./allowance";
import type { ArcCosts } from "./arc-costs";
import { frontiersOf } from "./frontier";
import { LandmarkPotential } from "./landmarks";

/**
 * The cheapest path, by A* from both ends in turn. It stops when either end runs out of junctions, so a summit that a
 * limit cuts off is found out after as many steps as its own few paths have.
 */
export function findPath(
  graph: Graph,
  costs: ArcCosts,
  from: Position,
  to: Position,
  allowance?: Allowance,
): Path | null {
  const { landmarks } = costs;
  const components = landmarks?.components;
  if (components?.[graph.startOf(2 * from.edge)] !== components?.[graph.startOf(2 * to.edge)]) return null;

  const potential = landmarks && new LandmarkPotential(graph, landmarks, from, to);
  const [outward, inward] = frontiersOf(graph);
  outward.startAt(from, costs, potential);
  inward.startAt(to, costs, potential);

  const direct = pathWithinEdge(graph, costs, from, to);
  let cost = direct?.cost ?? Infinity;
  let meeting = -1;
  for (let steps = 0; outward.nextKey + inward.nextKey < cost; steps++) {
    spend(allowance, 1);
    const own = steps & 1 ? inward : outward;
    const other = steps & 1 ? outward : inward;
    const label = own.settleNext();
    const junction = own.junctionOf(label);
    const through = own.costOf(label) + other.costOf(other.labelOf(junction));
    if (through >= cost) continue;
    cost = through;
    meeting = junction;
  }
  return meeting < 0 ? direct : { from, to, arcs: outward.arcsTo(meeting).concat(inward.arcsTo(meeting)), cost };
}

/** The path that passes no junction, where both positions lie on one edge. */
export function pathWithinEdge(graph: Graph, costs: ArcCosts, from: Position, to: Position): Path | null {
  if (from.edge !== to.edge) return null;
  const arc = 2 * from.edge + (to.lengthCm < from.lengthCm ? 1 : 0);
  const cost = costs.ofPart(arc, measureArc(graph, arc, from, to));
  return cost === Infinity ? null : { from, to, arcs: [arc], cost };
}
