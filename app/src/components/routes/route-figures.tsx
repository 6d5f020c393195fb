import type { Extent } from "@gratweg/core/pace/climb";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/display/figure";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";

/** With more, as on a tour of several days, the four figures run together on a small phone. */
const ROOMY_CHARACTERS = 29;

interface Props {
  figures: Extent & { durationMin: number };
  /** What kind of time it is. By default a planned one, "without breaks". */
  timeNote?: string;
  size?: "small" | "medium";
}

export function RouteFigures({ figures, timeNote, size }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const values = [
    ["time", format.duration(figures.durationMin)],
    ["distance", format.distance(figures.distanceM)],
    ["ascent", format.height(figures.ascentM)],
    ["descent", format.height(figures.descentM)],
  ] as const;
  const isCrowded = values.map(([, value]) => value).join("").length > ROOMY_CHARACTERS;
  return (
    <Row spread wrap gap={SPACE.xs} style={styles.figures}>
      {values.map(([name, value]) => (
        <Figure
          key={name}
          size={isCrowded ? "small" : size}
          label={t(`figures.${name}`)}
          value={value}
          note={name === "time" ? (timeNote ?? t("figures.withoutBreaks")) : undefined}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: "flex-start" } });
