import { boundsOf, growBounds } from "../../geo/bounds";
import type { Point } from "../../geo/point";
import { isOnFoot } from "../../pace/pace";
import type { EdgeFacts } from "../../routing/edge-facts";
import type { Graph } from "../../routing/graph/graph";
import type { Edge } from "../../routing/graph/graph-data";
import { NO_LIMITS, type Traveller } from "../../routing/profiles/exclusion";
import { costsFor } from "../../routing/profiles/traveller-costs";

export const CORRIDOR_STEP_M = 200;
// A town has more edges than all the mountains around it, and nobody needs leading out of its side streets.
// So each belt takes the first of its widths that holds no more than `mostEdges`, or else its last.
const EVERY_WAY = { widthsM: [300, 100], mostEdges: 100 };
const TRAILS_ONLY = { widthsM: [1_500, 800, 300], mostEdges: 1_000 };
const TRAILS: ReadonlySet<EdgeFacts["way"]> = new Set(["path", "track", "ferrata", "lane"]);

/** The ways on which someone who has strayed from these points may find themselves. */
export function corridorAlong(graph: Graph, points: readonly Point[], traveller: Traveller): Set<Edge> {
  const costs = costsFor(graph, { ...traveller, ...NO_LIMITS });
  const edges = new Set<Edge>();
  const add = (point: Point, belt: typeof EVERY_WAY, isWanted: (facts: EdgeFacts) => boolean): void => {
    let near: Edge[] = [];
    for (const widthM of belt.widthsM) {
      near = graph.edgesWithin(growBounds(boundsOf([point]), widthM));
      if (near.length <= belt.mostEdges) break;
    }
    for (const edge of near) {
      if (isWanted(graph.factsOf(edge)) && (costs.allows(2 * edge) || costs.allows(2 * edge + 1))) edges.add(edge);
    }
  };
  const isTrail = ({ way, hikingRoute, stray }: EdgeFacts): boolean => !stray && (TRAILS.has(way) || !!hikingRoute);
  for (const point of points) {
    add(point, EVERY_WAY, () => true);
    if (isOnFoot(traveller.profile)) add(point, TRAILS_ONLY, isTrail);
  }
  return edges;
}
