import { findHeights } from "@gratweg/core/contract/saved-routes";
import { pointAt } from "@gratweg/core/guidance/course/manoeuvres";
import { useAtomValue } from "jotai";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFormat } from "@/hooks/useFormat";
import type { Position } from "@/services/location";

/** Android measures from the WGS 84 ellipsoid, which in the Alps lies about this far below sea level. */
const GEOID_M = 49;

/** From the route, else from the terrain, else roughly from the satellites. */
export function useHeight(position: Position | null): string | null {
  const format = useFormat();
  const { tour } = useAtomValue(tourViewAtom);
  const terrain = useApiQuery(findHeights, position && { points: [{ lat: position.lat, lon: position.lon }] });
  const groundM = terrain.data?.heights[0] ?? null;

  if (tour?.course && tour.state.phase === "running" && tour.state.guidance.status === "onRoute") {
    return format.height(pointAt(tour.course, tour.state.guidance.alongM).ele);
  }
  if (groundM !== null) return format.height(groundM);
  return position?.ele ? `≈ ${format.roughHeight(position.ele - GEOID_M)}` : null;
}
