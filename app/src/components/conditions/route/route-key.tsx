import { SNOW_COLORS } from "@gratweg/core/conditions/snow-colors";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { UNKNOWN_COLOR } from "@/constants/condition-colors";
import { SPACE } from "@/constants/layout";
import { useRouteOutlook } from "@/hooks/conditions/useRouteOutlook";
import { useFormat } from "@/hooks/useFormat";
import { temperatureColor } from "@/utils/conditions/temperature-color";
import { Swatch } from "../swatch";

/** What the colours of the line and the profile mean. */
export function RouteKey({ plan, timeline }: PlanProps): ReactElement | null {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const outlook = useRouteOutlook(plan, timeline).data;
  if (!outlook) return null;
  const { passings } = outlook.weather;
  const temperatures = passings.flatMap(({ weather }) => (weather ? Math.round(weather.tempC) : []));
  const [minC, maxC] = [Math.min(...temperatures), Math.max(...temperatures)];
  const [isColored, isSnowy] = [temperatures.length > 0, outlook.snow.stretches.length > 0];
  if (!isColored && !isSnowy) return null;

  return (
    <Row role="group" aria-label={t("key.route")} wrap gap={SPACE.md} style={styles.key}>
      {isColored && (
        <Row gap={SPACE.xs}>
          <Text variant="labelSmall" muted>
            {t("key.passing")} {format.degrees(minC)}
          </Text>
          <Row gap={0} style={styles.scale}>
            {Array.from({ length: maxC - minC + 1 }, (_, step) => (
              <View key={step} style={[styles.step, { backgroundColor: temperatureColor(minC + step) }]} />
            ))}
          </Row>
          <Text variant="labelSmall" muted>
            {format.temperature(maxC)}
          </Text>
        </Row>
      )}
      {isColored && temperatures.length < passings.length && <Swatch color={UNKNOWN_COLOR} label={t("gap.none")} />}
      {isSnowy && <Swatch color={SNOW_COLORS.snow} opacity={0.5} label={t("key.snow")} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { marginTop: SPACE.xs, rowGap: 0 },
  scale: { width: 72, borderRadius: 3, overflow: "hidden" },
  step: { flex: 1, height: 6 },
});
