import { createContext, use } from "react";
import type { Level } from "@/utils/map/levels";
import type { MapCamera, MapEngine, MapTap } from "@/utils/map/map-types";

export interface TapTarget {
  layerIds: readonly string[];
  level: Level;
  onPress: (tap: MapTap) => void;
}

export interface MapContextValue {
  engine: MapEngine | null;
  camera: MapCamera;
  tapTargets: Set<TapTarget>;
  /** Keeps the map still under a finger that drags a marker. */
  setHeld: (held: boolean) => void;
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMap(): MapContextValue {
  const map = use(MapContext);
  if (!map) throw new Error("This component belongs inside a MapView.");
  return map;
}
