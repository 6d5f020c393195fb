import { planeDistanceM } from "../../geo/plane";
import type { Graph } from "../graph/graph";
import type { Junction } from "../graph/graph-data";
import { measureArc, type Path, type Position } from "../graph/position";
import { spend, type Allowance } from "./allowance";
import { COST_PER_M, type ArcCosts } from "./arc-costs";
import { frontiersOf, INWARD, OUTWARD, type Frontier, type Sense } from "./frontier";
import { goalBoundsOf, type GoalBounds, type Reach } from "./goal-bounds";
import type { Label } from "./numbering";

/** Nearly every path costs less than this, given the straight line, so the hierarchy beyond is left alone at first. */
const LIKELY_COST = { times: 4, plusM: 3000 };
const TRIED_FACTORS = [1, 2];
/** A steered search needs the one from its goal only to learn that the goal is cut off. */
const STEERED = { headStart: 2, share: 1 / 32 };
const UNSTEERED = { headStart: 0, share: 1 };

/** The cheapest path. */
export function findPath(
  graph: Graph,
  costs: ArcCosts,
  from: Position,
  to: Position,
  allowance?: Allowance,
): Path | null {
  const likelyM = LIKELY_COST.times * planeDistanceM(from.point, to.point) + LIKELY_COST.plusM;
  for (const factor of costs.bounds ? TRIED_FACTORS : []) {
    const goal = new Goal(graph, costs, to, INWARD, { start: from.point, ceiling: factor * likelyM * COST_PER_M });
    const path = goal.pathFor(from, allowance);
    if (path || goal.isCutOff) return path;
  }
  return new Goal(graph, costs, to, INWARD).pathFor(from, allowance);
}

/**
 * The cheapest paths between the root and positions that lie far apart, where `findPaths` would search all between
 * them. Each search ends where it joins an earlier path. It holds until the thread's next search of another kind.
 */
export function farPathFinder(
  graph: Graph,
  costs: ArcCosts,
  root: Position,
  sense: Sense,
): (other: Position) => Path | null {
  const goal = new Goal(graph, costs, root, sense);
  return (other) => {
    const path = goal.pathFor(other);
    goal.learnFrom(path);
    return path;
  };
}

/**
 * What searches head for: by A* where the costs have bounds, and else by Dijkstra's search from both ends in turn. They
 * stop when either end runs out of junctions, so a summit that a closure cuts off is found out without a long search.
 */
class Goal {
  private readonly near: Frontier;
  private readonly far: Frontier;
  private readonly bounds: GoalBounds | undefined;
  /** Of the best path so far. */
  private meeting: Junction = -1;
  private cost = Infinity;
  private hasAnyPath = false;

  /** The sense is that of the search from the goal: outward, the paths are travelled away from it. */
  constructor(
    private readonly graph: Graph,
    private readonly costs: ArcCosts,
    private readonly position: Position,
    private readonly sense: Sense,
    private readonly reach?: Reach,
  ) {
    this.bounds = costs.bounds && goalBoundsOf(graph)[sense].aimAt(position, costs, reach);
    this.near = frontiersOf(graph)[sense];
    this.far = frontiersOf(graph)[sense === INWARD ? OUTWARD : INWARD];
    this.near.startAt(position, costs);
  }

  pathFor(other: Position, allowance?: Allowance): Path | null {
    const { near, far, bounds, costs, position } = this;
    const [from, to, outward, inward] =
      this.sense === INWARD ? [other, position, far, near] : [position, other, near, far];
    const direct = pathWithinEdge(this.graph, costs, from, to);
    const { headStart, share } = bounds ? STEERED : UNSTEERED;
    const ceiling = this.reach?.ceiling ?? Infinity;
    this.cost = Math.min(ceiling, direct?.cost ?? Infinity);
    this.meeting = -1;
    this.hasAnyPath = direct !== null;
    far.startAt(other, costs, bounds?.forNewStart());
    for (let label = 0; label < far.labelCount; label++) this.meetAt(label, far, near);
    const nearBefore = near.labelCount;
    while ((bounds ? Math.max(far.nextKey, near.nextKey) : far.nextKey + near.nextKey) < this.cost) {
      spend(allowance, 1);
      if (near.labelCount - nearBefore < headStart + share * far.labelCount) this.meetAt(near.settleNext(), near, far);
      else this.meetAt(far.settleNext(), far, near);
    }
    const { cost, meeting } = this;
    if (cost === ceiling) return null;
    return meeting < 0 ? direct : { from, to, arcs: outward.arcsTo(meeting).concat(inward.arcsTo(meeting)), cost };
  }

  /** Whether the last search ran out of junctions, so that no higher ceiling would find a path. */
  get isCutOff(): boolean {
    const { near, far } = this;
    const { hubs } = this.graph.data.hierarchy!;
    let isShutIn = far.nextKey === Infinity;
    for (let label = 0; isShutIn && label < far.labelCount; label++) isShutIn = hubs[far.junctionOf(label)]! < 0;
    return !this.hasAnyPath && (isShutIn || near.nextKey === Infinity);
  }

  /** Keeps the last search's path, and tightens the bounds by it (Koenig and Likhachev's Adaptive A*). */
  learnFrom(path: Path | null): void {
    const { near, far, graph, meeting } = this;
    for (let label = 0; label < far.labelCount; label++) {
      this.bounds?.raise(far.junctionOf(label), (path?.cost ?? Infinity) - far.costOf(label));
    }
    if (meeting < 0) return;
    let cost = near.costOf(near.labelOf(meeting));
    for (
      let arc = far.arrivalOf(far.labelOf(meeting));
      arc >= 0;
      arc = far.arrivalOf(far.labelOf(graph.startOf(arc)))
    ) {
      near.offer(graph.startOf(arc), (cost += this.costs.of(arc ^ 1 ^ this.sense)), arc ^ 1);
    }
  }

  private meetAt(label: Label, own: Frontier, other: Frontier): void {
    const junction = own.junctionOf(label);
    const through = own.costOf(label) + other.costOf(other.labelOf(junction));
    this.hasAnyPath ||= through < Infinity;
    if (through >= this.cost) return;
    this.cost = through;
    this.meeting = junction;
  }
}

/** The path that passes no junction, where both positions lie on one edge. */
export function pathWithinEdge(graph: Graph, costs: ArcCosts, from: Position, to: Position): Path | null {
  if (from.edge !== to.edge) return null;
  const arc = 2 * from.edge + (to.lengthCm < from.lengthCm ? 1 : 0);
  const cost = costs.ofPart(arc, measureArc(graph, arc, from, to));
  return cost === Infinity ? null : { from, to, arcs: [arc], cost };
}
