import type { Forecast, WeatherDay } from "@gratweg/core/contract/weather";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import { middayOf } from "@gratweg/core/time/day";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/display/badge";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useFormat } from "@/hooks/useFormat";
import { CHART_HOURS } from "@/utils/conditions/chart-shape";
import { HourlyChart } from "./chart/hourly-chart";

interface Props {
  forecast: Forecast;
  day: WeatherDay;
}

/** Today's chart begins now, and runs on into tomorrow. */
export function DayDetails({ forecast, day }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const words = useConditionWords();
  const isFirst = day === forecast.days[0];
  const hours = useMemo(() => {
    const midnight = atAlpineHour(middayOf(day.date), 0);
    return forecast.hours.filter(({ time }) => new Date(time) >= midnight).slice(0, CHART_HOURS);
  }, [forecast, day]);

  return (
    <View style={styles.details}>
      <Row wrap spread>
        <Text variant="titleSmall">{isFirst ? t("forecast.nextHours") : format.day(day.date)}</Text>
        <Row wrap gap={SPACE.xs}>
          {day.bestWindow && <Badge tone="good" icon="clock-check-outline" label={words.window(day.bestWindow)} />}
          {day.isCutShort && <Badge label={t("forecast.cutShort")} />}
          <Badge icon="weather-sunset" label={words.window({ start: day.sunrise, end: day.sunset })} />
        </Row>
      </Row>
      <HourlyChart
        key={day.date}
        hours={hours}
        ele={forecast.ele!}
        windows={forecast.days.flatMap(({ bestWindow }) => bestWindow ?? [])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACE.sm, padding: SPACE.md } });
