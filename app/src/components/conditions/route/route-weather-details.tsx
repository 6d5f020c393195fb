import { bestRouteWindow } from "@gratweg/core/conditions/route-weather";
import type { Point } from "@gratweg/core/geo/point";
import { distanceWithoutRides } from "@gratweg/core/lifts/rides";
import type { Timeline } from "@gratweg/core/pace/timeline";
import { daylightAt } from "@gratweg/core/time/daylight";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { IconPlate } from "@/components/places/icon-plate";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import type { Outlook } from "@/hooks/conditions/useRouteOutlook";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useTheme } from "@/hooks/useTheme";
import { BestWindow } from "../weather/best-window";
import { ForecastGap } from "../weather/forecast-gap";
import { ForecastSource } from "../weather/forecast-source";
import { WeatherFigures } from "../weather/weather-figures";
import { WeatherIcon } from "../weather/weather-icon";
import { lookOf } from "./hazard-look";

interface Props {
  outlook: Outlook;
  timeline: Timeline;
  onStartAt?: (startAt: string) => void;
}

export function RouteWeatherDetails({ outlook: { weather, spots }, timeline, onStartAt }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const { tones } = useTheme();
  const format = useFormat();
  const words = useConditionWords();
  const clockOrDay = useClockOrDay();
  const now = useNow();
  const window = useMemo(() => bestRouteWindow(spots, timeline, now), [spots, timeline, now]);
  const { status, source, highest, changes } = weather;
  const canMove = onStartAt && window?.start !== timeline.startAt.toISOString();

  return (
    <>
      <ForecastGap status={status} source={source} />
      {highest.weather && (
        <Card>
          <Row spread>
            <Figure
              label={t("route.highest")}
              value={words.weather(highest.weather)}
              note={`${format.height(highest.spot.ele)} · ${clockOrDay(highest.time)}`}
              style={{ flex: 1 }}
            />
            <WeatherIcon
              condition={highest.weather.condition}
              isDaylight={isDaylight(highest.spot, highest.time)}
              size={52}
            />
          </Row>
          <WeatherFigures weather={highest.weather} />
        </Card>
      )}
      {changes.length > 0 && (
        <Card rows>
          {changes.map((change, index) => (
            <ListRow
              key={index}
              icon={<IconPlate icon={lookOf(change).icon} tone={tones[lookOf(change).tone]} />}
              title={words.change(change)}
              subtitle={t(change.spot.atM > 0 ? "route.where" : "route.whereAtStart", {
                distance: format.distance(distanceWithoutRides(change.spot.atM, timeline.rides)),
                height: format.height(change.spot.ele),
              })}
              value={clockOrDay(change.time)}
            />
          ))}
        </Card>
      )}
      {(window || status === "current") && (
        <BestWindow
          window={window}
          durationMin={differenceInMinutes(timeline.days[0]!.endAt, timeline.startAt, { roundingMethod: "round" })}
          isFirstDay={timeline.days.length > 1}
          action={canMove ? { label: t("window.use"), onPress: ({ start }) => onStartAt(start) } : undefined}
        />
      )}
      {source && <ForecastSource source={source} />}
    </>
  );
}

function isDaylight(point: Point, time: Date): boolean {
  const { sunrise, sunset } = daylightAt(point, time);
  return time >= sunrise && time <= sunset;
}
