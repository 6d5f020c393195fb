import { PHOTO_SPOT_LAYER, RACE_LAYER, SUN_SPOT_LAYER } from "@/components/discover/layers/discover-layers";
import type { MapLayer } from "@/components/places/layers/map-layer";
import { HUT_LAYER, WATER_LAYER } from "@/components/places/layers/place-layers";
import { STOP_LAYER } from "@/components/transit/stop-layer";
import { SNOW_LAYER } from "@/components/conditions/winter/snow-layer";

/** The switches of the layer menu, in its order. */
export const MAP_LAYERS: MapLayer[] = [
  SNOW_LAYER,
  HUT_LAYER,
  WATER_LAYER,
  STOP_LAYER,
  SUN_SPOT_LAYER,
  PHOTO_SPOT_LAYER,
  RACE_LAYER,
];
