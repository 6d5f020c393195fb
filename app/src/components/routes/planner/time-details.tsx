import type { RoutePlan } from "@gratweg/core/contract/planning";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { signpostMinutes } from "@gratweg/core/pace/walking-time";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useTimeline } from "@/hooks/routes/useTimeline";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  plan: RoutePlan;
}

export function TimeDetails({ plan }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const endAt = roundToNearestMinutes(useTimeline(plan).endAt);
  const { profile, pace } = plan;
  return (
    <>
      <Row>
        <Figure label={t("timing.arrival")} value={format.clock(endAt)} note={format.day(endAt)} style={styles.half} />
        {isOnFoot(profile) && (
          <Figure
            label={t("timing.signpost")}
            value={format.duration(signpostMinutes(plan))}
            note="DIN 33466"
            style={styles.half}
          />
        )}
      </Row>
      {isOnFoot(profile) && (
        <Text variant="bodySmall" muted>
          {t(`timing.pace.${profile}`, {
            speed: format.speed(pace.flatSpeedKmh),
            climbRate: format.climbRate(pace.climbRateMh),
            factor: format.number(pace.runFactor, 2),
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
