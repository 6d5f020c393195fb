import { forecastStatus, POINT_WINDOW_MIN } from "@gratweg/core/conditions/point-forecast";
import type { Forecast } from "@gratweg/core/contract/weather";
import { alpineDayOf } from "@gratweg/core/time/day";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/card";
import { useNow } from "@/hooks/useNow";
import { BestWindow } from "./best-window";
import { DayDetails } from "./day-details";
import { DayStrip } from "./day-strip";
import { ForecastGap } from "./forecast-gap";
import { NowCard } from "./now-card";

interface Props {
  name: string;
  forecast: Forecast;
  date?: string;
  onSelectDate: (date: string) => void;
}

export function ForecastView({ name, forecast, date, onSelectDate }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const status = forecastStatus(forecast, useNow());
  const { hours, days, bestWindow, source, ele } = forecast;
  const day = days.find((each) => each.date === date) ?? days[0];
  const gap = <ForecastGap status={status} source={source} />;
  if (!day || !source) return gap;

  return (
    <>
      {gap}
      <NowCard name={name} ele={ele} hour={hours[0]!} isSample={source.isSample} isOutdated={status === "outdated"} />
      {status === "current" && (
        <BestWindow
          window={bestWindow}
          durationMin={POINT_WINDOW_MIN}
          action={{ label: t("window.show"), onPress: ({ start }) => onSelectDate(alpineDayOf(new Date(start))) }}
        />
      )}
      <Card rows>
        <DayStrip days={days} selected={day.date} onSelect={onSelectDate} />
        <DayDetails forecast={forecast} day={day} />
      </Card>
    </>
  );
}
