import { isOnFoot } from "@gratweg/core/pace/pace";
import { gradeRank } from "@gratweg/core/routing/grade";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GradeBadge } from "@/components/display/grade-badge";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { RouteFigures } from "../route-figures";
import type { PlanProps } from "./plan-props";

export function PlanSummary({ plan, timeline }: PlanProps): ReactElement {
  const { t } = useTranslation(["planner", "common"]);
  const format = useFormat();
  const clockOrDay = useClockOrDay();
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
    <>
      <View>
        <RouteFigures figures={plan} timeNote="" />
        <Row spread wrap>
          <Text variant="bodySmall" muted>
            {t("figures.withoutBreaks")}
          </Text>
          <Text variant="labelLarge">
            {t("summary.arrival", { time: clockOrDay(roundToNearestMinutes(timeline.endAt)) })}
          </Text>
        </Row>
      </View>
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
    </>
  );
}

const styles = StyleSheet.create({ ways: { flex: 1 } });
