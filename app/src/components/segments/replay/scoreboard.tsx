import type { Replay } from "@gratweg/core/contract/segments";
import type { Race } from "@gratweg/core/segments/race";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useSegmentWords } from "@/hooks/segments/useSegmentWords";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { stopwatch } from "@/utils/format/stopwatch";
import { RACER_LOOKS } from "./racer-looks";

const RACERS = ["own", "rival"] as const;

interface Props {
  replay: Replay;
  race: Race;
  seconds: number;
}

export function Scoreboard({ replay, race, seconds }: Props): ReactElement {
  const { t } = useTranslation(["segments", "activities"]);
  const { colors, tones } = useTheme();
  const format = useFormat();
  const words = useSegmentWords();
  const dates = useMemo(() => RACERS.map((who) => format.date(replay[who].startedAt)), [format, replay]);
  const leadS = Math.round(race.leadAfter(seconds));
  const gap = (
    <Text
      variant="headlineMedium"
      color={leadS ? tones[leadS > 0 ? "good" : "danger"].text : undefined}
      style={styles.digits}
    >
      {words.lead(leadS)}
    </Text>
  );

  return (
    <View style={styles.board}>
      <Row spread wrap>
        <Figure label={t("replay.gap")} value={gap} />
        <Figure size="large" label={t("replay.clock")} value={stopwatch(seconds)} style={styles.clock} />
      </Row>
      {RACERS.map((who, index) => {
        const { ele, hr } = race[who].at(seconds);
        return (
          <Row key={who}>
            <Icon name={RACER_LOOKS[who].icon} size={16} color={who === "own" ? colors.primary : tones.info.text} />
            <Text variant="labelLarge">{dates[index]}</Text>
            <Text variant="bodySmall" muted numberOfLines={1} style={[styles.digits, styles.readings]}>
              {t("replay.atHeight", { height: format.height(ele) }) +
                (hr === null ? "" : ` · ${t("activities:bpm", { rate: Math.round(hr) })}`)}
            </Text>
            <Text variant="labelLarge" style={styles.digits}>
              {stopwatch(race[who].seconds)}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: SPACE.xs },
  clock: { alignItems: "flex-end" },
  digits: { fontVariant: ["tabular-nums"] },
  readings: { flex: 1, textAlign: "right" },
});
