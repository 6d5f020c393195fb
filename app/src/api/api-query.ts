import type { ApiClient } from "@gratweg/core/contract/client";
import type { AnswerOf, Endpoint, InputOf } from "@gratweg/core/contract/endpoint";
import { skipToken, type UseQueryOptions } from "@tanstack/react-query";
import { cacheKeys } from "@/constants/cache-keys";

export interface KeepOption {
  /** Stores the answer on the device, to show without a connection. For large answers, a number says how many. */
  keep?: boolean | number;
}

export function queryMeta(
  { access }: Endpoint,
  keep: boolean | number,
): { keep: boolean | number; isPersonal: boolean } {
  return { keep, isPersonal: access !== "public" };
}

/** One call as React Query takes it, for `useQueries`, `fetchQuery` and the like. A null input asks nothing. */
export function apiQuery<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  input: InputOf<E> | null,
  { keep = false }: KeepOption = {},
): Pick<UseQueryOptions<AnswerOf<E>>, "queryKey" | "queryFn" | "meta"> {
  return {
    queryKey: cacheKeys.call(endpoint, input),
    queryFn: input === null ? skipToken : ({ signal }) => api.call(endpoint, input, { signal }),
    meta: queryMeta(endpoint, keep),
  };
}
