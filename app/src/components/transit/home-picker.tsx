import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlacePicker } from "@/components/places/search/place-picker";
import { useChangePreferences } from "@/hooks/usePreferences";
import { coordinatesText } from "@/utils/places/spot";

interface Props {
  onClose: () => void;
}

export function HomePicker({ onClose }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const change = useChangePreferences();
  return (
    <PlacePicker
      label={t("home.search")}
      offersPosition
      onPick={(spot) => change({ home: { lat: spot.lat, lon: spot.lon, name: spot.name ?? coordinatesText(spot) } })}
      onClose={onClose}
    />
  );
}
