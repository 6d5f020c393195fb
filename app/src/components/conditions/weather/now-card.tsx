import type { WeatherHour } from "@gratweg/core/contract/weather";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { RADIUS, SPACE } from "@/constants/layout";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { SampleBadge } from "../sample-badge";
import { SkyBackdrop } from "./sky-backdrop";
import { WeatherFigures } from "./weather-figures";
import { WeatherIcon } from "./weather-icon";

const INK = "#FFFFFF";

interface Props {
  name: string;
  ele: number | null;
  hour: WeatherHour;
  isSample: boolean;
  isOutdated: boolean;
}

export function NowCard({ name, ele, hour, isSample, isOutdated }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  return (
    <View role="region" aria-label={t("forecast.now")} style={styles.card}>
      <SkyBackdrop hour={isOutdated ? undefined : hour} />
      <Row spread wrap>
        <Text role="heading" aria-level={2} variant="titleLarge" color={INK} style={styles.shrink}>
          {name}
          {ele !== null && <Text color={INK}>{`  ${format.height(ele)}`}</Text>}
        </Text>
        {isSample && <SampleBadge />}
      </Row>
      <Row gap={SPACE.md}>
        <Text variant="displaySmall" color={INK} style={styles.temperature}>
          {format.degrees(hour.tempC)}
        </Text>
        <View style={styles.fill}>
          <Text variant="titleMedium" color={INK}>
            {t(`condition.${hour.condition}`)}
          </Text>
          <Text variant="bodySmall" color={INK}>
            {t("forecast.forTime", { time: clockOrDay(new Date(hour.time)) })}
          </Text>
        </View>
        <WeatherIcon {...hour} size={64} />
      </Row>
      <WeatherFigures weather={hour} color={INK} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS,
    overflow: "hidden",
  },
  temperature: { fontSize: 52, lineHeight: 62, letterSpacing: -2 },
  shrink: { flexShrink: 1 },
  fill: { flex: 1 },
});
