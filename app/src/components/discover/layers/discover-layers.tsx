import { listPhotoSpots, listRaceMarkers, listSunnyPlaces } from "@gratweg/core/contract/discover";
import { useNavigation } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import type { MapLayer } from "@/components/places/layers/map-layer";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSunDay } from "@/hooks/discover/useSunDay";
import { useViewCircle } from "@/hooks/discover/useViewCircle";
import { usePickOnMap } from "@/hooks/places/usePickOnMap";
import { i18n } from "@/i18n/i18n";
import { SpotMarkers } from "./spot-markers";

const WHILE_PANNING = { keep: true, placeholderData: keepPreviousData };

export const SUN_SPOT_LAYER: MapLayer = {
  id: "sun-spots",
  icon: "weather-sunset",
  label: () => i18n.t("discover:kinds.sunspot"),
  Overlay: function SunSpotMarkers() {
    const circle = useViewCircle();
    const { day } = useSunDay();
    const query = useApiQuery(listSunnyPlaces, circle && { ...circle, day }, {
      ...WHILE_PANNING,
      select: (found) => ({ ...found, items: found.items.map(({ place }) => place) }),
    });
    return <SpotMarkers kind="sunspot" query={query} onPick={usePickOnMap()} />;
  },
};

export const PHOTO_SPOT_LAYER: MapLayer = {
  id: "photo-spots",
  icon: "camera-outline",
  label: () => i18n.t("discover:kinds.photospot"),
  Overlay: function PhotoSpotMarkers() {
    const query = useApiQuery(listPhotoSpots, useViewCircle(), WHILE_PANNING);
    return <SpotMarkers kind="photospot" query={query} onPick={usePickOnMap()} />;
  },
};

export const RACE_LAYER: MapLayer = {
  id: "races",
  icon: "flag-checkered",
  label: () => i18n.t("discover:kinds.race"),
  Overlay: function RaceMarkers() {
    const navigation = useNavigation();
    const query = useApiQuery(
      listRaceMarkers,
      {},
      {
        keep: true,
        select: ({ items }) => ({
          items: items.map((race) =>
            race.isSample ? { ...race, name: `${race.name} (${i18n.t("discover:races.sample")})` } : race,
          ),
        }),
      },
    );
    return (
      <SpotMarkers kind="race" query={query} onPick={({ placeId }) => navigation.navigate("Race", { id: placeId! })} />
    );
  },
};
