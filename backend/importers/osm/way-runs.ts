import type { Tags } from "@gratweg/core/map/tags";
import type { IdTable } from "./id-table";
import type { WayRun } from "./osm-consumer";
import { UNITS_PER_DEGREE } from "./pbf-block";

const NATURAL_LINES = ["arete", "cliff", "coastline", "ridge", "tree_row"];

/** The stretches of a way whose nodes are known. A gap is never bridged, as that would invent a straight trail. */
export function knownRuns(id: number, ids: number[], nodes: IdTable): WayRun[] {
  const nodeIds = new Float64Array(ids.length);
  const nodeIndexes = new Uint32Array(ids.length);
  const coordinates = new Float64Array(2 * ids.length);
  const runs: WayRun[] = [];
  for (let start = 0, end = 0; end <= ids.length; end++) {
    const index = end < ids.length ? nodes.seek(ids[end]!) : -1;
    if (index >= 0) {
      nodeIds[end] = ids[end]!;
      nodeIndexes[end] = index;
      coordinates[2 * end] = nodes.first / UNITS_PER_DEGREE;
      coordinates[2 * end + 1] = nodes.second / UNITS_PER_DEGREE;
      continue;
    }
    if (end - start >= 2) {
      if (end - start === ids.length) return [{ id, nodeIds, nodeIndexes, coordinates }];
      runs.push({
        id,
        nodeIds: nodeIds.slice(start, end),
        nodeIndexes: nodeIndexes.slice(start, end),
        coordinates: coordinates.slice(2 * start, 2 * end),
      });
    }
    start = end + 1;
  }
  return runs;
}

/** Keeps the outline of a lake or forest closed where the extracts lack some of its nodes. Other lines stay as given. */
export function closedIfGroundCover(ids: number[], tags: Tags, nodes: IdTable): number[] {
  if (ids[0] !== ids.at(-1) || !isGroundCover(tags)) return ids;
  const known = ids.filter((id) => nodes.seek(id) >= 0);
  if (known[0] !== known.at(-1)) known.push(known[0]!);
  return known.length > 3 ? known : ids;
}

function isGroundCover({ highway, landuse, natural }: Tags): boolean {
  return !highway && Boolean(landuse ?? (natural && !NATURAL_LINES.includes(natural)));
}
