import type { NoRouteCause } from "../../contract/planning";
import { growBounds, type Bounds } from "../../geo/bounds";
import { metresPerDegree } from "../../geo/plane";
import type { Point } from "../../geo/point";
import type { Graph } from "../graph/graph";
import type { Edge } from "../graph/graph-data";
import { nearestOnEdge, positionOf, type Nearest } from "../graph/nearest";
import type { Position } from "../graph/position";
import { exclusionOf, type Traveller } from "../profiles/exclusion";
import { costsFor } from "../profiles/traveller-costs";

/** A tap this near to a way means that way. */
export const ON_WAY_M = 25;
/** From a way that it means but may not use, a tap moves no further than this. */
const MAX_JUMP_M = 100;
export const MAX_SNAP_M = 500;
/** A wider gap is stated, and the place beyond it does not count as reached. */
export const STATED_GAP_M = 50;
/** With no way of any kind this near, a point lies off the imported map. */
const REGION_MARGIN_M = 10_000;

export interface Snap {
  position: Position;
  gapM: number;
}

/** The nearest point on a way that the traveller may use, or why there is none. It depends on no other waypoint. */
export function snapPoint(graph: Graph, point: Point, traveller: Traveller): Snap | NoRouteCause {
  // With nothing else in reach a stray fragment is taken after all, rather than deny a way that the map shows.
  const snap = snapAmong(graph, point, traveller, false) ?? snapAmong(graph, point, traveller, true);
  return snap ?? (graph.hasEdgesWithin(around(point, REGION_MARGIN_M)) ? "noWay" : "outsideRegion");
}

/** Where a place counts as reached. Null if no usable way comes that near. */
export function positionAtPlace(graph: Graph, place: Point, traveller: Traveller): Position | null {
  const snap = graph.hasEdgesWithin(around(place, STATED_GAP_M)) && snapPoint(graph, place, traveller);
  return typeof snap === "object" && snap.gapM <= STATED_GAP_M ? snap.position : null;
}

function snapAmong(graph: Graph, point: Point, traveller: Traveller, strays: boolean): Snap | NoRouteCause | null {
  const costs = costsFor(graph, traveller);
  const scale = metresPerDegree(point.lat);
  let usable: Nearest | undefined;
  let excluded: Nearest | undefined;
  for (const radiusM of [ON_WAY_M, MAX_JUMP_M, MAX_SNAP_M]) {
    for (const edge of graph.edgesWithin(around(point, radiusM))) {
      const { tunnel, stray } = graph.factsOf(edge);
      if (tunnel || (stray && !strays) || graph.data.edges.lengthsCm[edge] === 0) continue;
      const nearest = nearestOnEdge(graph, edge, point, scale);
      if (costs.allows(2 * edge) || costs.allows(2 * edge + 1)) usable = nearer(usable, nearest);
      else excluded = nearer(excluded, nearest);
    }
    if (usable && usable.distanceM <= radiusM) {
      return { position: positionOf(graph, usable, point, scale), gapM: usable.distanceM };
    }
    if (radiusM === MAX_JUMP_M && excluded && excluded.distanceM <= ON_WAY_M) {
      return whyExcluded(graph, excluded.edge, traveller);
    }
  }
  return excluded && graph.factsOf(excluded.edge).offTerrain ? "noTerrain" : null;
}

function around({ lat, lon }: Point, radiusM: number): Bounds {
  return growBounds([lon, lat, lon, lat], radiusM);
}

function nearer(best: Nearest | undefined, next: Nearest): Nearest {
  return best && best.distanceM <= next.distanceM ? best : next;
}

function whyExcluded(graph: Graph, edge: Edge, traveller: Traveller): NoRouteCause {
  const forward = exclusionOf(graph.factsOf(edge), "forward", traveller)!;
  return forward === "oneway" ? exclusionOf(graph.factsOf(edge), "backward", traveller)! : forward;
}
