import { useStore } from "jotai";
import { useTransition, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MapButton } from "@/components/buttons/map-button";
import { useHere } from "@/hooks/map/useHere";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { viewportAtom } from "@/atoms/home-map-atom";
import { TRAIL_ZOOM } from "@/utils/map/camera";

export function LocateButton(): ReactElement {
  const { t } = useTranslation("planner");
  const store = useStore();
  const findHere = useHere();
  const showOnMap = useShowOnMap();
  const [isLocating, startLocating] = useTransition();

  async function locate(): Promise<void> {
    const here = await findHere();
    const zoom = Math.max(TRAIL_ZOOM, store.get(viewportAtom)?.zoom ?? 0);
    if (here?.isOwnPosition) showOnMap({ center: here.point, zoom });
  }

  return (
    <MapButton icon="crosshairs-gps" label={t("map.locate")} busy={isLocating} onPress={() => startLocating(locate)} />
  );
}
