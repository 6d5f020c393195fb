import type { Bounds } from "@gratweg/core/geo/bounds";
import { useEffect } from "react";
import { useMap } from "@/components/map/map-context";

interface Props {
  bounds: Bounds;
}

export function KeepInView({ bounds: [west, south, east, north] }: Props): null {
  const { camera } = useMap();
  useEffect(() => void camera.fit([west, south, east, north]), [camera, west, south, east, north]);
  return null;
}
