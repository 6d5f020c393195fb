import type { Weather } from "@gratweg/core/contract/weather";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CapsLabel } from "@/components/display/caps-label";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useFormat } from "@/hooks/useFormat";
import { compassPoint } from "@/utils/panorama/compass";

interface Props {
  weather: Weather;
  color?: string;
}

export function WeatherFigures({ weather, color }: Props): ReactElement {
  const { t } = useTranslation(["conditions", "panorama"]);
  const format = useFormat();
  const { windKmh, windFromDeg, gustKmh, freezingLevelM } = weather;
  const speed = (kmh: number | null): string => (kmh === null ? t("unknown") : format.speed(kmh, 0));
  const from = windKmh && windFromDeg !== null ? `${t(`panorama:compass.${compassPoint(windFromDeg)}`)} ` : "";
  const figures = [
    [t("forecast.wind"), from + speed(windKmh)],
    [t("forecast.gusts"), speed(gustKmh)],
    [t("forecast.freezingLevel"), format.roughHeight(freezingLevelM)],
  ];
  return (
    <Row wrap spread>
      {figures.map(([label, value]) => (
        <View key={label} role="group" aria-label={label}>
          <CapsLabel color={color}>{label}</CapsLabel>
          <Text variant="titleMedium" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}
