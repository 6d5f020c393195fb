import type { YearTotals } from "@gratweg/core/contract/activities";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

const BAR_HEIGHT = { empty: 2, full: 40 };

interface Props {
  totals: YearTotals;
}

/** The ascent of each month. */
export function MonthBars({ totals: { year, months } }: Props): ReactElement {
  const { t } = useTranslation("activities");
  const { colors } = useTheme();
  const format = useFormat();
  const bars = months.map(({ ascentM, count }, month) => ({
    name: format.month(Date.UTC(year, month, 15)),
    ascentM,
    count,
  }));
  const mostM = Math.max(...bars.map(({ ascentM }) => ascentM));
  const spoken = bars.filter(({ count }) => count > 0).map(({ name, ascentM }) => `${name} ${format.height(ascentM)}`);
  return (
    <Row
      accessible
      role="img"
      aria-label={`${t("feed.byMonth")}: ${spoken.join(", ")}`}
      gap={SPACE.xs}
      style={styles.chart}
    >
      {bars.map(({ name, ascentM, count }) => {
        const height = Math.max(BAR_HEIGHT.empty, (BAR_HEIGHT.full * ascentM) / (mostM || 1));
        return (
          <View key={name} style={styles.month}>
            <View
              style={[styles.bar, { height, backgroundColor: count > 0 ? colors.primary : colors.outlineVariant }]}
            />
            <Text variant="labelSmall" muted allowFontScaling={false}>
              {name[0]}
            </Text>
          </View>
        );
      })}
      <Text variant="labelSmall" muted allowFontScaling={false} style={styles.scale}>
        {`↑ ${format.height(mostM)}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: "flex-end", marginTop: SPACE.xs },
  month: { flex: 1, alignItems: "center", gap: 2 },
  bar: { alignSelf: "stretch", borderRadius: 2 },
  scale: { alignSelf: "flex-start", marginTop: -SPACE.xs, marginLeft: SPACE.xs },
});
