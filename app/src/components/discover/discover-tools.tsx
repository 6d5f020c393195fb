import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Columns } from "@/components/layout/columns";
import { PlacePicker } from "@/components/places/search/place-picker";
import { useIsTextLarge } from "@/hooks/useFontScale";
import { ToolTile } from "./tool-tile";

export function DiscoverTools(): ReactElement {
  const { t } = useTranslation(["discover", "panorama"]);
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const [isPicking, setPicking] = useState(false);

  return (
    <>
      <Columns minWidth={isTextLarge ? 200 : 90}>
        <ToolTile
          icon="timer-marker-outline"
          label={t("tools.reach")}
          onPress={() => navigation.navigate("Reachability")}
        />
        <ToolTile icon="home-search-outline" label={t("tools.radar")} onPress={() => navigation.navigate("Radar")} />
        <ToolTile icon="panorama-variant-outline" label={t("tools.panorama")} onPress={() => setPicking(true)} />
      </Columns>
      {isPicking && (
        <PlacePicker
          label={t("panorama:choose")}
          offersPosition
          onPick={({ lat, lon, name = "" }) => navigation.navigate("Panorama", { lat, lon, name })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
