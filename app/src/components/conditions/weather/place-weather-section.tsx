import { forecastStatus } from "@gratweg/core/conditions/point-forecast";
import type { Forecast } from "@gratweg/core/contract/weather";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import type { PlaceProps } from "@/components/places/detail/place-props";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { Skeleton } from "@/components/status/skeleton";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useForecast } from "@/hooks/conditions/useForecast";
import { useShowWeather } from "@/hooks/conditions/useShowWeather";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { spotOfPlace } from "@/utils/places/spot";
import { SampleBadge } from "../sample-badge";
import { DayStrip } from "./day-strip";
import { ForecastGap } from "./forecast-gap";
import { WeatherIcon } from "./weather-icon";

export function PlaceWeatherSection({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const words = useConditionWords();
  const now = useNow();
  const query = useForecast(place, place.ele);
  const showWeather = useShowWeather();
  const open = (date?: string): void => showWeather(spotOfPlace(place), date);

  function windowOf({ bestWindow: window }: Forecast): string {
    return window
      ? t("window.bestShort", { when: `${format.weekday(window.start)} ${words.window(window)}` })
      : t("window.none");
  }

  return (
    <Section title={t("weather")}>
      <QueryState query={query} compact skeleton={<Skeleton height={180} />}>
        {(forecast) => {
          const status = forecastStatus(forecast, now);
          const [hour] = forecast.hours;
          return (
            <>
              <ForecastGap status={status} source={forecast.source} />
              {hour && (
                <Card rows>
                  <ListRow
                    icon={<WeatherIcon {...hour} size={36} />}
                    title={words.weather(hour)}
                    subtitle={status === "current" ? windowOf(forecast) : undefined}
                    value={forecast.source?.isSample && <SampleBadge />}
                    onPress={() => open()}
                  />
                  <DayStrip days={forecast.days} onSelect={open} />
                </Card>
              )}
              <OfflineLabel query={query} />
            </>
          );
        }}
      </QueryState>
    </Section>
  );
}
