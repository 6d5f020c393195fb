import { summariseHours } from "@gratweg/core/conditions/day-summary";
import type { WeatherHour } from "@gratweg/core/contract/weather";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { CHART_HOURS, HOURS_PER_LABEL, isLabelled } from "@/utils/conditions/chart-shape";
import { WeatherIcon } from "../weather-icon";

interface Props {
  hours: readonly WeatherHour[];
}

// Memoised, since scrubbing renders its parent at every hour.
export const HourHeads = memo(function HourHeads({ hours }: Props): ReactElement {
  const format = useFormat();
  return (
    <Row aria-hidden gap={0}>
      {hours.map(
        ({ time, isDaylight }, column) =>
          isLabelled(column) && (
            <View key={time} style={styles.head}>
              <Text variant="labelSmall" muted allowFontScaling={false}>
                {format.clock(time).replace(":00", "")}
              </Text>
              <WeatherIcon
                condition={summariseHours(hours.slice(column - 1, column + 2)).condition}
                isDaylight={isDaylight}
                size={28}
              />
            </View>
          ),
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  head: { width: `${(100 * HOURS_PER_LABEL) / CHART_HOURS}%`, alignItems: "center", paddingVertical: SPACE.xs },
});
