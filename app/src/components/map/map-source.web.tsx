import type { AddLayerObject, GeoJSONSource, Map as GlMap } from "maplibre-gl";
import { use, useEffect, useEffectEvent } from "react";
import { featureCollection } from "@/utils/map/geojson";
import { ceilingOf } from "@/utils/map/levels";
import { GlContext } from "./gl-context";
import type { MapSourceProps, OverlayLayer } from "./map-props";

function remove(map: GlMap, id: string, layers: readonly OverlayLayer[]): void {
  for (const layer of layers) if (map.getLayer(layer.id)) map.removeLayer(layer.id);
  if (map.getSource(id)) map.removeSource(id);
}

export function MapSource({ id, data, layers, level, cluster, lineMetrics = false }: MapSourceProps): null {
  const { styledMap: map } = use(GlContext);
  const { radius: clusterRadius, maxZoom: clusterMaxZoom } = cluster ?? {};
  const sendData = useEffectEvent(() => void map?.getSource<GeoJSONSource>(id)?.setData(data));

  useEffect(() => sendData(), [data]);

  useEffect(() => {
    if (!map) return;
    // After a lost WebGL context, the map restores what it had by itself.
    remove(map, id, layers);
    const clustering = clusterRadius === undefined ? {} : { cluster: true, clusterRadius, clusterMaxZoom };
    map.addSource(id, { type: "geojson", data: featureCollection([]), lineMetrics, ...clustering });
    for (const layer of layers) map.addLayer({ ...layer, source: id } as AddLayerObject, ceilingOf(level));
    sendData();
    return () => remove(map, id, layers);
  }, [map, id, layers, level, lineMetrics, clusterRadius, clusterMaxZoom]);

  return null;
}
