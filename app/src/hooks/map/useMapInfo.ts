import { getMapInfo, type MapInfo } from "@gratweg/core/contract/map";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "../api/useApiQuery";

export function useMapInfo(): UseQueryResult<MapInfo> {
  return useApiQuery(getMapInfo, {}, { keep: true });
}
