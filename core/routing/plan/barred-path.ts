import type { Graph } from "../graph/graph";
import type { Arc } from "../graph/graph-data";
import { travelledArcs, type Position } from "../graph/position";
import { exclusionOf, type Traveller } from "../profiles/exclusion";
import { AllowanceSpent, spend } from "../search/allowance";
import { ArcCosts } from "../search/arc-costs";
import { findPath } from "../search/find-path";
import { frontiersOf, INWARD, OUTWARD, type Sense } from "../search/frontier";
import type { Query } from "./find-legs";
import { snapPoint } from "./snap";

/** So dear that a path takes a barred way only where there is no other. */
const BARRED_FACTOR = 1e6;
/** By this many junctions, the searches from both ends have left behind whatever shuts either in. */
const NEARBY_STEPS = 6_000;

class BarredCosts extends ArcCosts {
  constructor(graph: Graph, traveller: Traveller) {
    super(graph, {
      climb: 0,
      factorOf(kind, direction) {
        const cause = exclusionOf(graph.factsOfKind(kind), direction, traveller);
        return cause === "noTerrain" ? Infinity : cause ? BARRED_FACTOR : 1;
      },
    });
  }

  /** A gate has no length, and counts as a metre. */
  override of(arc: Arc): number {
    return super.of(arc) || this.ofPart(arc, { lengthCm: 100, ascentDm: 0, descentDm: 0 });
  }
}

/** The path between two waypoints if nothing were barred, or just its two ends if it is long, to name what is in the way. */
export function findBarredArcs({ graph, waypoints, traveller, allowance }: Query): Arc[] {
  const [from, to] = waypoints.map((waypoint) => snapPoint(graph, waypoint, traveller));
  if (typeof from !== "object" || typeof to !== "object") return [];
  spend(allowance, 2 * NEARBY_STEPS);
  const costs = new BarredCosts(graph, traveller);
  try {
    const path = findPath(graph, costs, from.position, to.position, { steps: NEARBY_STEPS });
    return path ? travelledArcs(graph, path) : [];
  } catch (error) {
    if (!(error instanceof AllowanceSpent)) throw error;
    const [out, back] = [arcsAway(graph, costs, from.position, OUTWARD), arcsAway(graph, costs, to.position, INWARD)];
    return out && back ? out.slice(1).concat(back.slice(0, -1)) : [];
  }
}

/** Null where no way at all leads far. */
function arcsAway(graph: Graph, costs: ArcCosts, end: Position, sense: Sense): Arc[] | null {
  const frontier = frontiersOf(graph)[sense];
  frontier.startAt(end, costs);
  for (let steps = 1; steps < NEARBY_STEPS / 2 && frontier.nextKey !== Infinity; steps++) frontier.settleNext();
  return frontier.nextKey === Infinity ? null : frontier.arcsTo(frontier.junctionOf(frontier.settleNext()));
}
