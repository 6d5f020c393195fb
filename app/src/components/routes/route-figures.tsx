import type { Extent } from "@gratweg/core/pace/climb";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/display/figure";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  figures: Extent & { durationMin: number };
  /** What kind of time it is. By default a planned one, "without breaks". */
  timeNote?: string;
  size?: "small" | "medium";
}

export function RouteFigures({ figures, timeNote, size }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  return (
    <Row spread wrap gap={SPACE.xs} style={styles.figures}>
      <Figure
        size={size}
        label={t("figures.time")}
        value={format.duration(figures.durationMin)}
        note={timeNote ?? t("figures.withoutBreaks")}
      />
      <Figure size={size} label={t("figures.distance")} value={format.distance(figures.distanceM)} />
      <Figure size={size} label={t("figures.ascent")} value={format.height(figures.ascentM)} />
      <Figure size={size} label={t("figures.descent")} value={format.height(figures.descentM)} />
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: "flex-start" } });
