import type { Map as GlMap } from "maplibre-gl";
import { createContext } from "react";

interface GlContextValue {
  map: GlMap | null;
  /** The same map, but only while its style is loaded and takes sources and layers. */
  styledMap: GlMap | null;
}

export const GlContext = createContext<GlContextValue>({ map: null, styledMap: null });
