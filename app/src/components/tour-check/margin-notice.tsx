import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { RADIUS, SPACE } from "@/constants/layout";
import { useMarginLines } from "@/hooks/tour-check/useMarginLines";
import { useTheme } from "@/hooks/useTheme";

/** No `Notice`: as an alert, it would be read out again at each change of a minute. */
export function MarginNotice(): ReactElement | null {
  const { t } = useTranslation("check");
  const { tones } = useTheme();
  const lines = useMarginLines();
  if (!lines) return null;
  const { tone, title, advice, smallPrint } = lines;
  const { fill, text } = tones[tone];

  return (
    <Row role="group" aria-label={t("turnBack")} gap={10} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={tone === "neutral" ? "timer-sand" : "clock-alert-outline"} size={22} color={text} />
      <View style={styles.texts}>
        <Text variant="titleSmall" color={text}>
          {title}
        </Text>
        {advice ? <Text color={text}>{advice}</Text> : null}
        {smallPrint ? (
          <Text variant="bodySmall" color={text}>
            {smallPrint}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, paddingVertical: 6, borderRadius: RADIUS },
  texts: { flex: 1 },
});
