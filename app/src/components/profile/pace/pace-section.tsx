import { LEARNED_FROM, MIN_GAIN_M } from "@gratweg/core/pace/learning/learned-pace";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Columns } from "@/components/layout/columns";
import { Section } from "@/components/layout/section";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { usePreferences } from "@/hooks/usePreferences";
import { CurveChart } from "./curve-chart";
import { PredictionsRow } from "./predictions-row";

export function PaceSection(): ReactElement {
  const { t } = useTranslation("pace");
  const format = useFormat();
  const { climbRateMh, climbSource, runFactor, lessons } = usePreferences();
  const { climbs, runs, curves } = lessons;
  const hasCurve = Boolean(curves.hike ?? curves.run);
  const sourceOf = (kind: "climbs" | "runs", count: number): string =>
    count >= LEARNED_FROM.min
      ? t(`learned.${kind}`, { count })
      : t(`waiting.${kind}`, { count, needed: LEARNED_FROM.min });

  return (
    <Section title={t("title")}>
      <Card rows>
        <View style={styles.pace}>
          <Columns>
            <Figure
              label={t("climbRate")}
              value={format.climbRate(climbRateMh)}
              note={climbSource === "manual" ? t("typed") : sourceOf("climbs", climbs.length)}
            />
            <Figure
              label={t("runFactor")}
              value={`× ${format.number(runFactor, 2)}`}
              note={sourceOf("runs", runs.length)}
            />
          </Columns>
          {hasCurve && <CurveChart curves={curves} />}
          <Text variant="bodySmall" muted>
            {hasCurve ? t("curveHint") : t("howToTeach", { gain: format.height(MIN_GAIN_M) })}
          </Text>
        </View>
        {hasCurve && <PredictionsRow />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  pace: { padding: SPACE.lg, gap: SPACE.md },
});
