import type { Edge } from "../graph/graph-data";
import type { Draft } from "./draft";

const STEEP_SLOPE = 0.35;
/** Terrain models say nothing true of shorter distances. */
const STEEP_OVER_CM = 50_00;
/** Shorter edges are judged whole, if they rise by more than the terrain's noise. */
const STEEP_MIN_RISE_DM = 80;
/** A direction that gains less than this share of its length is level or downhill. */
const UPHILL_SLOPE = 0.02;

export function addSlopeFacts(draft: Draft): void {
  const { ascentsDm, lengthsCm } = draft.edges;
  for (let edge = 0; edge < draft.edgeCount; edge++) {
    const { way, grade, hikingRoute, rideable, offTerrain } = draft.factsOf(edge);
    if (offTerrain) continue;
    const isUnknown = (way === "path" || way === "footway") && grade === null && !hikingRoute;
    if (isUnknown && isSteep(draft, edge)) draft.flag(edge, "steepUngraded");
    if (rideable !== "mtbDownhill") continue;
    if (10 * ascentsDm[2 * edge]! > UPHILL_SLOPE * lengthsCm[edge]!) draft.flag(edge, "climbsForward");
    if (10 * ascentsDm[2 * edge + 1]! > UPHILL_SLOPE * lengthsCm[edge]!) draft.flag(edge, "climbsBackward");
  }
}

function isSteep({ edges, points: { heights, stepsCm } }: Draft, edge: Edge): boolean {
  const windowCm = Math.min(STEEP_OVER_CM, edges.lengthsCm[edge]!);
  let from = edges.points[2 * edge]!;
  let runCm = 0;
  for (let to = from + 1; to <= edges.points[2 * edge + 1]!; to++) {
    runCm += stepsCm[to]!;
    while (from + 1 < to && runCm - stepsCm[from + 1]! >= windowCm) runCm -= stepsCm[++from]!;
    const riseDm = Math.abs(heights[to]! - heights[from]!);
    if (runCm >= windowCm && riseDm >= STEEP_MIN_RISE_DM && 10 * riseDm > STEEP_SLOPE * runCm) return true;
  }
  return false;
}
