import { dangerAt } from "@gratweg/core/conditions/avalanche";
import type { Feature } from "geojson";
import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import { DANGER_COLORS, UNKNOWN_COLOR } from "@/constants/condition-colors";
import { useAvalancheRegions } from "@/hooks/conditions/useWinterMap";
import { useNow } from "@/hooks/useNow";
import { featureCollection } from "@/utils/map/geojson";
import { useWinterTap } from "./useWinterTap";
import { DANGER_LAYERS } from "./winter-layers";

export function DangerAreas(): ReactElement {
  const now = useNow();
  const regions = useAvalancheRegions().data?.items;
  const data = useMemo(() => {
    const areas = regions?.map(({ id, outline, bulletins }): Feature => {
      const { level } = dangerAt(bulletins, now);
      const properties = { id, color: level ? DANGER_COLORS[level].fill : UNKNOWN_COLOR, label: String(level ?? "?") };
      return { type: "Feature", properties, geometry: outline };
    });
    return featureCollection(areas ?? []);
  }, [regions, now]);
  return <MapOverlay id="danger" level="area" data={data} layers={DANGER_LAYERS} onPress={useWinterTap()} />;
}
