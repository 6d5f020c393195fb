import type { Terrain } from "../../terrain/terrain";
import { HEIGHT_FLOOR_DM, MAX_STORED_HEIGHT, UNITS_PER_DEGREE } from "../graph/graph-data";
import { leavesGround, type Draft } from "./draft";
import { findJunctionHeights } from "./junction-heights";
import { HEIGHT_SLACK_M, pullTaut } from "./taut-string";

/** Fills in the points' heights and the edges' ascents, and flags the edges that the terrain does not cover. */
export function addHeights(draft: Draft, terrain: Terrain): void {
  const { points, edges } = draft;
  const ground = new Float32Array(points.lats.length).map((_, point) => {
    const height = terrain.heightAt(points.lats[point]! / UNITS_PER_DEGREE, points.lons[point]! / UNITS_PER_DEGREE);
    const fits = toStored(height - HEIGHT_SLACK_M) >= 0 && toStored(height + HEIGHT_SLACK_M) <= MAX_STORED_HEIGHT;
    return fits ? height : NaN;
  });
  const junctionHeights = findJunctionHeights(draft, ground);

  for (let edge = 0; edge < draft.edgeCount; edge++) {
    const first = edges.points[2 * edge]!;
    const last = edges.points[2 * edge + 1]!;
    const distances = [0];
    const heights = [junctionHeights[edges.junctions[2 * edge]!]!];
    for (let point = first + 1; point <= last; point++) {
      distances.push(distances[point - first - 1]! + points.stepsCm[point]!);
      heights.push(point < last ? ground[point]! : junctionHeights[edges.junctions[2 * edge + 1]!]!);
    }
    if (heights.some(Number.isNaN)) {
      draft.flag(edge, "offTerrain");
      continue;
    }
    pullTaut(distances, heights, leavesGround(draft.factsOf(edge)) ? Infinity : HEIGHT_SLACK_M);
    points.heights[first] = toStored(heights[0]!);
    for (let point = first + 1; point <= last; point++) {
      points.heights[point] = toStored(heights[point - first]!);
      const riseDm = points.heights[point]! - points.heights[point - 1]!;
      edges.ascentsDm[2 * edge + (riseDm > 0 ? 0 : 1)]! += Math.abs(riseDm);
    }
  }
}

function toStored(heightM: number): number {
  return Math.round(heightM * 10) - HEIGHT_FLOOR_DM;
}
