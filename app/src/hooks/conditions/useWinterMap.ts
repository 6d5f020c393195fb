import { listAvalancheRegions, type OutlinedRegion } from "@gratweg/core/contract/avalanche";
import type { List } from "@gratweg/core/contract/common";
import { listWinterFeatures, type WinterFeature } from "@gratweg/core/contract/winter";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { CONDITIONS_REFRESH } from "@/api/conditions";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useMarkerBounds } from "@/hooks/places/useMarkerBounds";

const OPTIONS = { ...CONDITIONS_REFRESH, keep: true, placeholderData: keepPreviousData };

export function useWinterFeatures(): UseQueryResult<List<WinterFeature>> {
  return useApiQuery(listWinterFeatures, useMarkerBounds(), OPTIONS);
}

export function useAvalancheRegions(): UseQueryResult<List<OutlinedRegion>> {
  return useApiQuery(listAvalancheRegions, useMarkerBounds(), OPTIONS);
}
