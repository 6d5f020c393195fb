import type { Outline, Panorama } from "@gratweg/core/contract/panorama";
import { clamp, interpolate } from "@gratweg/core/math/interpolate";
import { NEAREST_LAYER_M } from "@gratweg/core/terrain/panorama";
import { SIGHT_RANGE_M } from "@gratweg/core/terrain/sight";
import type { Scenery } from "@/constants/scenery";
import { STRIP_WIDTH, type Projection } from "./projection";

export interface Shape {
  path: string;
  /** From 0 for the nearest ground to 1 for the furthest. */
  depth: number;
}

/** SVG paths of what falls in one strip. */
export function shapesOfStrip(
  { skyline, layers, ridges }: Panorama,
  { scale, height, yOf }: Projection,
  strip: number,
): { layers: Shape[]; ridges: Shape[]; unknown: string } {
  const lineWidth = (360 * scale) / skyline.length;
  const xOf = (line: number): string => (line * lineWidth - strip * STRIP_WIDTH).toFixed(1);
  const [first, last] = [
    Math.floor((strip * STRIP_WIDTH) / lineWidth) - 1,
    Math.ceil(((strip + 1) * STRIP_WIDTH) / lineWidth) + 1,
  ];

  function trace({ firstIndex, altitudesDeg, distanceM }: Outline, isFilled: boolean): Shape[] {
    const [from, to] = [Math.max(first, firstIndex), Math.min(last, firstIndex + altitudesDeg.length - 1)];
    if (from >= to) return [];
    const points = altitudesDeg
      .slice(from - firstIndex, to - firstIndex + 1)
      .map((altitude, offset) => `${xOf(from + offset)} ${yOf(altitude).toFixed(1)}`);
    return [{ path: `M${points.join("L")}${isFilled ? `V${height}H${xOf(from)}Z` : ""}`, depth: depthOf(distanceM) }];
  }

  const unknownDeg = [...skyline, skyline[0]!].map(({ altitudeDeg, unknownToDeg }) => unknownToDeg ?? altitudeDeg - 1);
  return {
    layers: layers.flatMap((layer) => trace(layer, true)),
    ridges: ridges.flatMap((ridge) => trace(ridge, false)),
    unknown: trace({ firstIndex: 0, altitudesDeg: unknownDeg, distanceM: SIGHT_RANGE_M }, true)[0]!.path,
  };
}

function depthOf(distanceM: number): number {
  return clamp(Math.log(distanceM / NEAREST_LAYER_M) / Math.log(SIGHT_RANGE_M / NEAREST_LAYER_M), 0, 1);
}

export function hazeColor({ haze }: Scenery, depth: number): string {
  const depths = haze.map((_, stop) => stop / (haze.length - 1));
  const channels = [0, 1, 2].map((channel) =>
    interpolate(
      depths,
      haze.map((color) => color[channel]!),
      depth,
    ),
  );
  return `rgb(${channels.map(Math.round).join(",")})`;
}
