import { PLACE_LAYERS } from "@gratweg/core/map/style/layer-ids";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { Screen } from "@/components/layout/screen";
import { MapDot } from "@/components/map/map-dot";
import { MapTarget } from "@/components/map/map-target";
import { AlpineMap } from "@/components/map/alpine-map";
import { Loading } from "@/components/status/loading";
import { useShowWeather } from "@/hooks/conditions/useShowWeather";
import { useOpeningView } from "@/hooks/map/useOpeningView";
import { useTheme } from "@/hooks/useTheme";
import { coordinatesText, spotOfTap, type Spot } from "@/utils/places/spot";

export function WeatherPointScreen(): ReactElement {
  const { t } = useTranslation("conditions");
  const { colors } = useTheme();
  const openingView = useOpeningView(undefined);
  const showWeather = useShowWeather();
  const [spot, setSpot] = useState<Spot | null>(null);

  const footer = (
    <>
      <Text aria-live="polite">{spot ? (spot.name ?? coordinatesText(spot)) : t("place.tapHint")}</Text>
      <Button label={t("place.show")} disabled={!spot} onPress={() => spot && showWeather(spot)} />
    </>
  );

  return (
    <Screen title={t("place.onMap")} scroll={false} footer={footer}>
      {openingView ? (
        <AlpineMap openingView={openingView} onPress={setSpot}>
          <MapTarget layerIds={PLACE_LAYERS} level="point" onPress={(tap) => setSpot(spotOfTap(tap))} />
          <MapDot id="weather-point" point={spot} color={colors.route} />
        </AlpineMap>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
