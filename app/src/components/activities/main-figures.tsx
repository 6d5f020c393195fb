import type { Totals } from "@gratweg/core/contract/activities";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/display/figure";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useIsTextLarge } from "@/hooks/useFontScale";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  figures: Pick<Totals, "distanceM" | "ascentM" | "movingSeconds">;
  more?: { label: string; value: string }[];
}

/** Distance, ascent and time, and any further figures beneath them in the same columns. */
export function MainFigures({ figures, more = [] }: Props): ReactElement {
  const { t } = useTranslation(["activities", "planner"]);
  const format = useFormat();
  const cell = useIsTextLarge() ? styles.half : styles.third;
  return (
    <Row wrap gap={SPACE.md} style={styles.grid}>
      <Figure label={t("planner:figures.distance")} value={format.distance(figures.distanceM)} style={cell} />
      <Figure label={t("planner:figures.ascent")} value={format.height(figures.ascentM)} style={cell} />
      <Figure label={t("figures.moving")} value={format.duration(figures.movingSeconds / 60)} style={cell} />
      {more.map((figure) => (
        <Figure key={figure.label} {...figure} size="small" style={cell} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start" },
  third: { minWidth: "27%" },
  half: { minWidth: "47%" },
});
