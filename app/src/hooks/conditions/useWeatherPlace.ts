import { centreOf } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { weatherPlaceAtom, type WeatherPlace } from "@/atoms/conditions-atom";
import { viewportAtom } from "@/atoms/home-map-atom";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { usePosition } from "@/hooks/usePosition";

/** About 100 m, so that a wavering position does not ask again and again. */
function settled({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** The place that the user chose, else their position, else the map's centre. Undefined until that is known. */
export function useWeatherPlace(): WeatherPlace | null | undefined {
  const { t } = useTranslation("conditions");
  const chosen = useAtomValue(weatherPlaceAtom);
  const { position, isExpected } = usePosition();
  const info = useMapInfo();
  const region = info.data?.region;
  const centre = useAtomValue(viewportAtom)?.center ?? (region && centreOf(region.bounds));

  if (chosen) return chosen;
  if (position) return { ...settled(position), name: t("place.position") };
  if (isExpected || (!centre && info.isPending)) return undefined;
  return centre ? { ...settled(centre), name: t("place.centre") } : null;
}
