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

/** In a pack, the narrowest that holds its values. */
export type WholeNumbers = Uint16Array | Uint32Array | Float64Array;

export interface Edges {
  /** By arc: the junction at which it starts. */
  junctions: Uint32Array;
  /** By arc: the point at which it starts. */
  points: Uint32Array;
  /** By arc. */
  ascentsDm: WholeNumbers;
  lengthsCm: Uint32Array;
  kinds: WholeNumbers;
  /** Two for each edge: its name on foot, and by bike. */
  names: Uint32Array;
  wayIds: WholeNumbers;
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

/** A junction on a cut through the network. Those on larger cuts have higher numbers. Between them lie small cells. */
export type Hub = number;
export const IN_CELL = -1;
/** No route passes such a junction, unless it starts or ends on the same branch. */
export const ON_DEAD_END = -2;

/** By link: the least cost of a way between its hubs that passes only lower ones, as a short cost. */
export interface LinkCosts {
  /** Names the costs that were measured. */
  key: string;
  up: Uint16Array;
  /** Left out where it is the same. */
  down?: Uint16Array;
}

/** Between any two hubs, the least cost is that of some links that lead up, and then of some that lead down. */
export interface Hierarchy {
  /** By junction: its hub, `IN_CELL` or `ON_DEAD_END`. */
  hubs: Int32Array;
  /** By hub. */
  lats: Int32Array;
  lons: Int32Array;
  /** By hub, and once more at the end: where its links start. */
  firstLinks: Uint32Array;
  /** The higher hubs that each hub is linked to, lowest first. */
  links: Uint32Array;
  costs: LinkCosts[];
}

/** Flat arrays throughout, so that it loads without parsing and threads share it. */
export interface GraphData extends Network {
  /** By junction, and once more at the end: where its arcs start in `arcs`. */
  firstArcs: Uint32Array;
  arcs: Uint32Array;
  /** A Flatbush with a box for every few edges. */
  tree: Uint8Array;
  /** A cut-out on a phone does without. */
  hierarchy?: Hierarchy;
}
