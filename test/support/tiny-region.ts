import { join } from "node:path";
import { boundsOf, growBounds } from "@gratweg/core/geo/bounds";
import { metresPerDegree, offsetPoint } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import type { Tags } from "@gratweg/core/map/tags";
import { writeTerrainGeoTiff } from "@gratweg/dev/formats/geotiff";
import { writeOsmPbf, type NodeRecord, type OsmContents } from "@gratweg/dev/formats/osm-pbf";
import { scratchFolder } from "./scratch-folder";

export type TinyNode = [eastM: number, northM: number, tags?: Tags];

export interface TinyWay {
  /** Names of nodes, or points of its own, which join no other way. */
  nodes: (string | TinyNode)[];
  tags?: Tags;
  /** What relations call it. */
  key?: string;
}

export interface TinyRelation {
  members: (({ way: string } | { node: string }) & { role?: string })[];
  tags: Tags;
}

/** Ids count from 1 in the order given, the named nodes first. */
export interface TinyRegion {
  nodes?: Record<string, TinyNode>;
  ways?: TinyWay[];
  relations?: TinyRelation[];
  /** Level at 1,000 m unless given. NaN is a void. */
  height?: (eastM: number, northM: number) => number;
  origin?: Point;
  header?: OsmContents["header"];
  /** The terrain's spacing: half an arc-second (15 m) unless given. A wide region is quicker with 3. */
  arcSeconds?: number;
}

export const TINY_ORIGIN: Point = { lat: 47.1, lon: 9.55 };
const TERRAIN_MARGIN_M = 1000;

export function at(eastM: number, northM: number, origin = TINY_ORIGIN) {
  return offsetPoint(origin, eastM, northM);
}

/** Writes an extract and its terrain, and returns their folder for `server.import()`. */
export async function writeTinyRegion(region: TinyRegion) {
  const { height = () => 1000, origin = TINY_ORIGIN, header, arcSeconds = 0.5 } = region;
  const elements = tinyElements(region);
  const folder = scratchFolder();
  await writeOsmPbf(join(folder, "tiny.osm.pbf"), { header, ...elements });
  const scale = metresPerDegree(origin.lat);
  const bounds = growBounds(boundsOf(elements.nodes), TERRAIN_MARGIN_M);
  await writeTerrainGeoTiff(join(folder, "tiny.tif"), { bounds, arcSeconds }, (lat, lon) =>
    height((lon - origin.lon) * scale.lon, (lat - origin.lat) * scale.lat),
  );
  return folder;
}

function tinyElements({ nodes: named = {}, ways = [], relations = [], origin }: TinyRegion) {
  const nodes: NodeRecord[] = [];
  const addNode = ([eastM, northM, tags]: TinyNode) =>
    nodes.push({ id: nodes.length + 1, ...at(eastM, northM, origin), tags });
  const nodeIds = new Map(Object.entries(named).map(([name, node]) => [name, addNode(node)]));
  const wayIds = new Map(ways.map(({ key }, index) => [key, index + 1]));
  return {
    nodes,
    ways: ways.map((way, index) => ({
      id: index + 1,
      tags: way.tags,
      nodeIds: way.nodes.map((node) => (typeof node === "string" ? idOf(node, nodeIds) : addNode(node))),
    })),
    relations: relations.map(({ members, tags }, index) => ({
      id: index + 1,
      tags,
      members: members.map((member) =>
        "way" in member
          ? { type: "way" as const, id: idOf(member.way, wayIds), role: member.role }
          : { type: "node" as const, id: idOf(member.node, nodeIds), role: member.role },
      ),
    })),
  };
}

function idOf(name: string, ids: Map<string | undefined, number>) {
  const id = ids.get(name);
  if (id === undefined) throw new Error(`The tiny region has nothing named "${name}".`);
  return id;
}
