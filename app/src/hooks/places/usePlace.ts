import { getPlace, type PlaceDetail } from "@gratweg/core/contract/places";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "@/hooks/api/useApiQuery";

export function usePlace(id: string | undefined): UseQueryResult<PlaceDetail> {
  return useApiQuery(getPlace, id ? { id } : null, { keep: true });
}
