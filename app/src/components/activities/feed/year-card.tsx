import type { YearTotals } from "@gratweg/core/contract/activities";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/buttons/icon-button";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { MainFigures } from "../main-figures";
import { MonthBars } from "./month-bars";

interface Props {
  /** Latest first, and at least one. */
  years: YearTotals[];
  year?: number;
  onChange: (year?: number) => void;
}

export function YearCard({ years, year, onChange }: Props): ReactElement {
  const { t } = useTranslation("activities");
  const index = Math.max(
    0,
    years.findIndex((each) => each.year === year),
  );
  const [later, totals, earlier] = [years[index - 1], years[index]!, years[index + 1]];
  const counts = [
    t("feed.activities", { count: totals.count }),
    totals.summitCount > 0 && t("feed.summits", { count: totals.summitCount }),
  ];
  return (
    <Card role="group" aria-label={t("feed.totals")} style={styles.card}>
      <Row gap={0} style={styles.head}>
        <Row wrap style={styles.title}>
          <Text role="heading" aria-level={2} variant="titleLarge">
            {totals.year}
          </Text>
          <Text variant="bodySmall" muted>
            {counts.filter(Boolean).join(" · ")}
          </Text>
        </Row>
        <IconButton
          icon="chevron-left"
          label={t("feed.earlier")}
          disabled={!earlier}
          onPress={() => onChange(earlier?.year)}
        />
        <IconButton
          icon="chevron-right"
          label={t("feed.later")}
          disabled={!later}
          onPress={() => onChange(later?.year)}
        />
      </Row>
      <MainFigures figures={totals} />
      <MonthBars totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.md, gap: SPACE.sm },
  head: { marginRight: -SPACE.md, marginBottom: -SPACE.xs },
  title: { flex: 1, alignItems: "baseline", rowGap: 0 },
});
