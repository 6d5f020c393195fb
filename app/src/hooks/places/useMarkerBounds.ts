import { clamp } from "@gratweg/core/math/interpolate";
import { useAtomValue } from "jotai";
import { viewportAtom } from "@/atoms/home-map-atom";

/** The Map tab's view, grown to a coarse grid: markers are there before they scroll in, and a small pan asks nothing. */
export function useMarkerBounds(): Record<"west" | "south" | "east" | "north", number> | null {
  const viewport = useAtomValue(viewportAtom);
  if (!viewport) return null;
  const [west, south, east, north] = viewport.bounds;
  const step = 2 ** Math.floor(Math.log2(Math.max(east - west, north - south, 1 / 32)));
  const below = (degrees: number, limit: number): number => clamp(Math.round(degrees / step - 1) * step, -limit, limit);
  const above = (degrees: number, limit: number): number => below(degrees + 2 * step, limit);
  return { west: below(west, 180), south: below(south, 90), east: above(east, 180), north: above(north, 90) };
}
