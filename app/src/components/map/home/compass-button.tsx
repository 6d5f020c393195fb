import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { viewportAtom } from "@/atoms/home-map-atom";
import { MapButton } from "@/components/buttons/map-button";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { useTheme } from "@/hooks/useTheme";

const NOTICEABLE_DEG = 0.5;

/** Shows only while the map is turned or tilted. */
export function CompassButton(): ReactElement | null {
  const { t } = useTranslation("planner");
  const { colors } = useTheme();
  const viewport = useAtomValue(viewportAtom);
  const showOnMap = useShowOnMap();
  if (!viewport || Math.abs(viewport.bearing) + viewport.pitch < NOTICEABLE_DEG) return null;
  return (
    <MapButton
      icon="compass"
      color={colors.route}
      label={t("map.northUp")}
      onPress={() => showOnMap({ bearing: 0, pitch: 0 })}
    />
  );
}
