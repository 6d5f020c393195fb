import { boundsOf, growBounds, type Bounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import type { Motion, Padding } from "./map-types";

export const MAX_PITCH = 60;
/** Close enough to tell the trails apart. */
export const TRAIL_ZOOM = 14;

export function evenPadding(points: number): Padding {
  return { top: points, right: points, bottom: points, left: points };
}

const SURROUNDINGS_M = 150;

/** Bounds to fit the map to, which even a single point has. */
export function boundsAround(points: Iterable<Point>): Bounds {
  return growBounds(boundsOf(points), SURROUNDINGS_M);
}

export const FIT_PADDING = evenPadding(32);
export const DEFAULT_MOTION: Motion = { durationMs: 500, padding: evenPadding(0), steady: false };
