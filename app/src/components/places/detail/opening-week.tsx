import type { Opening } from "@gratweg/core/contract/places";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useOpeningWords } from "@/hooks/places/useOpeningWords";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { openingWeek } from "@/utils/places/opening-days";

interface Props {
  opening: Opening;
}

/** The next seven days, unless the status stays the same throughout. */
export function OpeningWeek({ opening }: Props): ReactElement | null {
  const { t } = useTranslation("places");
  const format = useFormat();
  const words = useOpeningWords();
  const days = openingWeek(opening, useNow());
  if (new Set(days.flatMap(({ spans }) => spans.map(words.state))).size < 2) return null;

  return (
    <View role="list" style={styles.week}>
      {days.map(({ start, spans }, index) => {
        const variant = index === 0 ? "titleSmall" : "bodyMedium";
        return (
          <Row key={start.getTime()} role="listitem" gap={SPACE.lg} style={styles.day}>
            <Text variant={variant}>{index === 0 ? t("opening.today") : format.day(start)}</Text>
            <Text variant={variant} muted={spans.every(({ state }) => state !== "open")} style={styles.hours}>
              {words.day(spans)}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: 6 },
  day: { alignItems: "flex-start" },
  hours: { flex: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
});
