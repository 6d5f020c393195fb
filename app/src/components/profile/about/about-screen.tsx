import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Logo } from "@/components/display/logo";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { renderEach } from "@/components/layout/render-each";
import { Screen } from "@/components/layout/screen";
import { Section } from "@/components/layout/section";
import { Notice } from "@/components/status/notice";
import { SPACE } from "@/constants/layout";
import { DATA_SOURCES } from "../wiring/data-sources";
import { DataSource } from "./data-source";

const SOFTWARE = [
  { icon: "map-legend", title: "MapLibre", credit: "BSD", url: "https://maplibre.org" },
  {
    icon: "format-font",
    title: "Inter",
    credit: "Rasmus Andersson, SIL Open Font License",
    url: "https://rsms.me/inter",
  },
  {
    icon: "shape-outline",
    title: "Material Design Icons",
    credit: "Pictogrammers, Apache 2.0",
    url: "https://pictogrammers.com",
  },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation("profile");
  return (
    <Screen title={t("about.title")}>
      <Card style={styles.brand}>
        <Logo size={64} />
        <View style={styles.words}>
          <Text variant="titleLarge">Gratweg {Constants.expoConfig?.version}</Text>
          <Text muted>{t("about.tagline")}</Text>
        </View>
      </Card>
      <Notice tone="caution" title={t("about.cautionTitle")} message={t("about.caution")} />
      <Section title={t("about.data")}>
        <Card rows>{renderEach(DATA_SOURCES, {})}</Card>
      </Section>
      <Section title={t("about.software")}>
        <Card rows>
          {SOFTWARE.map((source) => (
            <DataSource key={source.title} {...source} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: SPACE.lg },
  words: { flex: 1, gap: 2 },
});
