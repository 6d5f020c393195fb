import type { WeatherWindow } from "@gratweg/core/contract/weather";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/button";
import { CapsLabel } from "@/components/display/caps-label";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { Notice } from "@/components/status/notice";
import { RADIUS, SPACE } from "@/constants/layout";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  window: WeatherWindow | null;
  durationMin: number;
  isFirstDay?: boolean;
  action?: { label: string; onPress: (window: WeatherWindow) => void };
}

export function BestWindow({ window, durationMin, isFirstDay, action }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const { fill, text } = useTheme().tones.good;
  const format = useFormat();
  const words = useConditionWords();
  if (!window) {
    const message = t("window.noneWhy", { duration: format.duration(durationMin) });
    return <Notice tone="caution" icon="clock-remove-outline" title={t("window.none")} message={message} />;
  }
  return (
    <Row role="group" aria-label={t("window.best")} gap={SPACE.md} style={[styles.box, { backgroundColor: fill }]}>
      <Icon name="clock-check-outline" size={24} color={text} />
      <View style={styles.texts}>
        <CapsLabel color={text}>{t(isFirstDay ? "window.bestFirstDay" : "window.best")}</CapsLabel>
        <Text variant="titleMedium" color={text}>
          {format.day(window.start)}, {words.window(window)}
        </Text>
      </View>
      {action && (
        <Button kind="text" label={action.label} onPress={() => action.onPress(window)} style={styles.action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 56, paddingLeft: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS },
  texts: { flex: 1 },
  action: { paddingHorizontal: SPACE.md },
});
