import type { MapLayer } from "@/components/places/layers/map-layer";
import { HUT_LAYER, WATER_LAYER } from "@/components/places/layers/place-layers";

/** The switches of the layer menu, in its order. */
export const MAP_LAYERS: MapLayer[] = [HUT_LAYER, WATER_LAYER];
