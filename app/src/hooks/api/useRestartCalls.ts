import { type Query, useQueryClient } from "@tanstack/react-query";

/** Drops the reads that are under way and makes them again. `refetch` alone would go on waiting for a first answer. */
export function useRestartCalls(): () => void {
  const queryClient = useQueryClient();
  return () => {
    const hanging = queryClient.getQueryCache().findAll({ type: "active", fetchStatus: "fetching" });
    const filter = { predicate: (query: Query): boolean => hanging.includes(query) };
    void queryClient.cancelQueries(filter).then(() => queryClient.refetchQueries(filter));
  };
}
