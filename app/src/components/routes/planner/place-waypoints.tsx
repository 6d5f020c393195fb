import { PLACE_LAYERS } from "@gratweg/core/map/style/layer-ids";
import type { ReactElement } from "react";
import { MapTarget } from "@/components/map/map-target";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { fromLngLat } from "@/utils/map/geojson";
import type { MapTap } from "@/utils/map/map-types";

/** A tap on a summit, hut or pass routes to the place itself, and names the waypoint after it. */
export function PlaceWaypoints(): ReactElement {
  const { place } = useDraftEdits();

  function addPlace({ point, features }: MapTap): void {
    const { geometry, properties } = features[0]!;
    const name = typeof properties?.name === "string" ? properties.name : undefined;
    place({ ...(geometry.type === "Point" ? fromLngLat(geometry.coordinates) : point), name });
  }

  return <MapTarget layerIds={PLACE_LAYERS} level="point" onPress={addPlace} />;
}
