import type { Standing } from "@gratweg/core/contract/efforts";
import { holdsRecord } from "@gratweg/core/segments/listing";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { SPACE } from "@/constants/layout";
import { useIsTextLarge } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";
import { stopwatch } from "@/utils/format/stopwatch";

interface Props {
  seconds: number;
  /** Only the owner has one. */
  standing?: Standing;
}

export function EffortTime({ seconds, standing }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const { tones } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={isTextLarge ? styles.line : styles.time}>
      <Text variant="titleSmall" style={styles.digits}>
        {stopwatch(seconds)}
      </Text>
      {standing && holdsRecord(standing) ? (
        <Text variant="labelMedium" color={tones.good.text}>
          {t("best")}
        </Text>
      ) : standing ? (
        <Text variant="bodySmall" muted style={styles.digits}>
          {standing.effortCount > 1 ? `+${stopwatch(seconds - standing.bestSeconds)}` : t("first")}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: "flex-end", gap: 2 },
  line: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
  digits: { fontVariant: ["tabular-nums"] },
});
