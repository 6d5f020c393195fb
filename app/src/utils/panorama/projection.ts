import type { SkylinePoint } from "@gratweg/core/contract/panorama";
import { wrapDegrees } from "@gratweg/core/terrain/sight";

/** The picture is drawn in upright strips, since one for the whole circle would be too large a texture. */
export const STRIP_WIDTH = 240;
/** Points per degree. At each, a whole number of strips goes round. */
export const SCALES = [6, 10, 16, 24] as const;

/** The share of the view's height that is above the skyline. */
const SKY_SHARE = 0.58;
/** At the terrain's edge a line of sight meets nothing. */
const LOWEST_SKYLINE_DEG = -10;

/** Degrees are the same size across and up, so mountains keep their shape. */
export interface Projection {
  scale: number;
  height: number;
  yOf(altitudeDeg: number): number;
  /** The skyline's altitudes within so many points to either side. */
  skylineAround(azimuthDeg: number, reach: number): number[];
  /** The top of the view. It follows the skyline, as one lifts the head in a valley. */
  viewTopAt(headingDeg: number): number;
}

export function project(
  skyline: readonly SkylinePoint[],
  scale: number,
  view: { width: number; height: number },
): Projection {
  const altitudes = skyline.map(({ altitudeDeg }) => Math.max(altitudeDeg, LOWEST_SKYLINE_DEG));
  const highest = Math.max(...altitudes);
  const linesPerDeg = skyline.length / 360;

  function skylineAround(azimuthDeg: number, reach: number): number[] {
    const first = Math.round(wrapDegrees(azimuthDeg - reach / scale) * linesPerDeg);
    const length = Math.round(((2 * reach) / scale) * linesPerDeg) + 1;
    return Array.from({ length }, (_, offset) => altitudes[(first + offset) % altitudes.length]!);
  }

  return {
    scale,
    height: Math.ceil((highest - Math.min(...altitudes)) * scale + view.height),
    yOf: (altitudeDeg) => (highest - altitudeDeg) * scale + view.height * SKY_SHARE,
    skylineAround,
    viewTopAt(headingDeg) {
      const inView = skylineAround(headingDeg, view.width / 2);
      return (highest - inView.reduce((sum, altitude) => sum + altitude) / inView.length) * scale;
    },
  };
}

export interface Strip {
  index: number;
  /** Of its left edge in the view. */
  x: number;
  /** Tells it from itself in a view that is wider than the circle. */
  key: number;
}

/** With one more at the left, whose labels lean into the view. */
export function stripsInView(headingDeg: number, scale: number, width: number): Strip[] {
  const count = (360 * scale) / STRIP_WIDTH;
  const left = Math.round(headingDeg * scale - width / 2);
  const first = Math.floor(left / STRIP_WIDTH) - 1;
  return Array.from({ length: Math.ceil(width / STRIP_WIDTH) + 2 }, (_, offset) => {
    const key = first + offset;
    return { key, index: ((key % count) + count) % count, x: key * STRIP_WIDTH - left };
  });
}
