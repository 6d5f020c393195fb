import type { PublicActivity } from "@gratweg/core/contract/activities";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { WeatherIcon } from "@/components/conditions/weather/weather-icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  weather: NonNullable<PublicActivity["weather"]>;
}

export function ActivityWeather({ weather: { tempC, condition, isDaylight, isSample } }: Props): ReactElement {
  const { t } = useTranslation(["activities", "conditions"]);
  const format = useFormat();
  const weather = `${t(`conditions:condition.${condition}`)}, ${format.temperature(tempC)}`;
  return (
    <Row style={styles.line}>
      <WeatherIcon condition={condition} isDaylight={isDaylight} size={24} />
      <Text style={styles.words}>{t(isSample ? "detail.sampleWeather" : "detail.weather", { weather })}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { width: "100%" }, words: { flex: 1 } });
