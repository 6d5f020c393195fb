import { GeoJSONSource, Layer } from "@maplibre/maplibre-react-native";
import { memo, type ReactElement } from "react";
import { ceilingOf } from "@/utils/map/levels";
import type { MapSourceProps } from "./map-props";

// Memoised because every render turns the data into JSON for the native side.
export const MapSource = memo(function MapSource({
  id,
  data,
  layers,
  level,
  cluster,
  lineMetrics,
}: MapSourceProps): ReactElement {
  return (
    <GeoJSONSource
      id={id}
      data={data}
      lineMetrics={lineMetrics}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radius}
      clusterMaxZoom={cluster?.maxZoom}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={ceilingOf(level)} />
      ))}
    </GeoJSONSource>
  );
});
