import type { AnswerOf } from "@gratweg/core/contract/endpoint";
import { findPlacesAlong, getPlace, type PlaceDetail } from "@gratweg/core/contract/places";
import { useQueryClient, type QueryClient, type UseQueryResult } from "@tanstack/react-query";
import { greatest } from "d3-array";
import { cacheKeys } from "@/constants/cache-keys";
import { useApiQuery } from "@/hooks/api/useApiQuery";

type PlaceQuery = Pick<
  UseQueryResult<PlaceDetail>,
  "data" | "dataUpdatedAt" | "error" | "isFetching" | "isLoading" | "refetch"
>;

/** Without the server, a hut that was never opened is still known from the routes that pass it. */
export function usePlace(id: string | undefined): PlaceQuery {
  const queryClient = useQueryClient();
  const query = useApiQuery(getPlace, id ? { id } : null, { keep: true });
  const { data, dataUpdatedAt, error, isFetching, isLoading, refetch, errorUpdateCount } = query;
  // Not `error`, which each new try clears.
  const standIn = errorUpdateCount > 0 && !data ? hutAlongRoutes(queryClient, id) : undefined;
  return { data, dataUpdatedAt, error, isFetching, isLoading, refetch, ...standIn };
}

function hutAlongRoutes(queryClient: QueryClient, id?: string): Pick<PlaceQuery, "data" | "dataUpdatedAt"> | undefined {
  const answers = queryClient.getQueryCache().findAll({ queryKey: cacheKeys.endpoint(findPlacesAlong) });
  const found = answers.flatMap(({ state: { data, dataUpdatedAt } }) => {
    const hut = (data as AnswerOf<typeof findPlacesAlong> | undefined)?.huts.find(({ place }) => place.id === id);
    return hut ? { data: hut.place, dataUpdatedAt } : [];
  });
  return greatest(found, ({ dataUpdatedAt }) => dataUpdatedAt);
}
