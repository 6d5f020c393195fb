import type { Bounds } from "@gratweg/core/geo/bounds";
import { mercatorX, mercatorY } from "@gratweg/core/map/tile";

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** For a picture that shows the bounds in a frame: its top left corner in Mercator, and the Mercator size of a point. */
export function fitFrame(
  [west, south, east, north]: Bounds,
  { left, top, width, height }: Frame,
): { x: number; y: number; perPoint: number } {
  const [x0, x1, y0, y1] = [mercatorX(west), mercatorX(east), mercatorY(north), mercatorY(south)];
  const perPoint = Math.max((x1 - x0) / width, (y1 - y0) / height);
  return {
    x: (x0 + x1) / 2 - (left + width / 2) * perPoint,
    y: (y0 + y1) / 2 - (top + height / 2) * perPoint,
    perPoint,
  };
}
