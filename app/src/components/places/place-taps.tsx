import { PLACE_LAYERS } from "@gratweg/core/map/style/layer-ids";
import { useAtomValue, useStore } from "jotai";
import type { ReactElement } from "react";
import { viewportAtom } from "@/atoms/home-map-atom";
import { selectedSpotAtom } from "@/atoms/places-atom";
import { MapDot } from "@/components/map/map-dot";
import { MapTarget } from "@/components/map/map-target";
import { usePickOnMap } from "@/hooks/places/usePickOnMap";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useTheme } from "@/hooks/useTheme";
import type { MapTap } from "@/utils/map/map-types";
import { spotOfTap } from "@/utils/places/spot";

/** From further out a village is all inns, and a tap there means the village. */
const INNS_TAPPABLE_FROM_ZOOM = 15;

/** Takes the taps on the base map's summits, passes, huts and inns, and marks the one whose card is open. */
export function PlaceTaps(): ReactElement {
  const { colors } = useTheme();
  const store = useStore();
  const selected = useAtomValue(selectedSpotAtom);
  const pick = usePickOnMap();
  const { place } = useDraftEdits();

  function handleTap(tap: MapTap): void {
    const isClose = (store.get(viewportAtom)?.zoom ?? 0) >= INNS_TAPPABLE_FROM_ZOOM;
    const features = tap.features.filter(({ properties }) => isClose || properties?.kind !== "inn");
    if (features.length > 0) pick(spotOfTap({ ...tap, features }));
    else place(tap.point);
  }

  return (
    <>
      <MapTarget layerIds={PLACE_LAYERS} level="point" onPress={handleTap} />
      <MapDot id="selected-place" point={selected} color={colors.primary} />
    </>
  );
}
