import type { Circle } from "@gratweg/core/contract/discover";
import { MAX_RADIUS_M } from "@gratweg/core/contract/places";
import { centreOf } from "@gratweg/core/geo/bounds";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { useMarkerBounds } from "@/hooks/places/useMarkerBounds";

/** The circle round the Map tab's view. */
export function useViewCircle(): Circle | null {
  const bounds = useMarkerBounds();
  if (!bounds) return null;
  const { west, south, east, north } = bounds;
  const centre = centreOf([west, south, east, north]);
  return { ...centre, radiusM: Math.min(MAX_RADIUS_M, Math.ceil(planeDistanceM(centre, { lat: south, lon: west }))) };
}
