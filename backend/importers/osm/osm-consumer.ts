import type { Point } from "@gratweg/core/geo/point";
import type { Tags } from "@gratweg/core/map/tags";
import type { Terrain } from "@gratweg/core/terrain/terrain";
import type { ImportRun } from "../importer";

/** Degrees, as lon, lat, lon, lat, … */
export type Coordinates = Float64Array;

export interface OsmNode extends Point {
  id: number;
  tags: Tags;
}

/** A way that leaves the extracts comes once for each run of two or more nodes that they hold. */
export interface OsmWay {
  id: number;
  tags: Tags;
  nodeIds: readonly number[];
  /** The same nodes numbered from 0 to `nodeCount`, for facts per node in a typed array. */
  nodeIndexes: readonly number[];
  coordinates: Coordinates;
  /** The tags of the `type=route` relations that it is a member of. */
  routes: readonly Tags[];
}

export type WayRun = Omit<OsmWay, "tags" | "routes">;

/** A multipolygon relation with its rings assembled. A closed way comes as a way only. */
export interface OsmMultipolygon {
  id: number;
  tags: Tags;
  /** Each an outer ring and then its holes. */
  polygons: Coordinates[][];
  /** The ways that its rings are made of. */
  members: WayRun[];
}

/** Takes what it needs from the extracts: all tagged nodes, then all tagged ways, then all multipolygons, each once. */
export interface OsmConsumer {
  node?(node: OsmNode): void;
  way?(way: OsmWay): void;
  multipolygon?(multipolygon: OsmMultipolygon): void;
  /** Called after every few thousand elements, to write out what has gathered. */
  flush?(): Promise<void>;
  /** Returns its lines of the summary. Consumers finish in their listed order. */
  finish(): Promise<string[]>;
}

export interface OsmImport {
  run: ImportRun;
  terrain: Terrain;
  nodeCount: number;
  /** From the extracts' headers: the oldest replication time, and whether any is the sample valley. */
  dataAt: Date | null;
  isSample: boolean;
}

export type CreateOsmConsumer = (osm: OsmImport) => OsmConsumer | Promise<OsmConsumer>;
