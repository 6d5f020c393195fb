import type { TextColumn } from "../../places/text-column";

/** A piece of one way between two junctions. */
export type Edge = number;
/** An edge in one direction: `2 * edge` runs along the way, `2 * edge + 1` against it, and `arc ^ 1` is the reverse. */
export type Arc = number;
export type Junction = number;

export const UNITS_PER_DEGREE = 1e7;
/** Heights are stored as decimetres above this level, in 16 bits. */
export const HEIGHT_FLOOR_DM = -5000;
export const MAX_STORED_HEIGHT = 0xffff;

/** The shapes of all edges, one after another. */
export interface Points {
  lats: Int32Array;
  lons: Int32Array;
  heights: Uint16Array;
  /** From the point before. */
  stepsCm: Uint16Array;
}

export interface Edges {
  /** By arc: the junction at which it starts. */
  junctions: Uint32Array;
  /** By arc: the point at which it starts. */
  points: Uint32Array;
  /** By arc. */
  ascentsDm: Uint32Array;
  lengthsCm: Uint32Array;
  kinds: Uint32Array;
  /** Two for each edge: its name on foot, and by bike. */
  names: Uint32Array;
  wayIds: Float64Array;
}

/** What the map says, without anything that is worked out for speed. */
export interface Network {
  points: Points;
  edges: Edges;
  /** OpenStreetMap node ids, which outlast a new import. 0 where an edge is only cut, at a barrier or a glacier. */
  junctionIds: Float64Array;
  /** Each kind's `EdgeFacts`, as JSON. */
  kinds: TextColumn;
  names: TextColumn;
}

export interface Landmarks {
  /** Names the costs that were measured. */
  key: string;
  count: number;
  /** By junction. No route leads from one component to another, and each has landmarks of its own. */
  components: Uint32Array;
  /** For each junction in turn, the least cost to each landmark. */
  costs: Int32Array;
}

/** Flat arrays throughout, so that it loads without parsing and threads share it. */
export interface GraphData extends Network {
  /** By junction, and once more at the end: where its arcs start in `arcs`. */
  firstArcs: Uint32Array;
  arcs: Uint32Array;
  /** A Flatbush of the edges' boxes. */
  tree: Uint8Array;
  landmarks: Landmarks[];
}
