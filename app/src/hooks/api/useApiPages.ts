import type { List } from "@gratweg/core/contract/common";
import type { AnswerOf, Endpoint, InputOf } from "@gratweg/core/contract/endpoint";
import { type InfiniteData, skipToken, useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { type KeepOption, queryMeta } from "@/api/api-query";
import { cacheKeys } from "@/constants/cache-keys";
import { useServices } from "../useServices";

type ItemOf<E extends Endpoint> = AnswerOf<E> extends List<infer Item> ? Item : never;

function joinPages<Item>({ pages }: InfiniteData<List<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Reads a list whose endpoint takes a `cursor`. `data` is the items of all pages fetched so far. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  { keep = false }: KeepOption = {},
): UseInfiniteQueryResult<ItemOf<E>[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: cacheKeys.pages(endpoint, input),
    queryFn:
      input === null
        ? skipToken
        : ({ pageParam, signal }) =>
            api.call(endpoint, { ...input, cursor: pageParam ?? undefined }, { signal }) as Promise<List<ItemOf<E>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page: List<ItemOf<E>>) => page.nextCursor,
    select: joinPages<ItemOf<E>>,
    meta: queryMeta(endpoint, keep),
  });
}
