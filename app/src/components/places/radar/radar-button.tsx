import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MapButton } from "@/components/buttons/map-button";

export function RadarButton(): ReactElement {
  const { t } = useTranslation("places");
  const navigation = useNavigation();
  return <MapButton icon="home-search-outline" label={t("radar.title")} onPress={() => navigation.navigate("Radar")} />;
}
