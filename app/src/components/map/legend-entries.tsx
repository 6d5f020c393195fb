import { type Legend, mapLegend, type Sample } from "@gratweg/core/map/style/legend";
import { MAP_PALETTES } from "@gratweg/core/map/style/palette";
import { CONTOUR_ZOOMS } from "@gratweg/core/map/tile";
import { contourIntervalAt } from "@gratweg/core/map/tile-layers";
import { GRADES } from "@gratweg/core/routing/grade";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useGoogleBase } from "@/hooks/map/useGoogleBase";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { CapsLabel } from "../display/caps-label";
import { Text } from "../display/text";
import { Row } from "../layout/row";
import { LegendSample } from "./legend-sample";

const SECTIONS = ["trails", "places", "transport", "ground"] as const;
const SECTIONS_ON_GOOGLE = ["trails", "places"] as const;

type Section = (typeof SECTIONS)[number];
type EntryName = { [Name in Section]: keyof Legend[Name] }[Section];

export function LegendEntries(): ReactElement[] {
  const { t } = useTranslation(["legend", "common"]);
  const isOnGoogle = useGoogleBase().language !== undefined;
  const palette = MAP_PALETTES[useTheme().dark && !isOnGoogle ? "dark" : "light"];
  const legend = mapLegend(palette);
  const interval = useFormat().height(contourIntervalAt(CONTOUR_ZOOMS.maxzoom).stepM);

  const entry = (text: string, sample: Sample): ReactElement => (
    <Row key={text} gap={SPACE.md}>
      <LegendSample sample={sample} paper={palette.paper} />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );

  return (isOnGoogle ? SECTIONS_ON_GOOGLE : SECTIONS).map((section) => (
    <View key={section} tabIndex={0} style={styles.section}>
      <CapsLabel role="heading">{t(`sections.${section}`)}</CapsLabel>
      {section === "trails" &&
        GRADES.map((grade) => entry(`${grade} ${t(`common:grade.${grade}`)}`, legend.grades[grade]))}
      {Object.entries(legend[section]).map(([name, sample]) =>
        entry(t(`entries.${name as EntryName}`, { interval }), sample),
      )}
    </View>
  ));
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm }, text: { flex: 1 } });
