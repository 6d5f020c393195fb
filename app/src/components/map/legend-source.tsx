import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { useFormat } from "@/hooks/useFormat";
import { Button } from "../buttons/button";
import { CapsLabel } from "../display/caps-label";
import { Text } from "../display/text";

const OSM_LICENCE = "https://www.openstreetmap.org/copyright";

/** Where the map's data comes from, and how old it is. */
export function LegendSource(): ReactElement {
  const { t } = useTranslation("legend");
  const format = useFormat();
  const region = useMapInfo().data?.region;
  const age = region?.dataAt ? t("source.dated", { date: format.date(new Date(region.dataAt)) }) : t("source.undated");

  return (
    <View style={styles.source}>
      <CapsLabel role="heading">{t("sections.source")}</CapsLabel>
      <Text muted>
        {region?.isSample ? t("source.sample") : age} {t("source.heights")}
      </Text>
      {!region?.isSample && (
        <Button
          kind="secondary"
          icon="open-in-new"
          label={t("source.licence")}
          onPress={() => void Linking.openURL(OSM_LICENCE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ source: { gap: SPACE.sm } });
