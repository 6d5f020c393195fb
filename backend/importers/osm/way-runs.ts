import type { Tags } from "@gratweg/core/map/tags";
import type { IdIndex } from "./id-index";
import type { NodeStore } from "./node-store";
import type { WayRun } from "./osm-consumer";

const NATURAL_LINES = ["arete", "cliff", "coastline", "ridge", "tree_row"];

/** The stretches of a way whose nodes are known. A gap is never bridged, as that would invent a straight trail. */
export function knownRuns(id: number, ids: number[], nodes: NodeStore): WayRun[] {
  const runs: WayRun[] = [];
  for (let start = 0; start + 1 < ids.length; start++) {
    const nodeIndexes: number[] = [];
    for (let at = start, index; at < ids.length && (index = nodes.index.indexOf(ids[at]!)) >= 0; at++)
      nodeIndexes.push(index);
    const nodeIds = ids.slice(start, (start += nodeIndexes.length));
    if (nodeIds.length >= 2) runs.push({ id, nodeIds, nodeIndexes, coordinates: nodes.coordinatesOf(nodeIndexes) });
  }
  return runs;
}

/** Makes lines that do not overlap of a way that a tool has clipped differently for each extract. */
export function withoutRepeatedSteps(copies: number[][]): number[][] {
  if (copies.length === 1) return copies;
  const seen = new Set<string>();
  const lines: number[][] = [];
  for (const ids of copies.sort((a, b) => b.length - a.length)) {
    let line: number[] | undefined;
    for (let index = 1; index < ids.length; index++) {
      const step = `${ids[index - 1]} ${ids[index]}`;
      if (seen.has(step)) line = undefined;
      else if (line) line.push(ids[index]!);
      else lines.push((line = ids.slice(index - 1, index + 1)));
      seen.add(step);
    }
  }
  return lines;
}

/** Keeps the outline of a lake or forest closed where the extracts lack some of its nodes. Other lines stay as given. */
export function closedIfGroundCover(ids: number[], tags: Tags, nodes: IdIndex): number[] {
  if (ids[0] !== ids.at(-1) || !isGroundCover(tags)) return ids;
  const known = ids.filter((id) => nodes.indexOf(id) >= 0);
  if (known[0] !== known.at(-1)) known.push(known[0]!);
  return known.length > 3 ? known : ids;
}

function isGroundCover({ highway, landuse, natural }: Tags): boolean {
  return !highway && Boolean(landuse ?? (natural && !NATURAL_LINES.includes(natural)));
}
