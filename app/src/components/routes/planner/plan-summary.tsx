import { isOnFoot } from "@gratweg/core/pace/pace";
import { gradeRank } from "@gratweg/core/routing/grade";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GradeBadge } from "@/components/display/grade-badge";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useFontScale } from "@/hooks/useFontScale";
import { useFormat } from "@/hooks/useFormat";
import { RouteFigures } from "../route-figures";
import { ArrivalTime } from "./arrival-time";
import type { PlanProps } from "./plan-props";
import { TimingButton } from "./timing-button";

/** With less room beside the times, these move to a line of their own. */
const NOTES_WIDTH = 170;

interface Props extends PlanProps {
  Timing?: ComponentType<PlanProps>;
}

export function DraftSummary(props: PlanProps): ReactElement {
  return <PlanSummary {...props} Timing={TimingButton} />;
}

export function PlanSummary({ plan, timeline, Timing = ArrivalTime }: Props): ReactElement {
  const { t } = useTranslation(["planner", "common"]);
  const format = useFormat();
  const fontScale = useFontScale();
  const { maxGrade, ungradedM } = plan;
  const onFoot = isOnFoot(plan.profile);

  function ways(): string {
    if (!onFoot) {
      const pavedM = plan.stretches.reduce(
        (sum, { surface, lengthM }) => (surface === "paved" ? sum + lengthM : sum),
        0,
      );
      const isAllPaved = plan.stretches.every(({ surface, ride }) => ride || surface === "paved");
      return isAllPaved ? t("summary.allPaved") : t("summary.paved", { length: format.distance(pavedM) });
    }
    if (ungradedM > 0 || !maxGrade) return t("summary.ungraded", { length: format.distance(ungradedM) });
    return t(`common:grade.${maxGrade}`);
  }

  return (
    <View>
      <RouteFigures figures={plan} timeNote="" />
      <Row wrap style={styles.foot}>
        <View style={[styles.notes, { flexBasis: NOTES_WIDTH * fontScale }]}>
          <Text variant="bodySmall" muted>
            {t("figures.withoutBreaks")}
          </Text>
          <Row gap={6}>
            {(onFoot || gradeRank(maxGrade) > 1) && (
              <Row role="group" aria-label={t("figures.grade")}>
                <GradeBadge grade={maxGrade} atLeast={ungradedM > 0} />
              </Row>
            )}
            <Text variant="bodySmall" muted style={styles.ways}>
              {ways()}
            </Text>
          </Row>
        </View>
        <Timing plan={plan} timeline={timeline} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { alignItems: "flex-end" },
  notes: { flexGrow: 1, flexShrink: 1, gap: 6 },
  ways: { flex: 1, lineHeight: 15 },
});
