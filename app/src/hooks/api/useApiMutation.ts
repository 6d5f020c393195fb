import type { LocalFile } from "@gratweg/core/contract/client";
import type { AnswerOf, Endpoint, InputOf } from "@gratweg/core/contract/endpoint";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { cacheKeys } from "@/constants/cache-keys";
import { useServices } from "../useServices";

interface Options {
  /** The endpoints whose answers this call makes stale. */
  invalidates?: Endpoint[];
}

/** A call that needs a connection now. An upload takes its `file` beside the input's fields. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [] }: Options = {},
): UseMutationResult<AnswerOf<E>, Error, InputOf<E> & { file?: LocalFile }> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ file, ...input }) => api.call(endpoint, input as InputOf<E>, { file }),
    onSuccess() {
      for (const stale of invalidates) void queryClient.invalidateQueries({ queryKey: cacheKeys.endpoint(stale) });
    },
  });
}
