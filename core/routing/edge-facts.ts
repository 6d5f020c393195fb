import type { Surface } from "../contract/planning";
import type { Condition } from "./conditions";
import type { Grade } from "./grade";

export type RoadClass = "motorway" | "mainRoad" | "road" | "lane" | "street";
export type WayClass = RoadClass | "cycleway" | "track" | "footway" | "path" | "steps" | "ferrata";

/** Along the way as it is drawn, or against it. */
export type Direction = "forward" | "backward";

export interface Access {
  ban?: "banned" | "private";
  /** The only direction allowed. */
  oneway?: Direction;
  /** Each overrides the ban, and those before it, while it applies. */
  conditions?: Condition[];
}

/** Which bikes the ground carries, whatever the law says. */
export type Rideable = "any" | "mtb" | "mtbDownhill" | "none";

/** All that routing knows of an edge besides its shape. Edges with the same facts share one record, their kind. */
export interface EdgeFacts {
  way: WayClass;
  surface: Surface;
  /** Null on a path that nobody has graded. */
  grade: Grade | null;
  rideable: Rideable;
  foot: Access;
  bike: Access;
  pushing?: boolean;
  pavement?: boolean;
  cycleLane?: boolean;
  hikingRoute?: boolean;
  bikeRoute?: boolean;
  poorVisibility?: boolean;
  bridge?: boolean;
  tunnel?: boolean;

  // The rest comes from the terrain and from other ways.
  glacier?: boolean;
  steepUngraded?: boolean;
  /** Known only where it matters, on `mtbDownhill` ways. */
  climbsForward?: boolean;
  climbsBackward?: boolean;
  longTunnel?: boolean;
  /** Part of a fragment that joins nothing else. */
  stray?: boolean;
  /** The terrain does not cover it, so it has no heights and is never routed over. */
  offTerrain?: boolean;
}

const ROAD_CLASSES: ReadonlySet<WayClass> = new Set<RoadClass>(["motorway", "mainRoad", "road", "lane", "street"]);

export function isRoad(way: WayClass): way is RoadClass {
  return ROAD_CLASSES.has(way);
}
