import { wrapDegrees } from "@gratweg/core/terrain/sight";

const POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;

export function compassPoint(azimuthDeg: number): (typeof POINTS)[number] {
  return POINTS[Math.round(wrapDegrees(azimuthDeg) / 45) % POINTS.length]!;
}
