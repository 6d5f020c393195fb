import type { Point } from "@gratweg/core/geo/point";
import { MAP_PALETTES } from "@gratweg/core/map/style/palette";
import { useEffect, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MapOverlay } from "@/components/map/map-overlay";
import { clusterLayers, MARKER_CLUSTER, markerLayers } from "@/components/places/layers/marker-layers";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useTheme } from "@/hooks/useTheme";
import { featureCollection, pointFeature } from "@/utils/map/geojson";
import { spotOfTap, type Spot } from "@/utils/places/spot";

const COLORS = { sunspot: "inn", photospot: "lift", race: "outline" } as const;

interface Props {
  kind: keyof typeof COLORS;
  query: { data?: { items: (Point & { id: string; name: string })[]; isComplete?: boolean }; error: Error | null };
  onPick: (spot: Spot) => void;
}

export function SpotMarkers({ kind, query: { data: found, error }, onPick }: Props): ReactElement {
  const { t } = useTranslation(["discover", "places"]);
  const palette = MAP_PALETTES[useTheme().dark ? "dark" : "light"];
  const snackbar = useSnackbar();
  const id = `${kind}-markers`;
  const data = useMemo(
    () =>
      featureCollection(found?.items.map((spot) => pointFeature(spot, { placeId: spot.id, name: spot.name })) ?? []),
    [found],
  );
  const layers = useMemo(() => {
    const { [COLORS[kind]]: color, halo } = palette;
    return [...markerLayers(id, { color, halo, icon: kind }), ...clusterLayers(id, color, halo)];
  }, [id, kind, palette]);

  const gap = found ? found.isComplete === false && "zoomIn" : error && "unavailable";
  useEffect(() => {
    if (gap) snackbar.show(t(`places:layers.${gap}`, { layer: t(`kinds.${kind}`) }));
  }, [gap, kind, snackbar, t]);

  return (
    <MapOverlay
      id={id}
      data={data}
      layers={layers}
      level="point"
      cluster={MARKER_CLUSTER}
      onPress={(tap) => onPick(spotOfTap(tap))}
    />
  );
}
