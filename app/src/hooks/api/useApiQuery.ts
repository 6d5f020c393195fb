import type { AnswerOf, Endpoint, InputOf } from "@gratweg/core/contract/endpoint";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { apiQuery, type KeepOption } from "@/api/api-query";
import { useServices } from "../useServices";

type Options<Answer, Data> = KeepOption & Omit<UseQueryOptions<Answer, Error, Data>, "queryKey" | "queryFn" | "meta">;

/** Reads from the server. A null input asks nothing. */
export function useApiQuery<E extends Endpoint, Data = AnswerOf<E>>(
  endpoint: E,
  input: InputOf<E> | null,
  { keep, ...options }: Options<AnswerOf<E>, Data> = {},
): UseQueryResult<Data> {
  const { api } = useServices();
  return useQuery({ ...apiQuery(api, endpoint, input, { keep }), ...options });
}
