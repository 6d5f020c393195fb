import type { MapLayer } from "@/components/places/layers/map-layer";
import { PlaceMarkers } from "@/components/places/layers/place-markers";
import { i18n } from "@/i18n/i18n";

export const STOP_LAYER: MapLayer = {
  id: "stops",
  icon: "bus",
  label: () => i18n.t("places:layers.stop"),
  Overlay: () => <PlaceMarkers type="stop" />,
};
