import { whatIsLeft } from "@gratweg/core/conditions/point-forecast";
import { getWeather, type Forecast } from "@gratweg/core/contract/weather";
import type { Point } from "@gratweg/core/geo/point";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { CONDITIONS_REFRESH } from "@/api/conditions";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useNow } from "@/hooks/useNow";

/** On the ground, unless a height is given. While another height loads, the last one's forecast stays. */
export function useForecast(point: Point | null, ele?: number | null): UseQueryResult<Forecast> {
  const now = useNow();
  const select = useCallback((forecast: Forecast) => whatIsLeft(forecast, now), [now]);
  return useApiQuery(getWeather, point && { lat: point.lat, lon: point.lon, ele: ele ?? undefined }, {
    ...CONDITIONS_REFRESH,
    keep: true,
    select,
    placeholderData: (last, query) => {
      const asked = query?.queryKey[1] as Point | null | undefined;
      return asked?.lat === point?.lat && asked?.lon === point?.lon ? last : undefined;
    },
  });
}
