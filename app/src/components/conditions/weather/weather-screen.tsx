import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { weatherPlaceAtom } from "@/atoms/conditions-atom";
import { IconButton } from "@/components/buttons/icon-button";
import { Screen } from "@/components/layout/screen";
import { PlacePicker } from "@/components/places/search/place-picker";
import { EmptyNotice } from "@/components/status/empty-notice";
import { Loading } from "@/components/status/loading";
import { useWeatherPlace } from "@/hooks/conditions/useWeatherPlace";
import { useHere } from "@/hooks/map/useHere";
import { FORECAST_SKELETON, PlaceForecast } from "./place-forecast";

export function WeatherScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const { t } = useTranslation("conditions");
  const navigation = useNavigation();
  const place = useWeatherPlace();
  const findHere = useHere();
  const [chosen, choose] = useAtom(weatherPlaceAtom);
  const [isSearching, setSearching] = useState(false);
  const search = { label: t("place.search"), onPress: () => setSearching(true) };

  function showHere(): void {
    choose(null);
    void findHere();
  }

  const actions = (
    <>
      <IconButton icon="crosshairs-gps" label={t("place.here")} onPress={showHere} />
      <IconButton
        icon="map-marker-radius-outline"
        label={t("place.onMap")}
        onPress={() => navigation.navigate("WeatherPoint")}
      />
      <IconButton icon="magnify" {...search} />
    </>
  );

  return (
    <Screen title={t("weather")} actions={actions}>
      {place ? (
        <PlaceForecast
          key={chosen && `${chosen.lat} ${chosen.lon}`}
          place={place}
          date={route.params?.date}
          onSelectDate={(date) => navigation.dispatch(CommonActions.setParams({ date }))}
        />
      ) : place === undefined ? (
        <Loading skeleton={FORECAST_SKELETON} />
      ) : (
        <EmptyNotice icon="weather-partly-cloudy" title={t("place.none")} action={search} />
      )}
      {isSearching && (
        <PlacePicker
          label={search.label}
          offersPosition
          onPick={(spot) => choose(spot.isOwnPosition ? null : spot)}
          onClose={() => setSearching(false)}
        />
      )}
    </Screen>
  );
}
