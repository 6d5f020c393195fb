import { getSunTimes, type SunSpell } from "@gratweg/core/contract/panorama";
import type { Point } from "@gratweg/core/geo/point";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSunDay } from "./useSunDay";

export function useSunTimes({ lat, lon }: Point): UseQueryResult<SunSpell[]> {
  const { day } = useSunDay();
  return useApiQuery(getSunTimes, { lat, lon, day }, { keep: true, select: ({ items }) => items });
}
