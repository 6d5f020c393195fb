import { i18n } from "@/i18n/i18n";
import type { MapLayer } from "./map-layer";
import { PlaceMarkers } from "./place-markers";

export const HUT_LAYER: MapLayer = {
  id: "huts",
  icon: "home-outline",
  label: () => i18n.t("places:layers.hut"),
  Overlay: () => <PlaceMarkers type="hut" />,
};

export const WATER_LAYER: MapLayer = {
  id: "water",
  icon: "water-outline",
  label: () => i18n.t("places:layers.water"),
  Overlay: () => <PlaceMarkers type="water" />,
};
