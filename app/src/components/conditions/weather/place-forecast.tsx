import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WeatherPlace } from "@/atoms/conditions-atom";
import { Text } from "@/components/display/text";
import { Stepper } from "@/components/form/stepper";
import { Section } from "@/components/layout/section";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { Skeleton } from "@/components/status/skeleton";
import { useForecast } from "@/hooks/conditions/useForecast";
import { usePlace } from "@/hooks/places/usePlace";
import { useFormat } from "@/hooks/useFormat";
import { coordinatesText } from "@/utils/places/spot";
import { ForecastSource } from "./forecast-source";
import { ForecastView } from "./forecast-view";

const HEIGHTS_M = { min: 0, max: 4750, step: 250 };
export const FORECAST_SKELETON = [164, 56, 420].map((height) => <Skeleton key={height} height={height} />);

/** From 1,604 m the steps lead to 1,750 m and 1,500 m. */
function roundStep(from: number, to: number): number {
  return (to > from ? Math.floor : Math.ceil)(to / HEIGHTS_M.step) * HEIGHTS_M.step;
}

interface Props {
  place: WeatherPlace;
  date?: string;
  onSelectDate: (date: string) => void;
}

export function PlaceForecast({ place, ...choice }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const [chosenEle, setChosenEle] = useState<number>();
  // Terrain reads summits low, so a mapped height comes first.
  const mapped = usePlace(place.placeId);
  const query = useForecast(mapped.isLoading ? null : place, chosenEle ?? mapped.data?.ele);
  const name = place.name ?? coordinatesText(place);

  return (
    <QueryState query={query} skeleton={FORECAST_SKELETON}>
      {(forecast) => (
        <>
          <OfflineLabel query={query} />
          {forecast.days.length === 0 && <Text variant="titleLarge">{name}</Text>}
          <ForecastView name={name} forecast={forecast} {...choice} />
          {forecast.source && forecast.ele !== null && forecast.days.length > 0 && (
            <Section title={t("forecast.otherHeight")}>
              <Stepper
                label={t("forecast.height")}
                value={chosenEle ?? forecast.ele}
                onChange={(ele) => setChosenEle(roundStep(chosenEle ?? forecast.ele!, ele))}
                format={format.height}
                {...HEIGHTS_M}
              />
              <ForecastSource source={forecast.source} />
            </Section>
          )}
        </>
      )}
    </QueryState>
  );
}
