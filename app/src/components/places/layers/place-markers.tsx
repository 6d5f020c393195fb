import { listPlaceMarkers } from "@gratweg/core/contract/places";
import { MAP_PALETTES } from "@gratweg/core/map/style/palette";
import { keepPreviousData } from "@tanstack/react-query";
import { useEffect, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MapOverlay } from "@/components/map/map-overlay";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useMarkerBounds } from "@/hooks/places/useMarkerBounds";
import { usePickOnMap } from "@/hooks/places/usePickOnMap";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useTheme } from "@/hooks/useTheme";
import { spotOfTap } from "@/utils/places/spot";
import { clusterLayers, MARKER_CLUSTER, markerLayers, placeFeatures, placeLook } from "./marker-layers";

interface Props {
  type: "hut" | "water" | "stop";
}

export function PlaceMarkers({ type }: Props): ReactElement {
  const { t } = useTranslation("places");
  const { dark } = useTheme();
  const snackbar = useSnackbar();
  const pick = usePickOnMap();
  const bounds = useMarkerBounds();
  const options = { keep: true, placeholderData: keepPreviousData };
  const { data: found, error } = useApiQuery(listPlaceMarkers, bounds && { type, ...bounds }, options);
  const id = `${type}-markers`;
  const data = useMemo(() => placeFeatures(found?.items ?? []), [found]);
  const layers = useMemo(() => {
    const { hut, waterText, halo } = MAP_PALETTES[dark ? "dark" : "light"];
    return [...markerLayers(id, placeLook(dark)), ...clusterLayers(id, type === "hut" ? hut : waterText, halo)];
  }, [id, type, dark]);

  // A map without markers must not pass for land without huts or water.
  const gap = found ? found.total > found.items.length && "zoomIn" : error && "unavailable";
  useEffect(() => {
    if (gap) snackbar.show(t(`layers.${gap}`, { layer: t(`layers.${type}`) }));
  }, [gap, type, snackbar, t]);

  return (
    <MapOverlay
      id={id}
      level="point"
      data={data}
      layers={layers}
      cluster={MARKER_CLUSTER}
      onPress={(tap) => pick(spotOfTap(tap))}
    />
  );
}
