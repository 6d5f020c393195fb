// Schild and Sommer, "On Balanced Separators in Road Networks" (2015).
import type { Graph } from "../graph/graph";
import type { Edge } from "../graph/graph-data";
import { Column } from "./column";
import { LeastCut, MIDDLE, SINK, SOURCE } from "./least-cut";

/** A route is searched through every cell on its way, so small cells are quick, but their hubs take more memory. */
const MAX_CELL_JUNCTIONS = 64;
/** At each end of a part, this share stays whole, which keeps the halves alike in size. */
const END_SHARE = 0.27;
const SAMPLES = 48;
/** East and north, in degrees, which are a third shorter along a parallel in the Alps. */
const DIRECTIONS = [
  [0, 1],
  [1, 0],
  [0.7, 1],
  [0.7, -1],
] as const;

/** Halves the network where the fewest ways cross, again and again. Gives the junctions on the cuts, the first last. */
export function dissect(graph: Graph, isUsed: (edge: Edge) => boolean): Uint32Array {
  const { edges, points } = graph.data;
  const [lats, lons] = [new Int32Array(graph.junctionCount), new Int32Array(graph.junctionCount)];
  edges.junctions.forEach((junction, arc) => {
    lats[junction] = points.lats[edges.points[arc]!]!;
    lons[junction] = points.lons[edges.points[arc]!]!;
  });
  const cut = new LeastCut(graph, isUsed);
  const isNear = new Uint8Array(graph.junctionCount);
  const samples = new Float64Array(SAMPLES);

  /** False where all junctions lie on one spot. */
  function markNearHalf(part: Uint32Array): boolean {
    const evenness = (near: number): number => near * (part.length - near);
    let best = Infinity;
    for (const [east, north] of DIRECTIONS) {
      const along = (junction: number): number => east * lons[junction]! + north * lats[junction]!;
      for (let at = 0; at < SAMPLES; at++) samples[at] = along(part[Math.floor((at * part.length) / SAMPLES)]!);
      samples.sort();
      const [low, high] = [samples[Math.floor(END_SHARE * SAMPLES)]!, samples[Math.floor((1 - END_SHARE) * SAMPLES)]!];
      for (let at = 0; at < part.length; at++) {
        const place = along(part[at]!);
        cut.roles[part[at]!] = place <= low ? SOURCE : place >= high ? SINK : MIDDLE;
      }
      const found = cut.find(part, best * evenness(part.length / 2));
      if (!found || !(found.edges / evenness(found.near) < best)) continue;
      best = found.edges / evenness(found.near);
      for (let at = 0; at < part.length; at++) isNear[part[at]!] = Number(cut.isNear(part[at]!));
    }
    return best < Infinity;
  }

  const hubs = new Column(Uint32Array);
  const far = new Uint32Array(graph.junctionCount);
  const parts = [cut.joinedJunctions()];
  for (let part = parts.pop(); part; part = parts.pop()) {
    if (part.length <= MAX_CELL_JUNCTIONS || !markNearHalf(part)) continue;
    let [nearCount, farCount] = [0, 0];
    for (let at = 0; at < part.length; at++) {
      const junction = part[at]!;
      if (!isNear[junction]) far[farCount++] = junction;
      else if (!cut.borders(junction, isNear)) part[nearCount++] = junction;
      else {
        cut.remove(junction);
        hubs.push(junction);
      }
    }
    part.set(far.subarray(0, farCount), nearCount);
    parts.push(part.subarray(0, nearCount), part.subarray(nearCount, nearCount + farCount));
  }
  return hubs.values().reverse();
}
