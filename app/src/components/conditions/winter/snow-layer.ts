import { SNOW_LAYER_ID } from "@/atoms/conditions-atom";
import type { MapLayer } from "@/components/places/layers/map-layer";
import { i18n } from "@/i18n/i18n";

export const SNOW_LAYER: MapLayer = {
  id: SNOW_LAYER_ID,
  icon: "snowflake",
  label: () => i18n.t("conditions:sources.snow"),
};
