import { Marker } from "@maplibre/maplibre-react-native";
import type { ReactElement } from "react";
import { toLngLat } from "@/utils/map/geojson";
import type { MapAnchorProps } from "./map-props";

export function MapAnchor({ point, anchor, touchable, children }: MapAnchorProps): ReactElement {
  return (
    <Marker lngLat={toLngLat(point)} anchor={anchor} pointerEvents={touchable ? "auto" : "none"}>
      {children}
    </Marker>
  );
}
