import { hasHazard } from "@gratweg/core/conditions/condition";
import { isForecastOutdated } from "@gratweg/core/conditions/neighbours";
import type { Forecast, WeatherHour } from "@gratweg/core/contract/weather";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { WeatherIcon } from "@/components/conditions/weather/weather-icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useOfflineWords } from "@/hooks/offline/useOfflineWords";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useHere } from "../hooks/useHere";
import { useLocalForecast } from "../hooks/useLocalForecast";
import { Line } from "../kit/line";
import { NoPosition } from "../kit/no-position";
import { Page } from "../kit/page";
import { Plate } from "../kit/plate";
import { Waiting } from "../kit/waiting";

const HOURS_SHOWN = 12;

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation("conditions");
  const here = useHere();
  const query = useLocalForecast(here.position);
  const [offline, ...date] = useOfflineWords()(query.dataUpdatedAt);
  return (
    <Page title={t("weather")}>
      {query.isRefetchError && <Plate tone="neutral" title={offline} details={date} />}
      {query.data ? (
        <NextHours {...query.data} />
      ) : here.position ? (
        <Waiting query={query} />
      ) : (
        <NoPosition {...here} />
      )}
    </Page>
  );
}

function NextHours({ hours, ele, source }: Forecast): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const now = useNow();
  const shown = hours.slice(0, HOURS_SHOWN);
  const [first, ...later] = shown;
  if (!first || !source) return <Line variant="titleSmall">{t(source ? "gap.runOut" : "gap.none")}</Line>;

  const thunder = shown.find((hour) => hasHazard(hour, "thunder"));
  const weather = t(`condition.${first.condition}`);
  return (
    <>
      <Row style={styles.now}>
        <WeatherIcon condition={first.condition} isDaylight={first.isDaylight} size={38} />
        <Text variant="headlineLarge">{format.degrees(first.tempC)}</Text>
      </Row>
      <Line>{ele === null ? weather : t("route.atHeight", { weather, height: format.height(ele) })}</Line>
      {thunder && <Plate tone="danger" title={`${t("hazard.thunder")} · ${format.clock(thunder.time)}`} />}
      {source.isSample && <Plate tone="caution" title={t("sample")} />}
      {isForecastOutdated(source, now) && <Plate tone="caution" title={t("gap.outdated")} />}
      {later.map((hour) => (
        <HourRow key={hour.time} {...hour} />
      ))}
      <Line muted>
        {t("issued", { publisher: source.publishers.join(", "), time: format.dayAndClock(source.issuedAt) })}
      </Line>
    </>
  );
}

function HourRow(hour: WeatherHour): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const words = useConditionWords();
  const { time, condition, isDaylight, tempC, windKmh } = hour;
  const wind = windKmh === null ? t("unknown") : format.speed(windKmh, 0);
  return (
    <Row
      spread
      role="img"
      aria-label={`${format.clock(time)}: ${words.weather(hour)}, ${t("forecast.wind")} ${wind}`}
      gap={0}
    >
      <Text variant="labelMedium" muted style={styles.clock}>
        {format.clock(time)}
      </Text>
      <WeatherIcon condition={condition} isDaylight={isDaylight} size={22} />
      <Text variant="titleSmall" style={styles.degrees}>
        {format.degrees(tempC)}
      </Text>
      <Text variant="labelMedium" muted style={styles.wind}>
        {wind}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  now: { justifyContent: "center" },
  clock: { minWidth: 40 },
  degrees: { minWidth: 34, textAlign: "right" },
  wind: { minWidth: 64, textAlign: "right" },
});
