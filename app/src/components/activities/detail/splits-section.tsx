import { splitsOf } from "@gratweg/core/activities/splits";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/button";
import { FontScaleLimit, Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { Section } from "@/components/layout/section";
import { SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useFormat } from "@/hooks/useFormat";
import { usePreferences } from "@/hooks/usePreferences";
import { useTheme } from "@/hooks/useTheme";
import { UNITS } from "@/utils/format/units";
import type { ActivityProps } from "./activity-props";

const SHOWN_AT_FIRST = 12;

/** Each kilometre or mile of a run. */
export function SplitsSection({ activity: { sport, avgHr }, course }: ActivityProps): ReactElement | null {
  const { t } = useTranslation(["activities", "tours"]);
  const { colors } = useTheme();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const unitM = 1 / UNITS[usePreferences().units].long.perMetric;
  const splits = useMemo(
    () => (sport === "run" ? splitsOf(course.track, course.distancesM, unitM) : []),
    [sport, course, unitM],
  );
  if (splits.length < 2) return null;

  const speedsKmh = splits.map(({ fromM, toM, seconds }) => (3.6 * (toM - fromM)) / seconds);
  const fastestKmh = Math.max(...speedsKmh);
  return (
    <Section title={t("detail.splits")}>
      <FontScaleLimit value={FONT_SCALE.tight}>
        <Card role="list" style={styles.card}>
          {(showsAll ? splits : splits.slice(0, SHOWN_AT_FIRST)).map((split, index) => (
            <Row key={index} accessible role="listitem">
              <Text variant="labelMedium" muted style={styles.number}>
                {format.number(split.toM / unitM, index === splits.length - 1 ? 1 : 0)}
              </Text>
              <Text variant="labelMedium" style={[styles.cell, styles.pace]}>
                {format.pace(speedsKmh[index]!)}
              </Text>
              <View style={styles.lane}>
                <View
                  style={[
                    styles.bar,
                    { width: `${(100 * speedsKmh[index]!) / fastestKmh}%`, backgroundColor: colors.primary },
                  ]}
                />
              </View>
              <Text
                variant="bodySmall"
                muted
                style={styles.cell}
              >{`${split.riseM >= 0.5 ? "+" : ""}${format.height(split.riseM)}`}</Text>
              {avgHr !== null && (
                <Text variant="bodySmall" muted style={styles.cell}>
                  {split.avgHr === null ? "–" : t("bpm", { rate: split.avgHr })}
                </Text>
              )}
            </Row>
          ))}
        </Card>
      </FontScaleLimit>
      {!showsAll && splits.length > SHOWN_AT_FIRST && (
        <Button kind="text" label={t("tours:showMore")} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  number: { minWidth: 28 },
  cell: { minWidth: 60, textAlign: "right", fontVariant: ["tabular-nums"] },
  pace: { minWidth: 72 },
  lane: { flex: 1 },
  bar: { height: 12, borderRadius: 2 },
});
