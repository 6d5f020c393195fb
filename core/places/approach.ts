import type { PlaceSummary } from "../contract/places";
import { boundsOf, growBounds } from "../geo/bounds";
import { metresPerDegree } from "../geo/plane";
import type { Point } from "../geo/point";
import { isRoad, type EdgeFacts } from "../routing/edge-facts";
import { gradeOfRank, gradeRank, GRADES } from "../routing/grade";
import { findComponents } from "../routing/graph/components";
import type { Graph } from "../routing/graph/graph";
import type { Edge, Junction } from "../routing/graph/graph-data";
import { nearestOnEdge } from "../routing/graph/nearest";
import { STATED_GAP_M } from "../routing/plan/snap";
import { NO_LIMITS } from "../routing/profiles/exclusion";
import { costsFor } from "../routing/profiles/traveller-costs";

/** A shorter road is a forecourt at a top station, not a place to start from. */
const MIN_ROAD_NETWORK_CM = 200_000;
/** Ways that come this close to the nearest one lead to the place as well. */
const SAME_SPOT_M = 15;
const EASIEST = gradeRank("T1");
const UNREACHED = GRADES.length + 1;

export type Approach = Pick<PlaceSummary, "grade" | "gradeIsMinimum">;

/** Floods the graph from its roads once, and then gives the grade of any place's easiest approach. */
export function approachFinder(graph: Graph): (place: Point) => Approach {
  const costs = costsFor(graph, { profile: "hike", ...NO_LIMITS, allowFerrata: false, day: null });
  const roads = roadJunctions(graph);

  function flood(counts: (facts: EdgeFacts) => boolean): (edge: Edge) => number {
    const rankOf = (arc: number): number => {
      const facts = graph.factsOf(arc >> 1);
      return costs.allows(arc) && counts(facts) ? gradeRank(facts.grade) : UNREACHED;
    };
    const ranks = new Uint8Array(graph.junctionCount).fill(UNREACHED);
    const waiting = Array.from({ length: UNREACHED }, (_, rank) => (rank === EASIEST ? Array.from(roads) : []));
    waiting.forEach((junctions, rank) => {
      for (let junction = junctions.pop(); junction !== undefined; junction = junctions.pop()) {
        if (ranks[junction]! <= rank) continue;
        ranks[junction] = rank;
        for (const arc of graph.arcsFrom(junction)) {
          if (ranks[graph.endOf(arc)] === UNREACHED) waiting[Math.max(rank, rankOf(arc))]?.push(graph.endOf(arc));
        }
      }
    });
    const rankBy = (arc: number): number => Math.max(ranks[graph.startOf(arc)]!, rankOf(arc));
    return (edge) => Math.min(rankBy(2 * edge), rankBy(2 * edge + 1));
  }

  const allGraded = flood(({ grade }) => grade !== null);
  const partlyGraded = flood(({ grade, steepUngraded, glacier }) => grade !== null || !(steepUngraded || glacier));

  return (place) => {
    const edges = edgesLeadingTo(graph, place);
    const known = Math.min(...edges.map(allGraded));
    const least = Math.min(...edges.map(partlyGraded));
    // A road and then an ungraded path says nothing about the place, and must not read as T1.
    const gradeIsMinimum = least < known && least > EASIEST;
    return { grade: gradeOfRank(gradeIsMinimum ? least : known), gradeIsMinimum };
  };
}

function roadJunctions(graph: Graph): Junction[] {
  const { edges } = graph.data;
  const isRoadEdge = (edge: Edge): boolean => isRoad(graph.factsOf(edge).way);
  const networks = findComponents(edges, graph.junctionCount, isRoadEdge);
  const lengthsCm = new Float32Array(graph.junctionCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (isRoadEdge(edge)) lengthsCm[networks[graph.startOf(2 * edge)]!]! += edges.lengthsCm[edge]!;
  }
  const junctions: Junction[] = [];
  networks.forEach((network, junction) => {
    if (lengthsCm[network]! >= MIN_ROAD_NETWORK_CM) junctions.push(junction);
  });
  return junctions;
}

/** Not every way within reach: an easy path round the foot of a tower does not lead up it. */
function edgesLeadingTo(graph: Graph, place: Point): Edge[] {
  const scale = metresPerDegree(place.lat);
  const near = graph
    .edgesWithin(growBounds(boundsOf([place]), STATED_GAP_M))
    .filter((edge) => !graph.factsOf(edge).tunnel && !graph.factsOf(edge).stray)
    .map((edge) => nearestOnEdge(graph, edge, place, scale));
  const withinM = Math.min(STATED_GAP_M, ...near.map(({ distanceM }) => distanceM + SAME_SPOT_M));
  return near.filter(({ distanceM }) => distanceM <= withinM).map(({ edge }) => edge);
}
