import { planeDistanceM } from "../../geo/plane";
import type { Graph } from "../graph/graph";
import { measureArc, type Path, type Position } from "../graph/position";
import { spend, type Allowance } from "./allowance";
import { COST_PER_M, type ArcCosts } from "./arc-costs";
import { frontiersOf } from "./frontier";
import { goalBoundsOf } from "./goal-bounds";

/** Nearly every path costs less than this, given the straight line, so the hierarchy beyond is left alone at first. */
const LIKELY_COST = { times: 4, plusM: 3000 };
/** A steered search needs the one from the goal only to learn that the goal is cut off. */
const STEERED_INWARD = { headStart: 4, share: 1 / 32 };

/**
 * The cheapest path, by A* where the costs have bounds, and else by Dijkstra's search from both ends in turn. It stops
 * when either end runs out of junctions, so a summit that a closure cuts off is found out without a long search.
 */
export function findPath(
  graph: Graph,
  costs: ArcCosts,
  from: Position,
  to: Position,
  allowance?: Allowance,
): Path | null {
  const search = (ceiling: number): Path | null => findPathUnder(ceiling, graph, costs, from, to, allowance);
  const likelyM = LIKELY_COST.times * planeDistanceM(from.point, to.point) + LIKELY_COST.plusM;
  return (costs.bounds && search(likelyM * COST_PER_M)) ?? search(Infinity);
}

function findPathUnder(
  ceiling: number,
  graph: Graph,
  costs: ArcCosts,
  from: Position,
  to: Position,
  allowance?: Allowance,
): Path | null {
  const bounds = costs.bounds && goalBoundsOf(graph).aimAt(from, to, costs, ceiling);
  const [outward, inward] = frontiersOf(graph);
  outward.startAt(from, costs, bounds);
  inward.startAt(to, costs);

  const direct = pathWithinEdge(graph, costs, from, to);
  const { headStart, share } = bounds ? STEERED_INWARD : { headStart: 0, share: 1 };
  let cost = Math.min(ceiling, direct?.cost ?? Infinity);
  let meeting = -1;
  while ((bounds ? Math.max(outward.nextKey, inward.nextKey) : outward.nextKey + inward.nextKey) < cost) {
    spend(allowance, 1);
    const own = inward.labelCount < headStart + share * outward.labelCount ? inward : outward;
    const other = own === outward ? inward : outward;
    const label = own.settleNext();
    const junction = own.junctionOf(label);
    const through = own.costOf(label) + other.costOf(other.labelOf(junction));
    if (through >= cost) continue;
    cost = through;
    meeting = junction;
  }
  if (cost === ceiling) return null;
  return meeting < 0 ? direct : { from, to, arcs: outward.arcsTo(meeting).concat(inward.arcsTo(meeting)), cost };
}

/** The path that passes no junction, where both positions lie on one edge. */
export function pathWithinEdge(graph: Graph, costs: ArcCosts, from: Position, to: Position): Path | null {
  if (from.edge !== to.edge) return null;
  const arc = 2 * from.edge + (to.lengthCm < from.lengthCm ? 1 : 0);
  const cost = costs.ofPart(arc, measureArc(graph, arc, from, to));
  return cost === Infinity ? null : { from, to, arcs: [arc], cost };
}
