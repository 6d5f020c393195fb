import { listImports, type Import } from "@gratweg/core/contract/imports";
import { PAGE_SIZE } from "@gratweg/core/contract/paging";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { ACTIVITY_CALLS } from "@/api/activities";
import { cacheKeys } from "@/constants/cache-keys";
import { useApiQuery } from "../api/useApiQuery";

const POLL_MS = 1000;
const ACTIVITIES_PER_REFRESH = 100;

export function isRunning({ status }: Import): boolean {
  return status === "running";
}

/** The latest imports. It follows those that run, and has their activities fetched as they come. */
export function useImports(): Import[] {
  const queryClient = useQueryClient();
  const imports = useApiQuery(
    listImports,
    { limit: PAGE_SIZE.max },
    { refetchInterval: ({ state }) => (state.data?.items.some(isRunning) ? POLL_MS : false) },
  ).data?.items;

  const stage = imports
    ?.map((each) => (isRunning(each) ? Math.ceil(each.imported / ACTIVITIES_PER_REFRESH) || "" : each.id))
    .join("");
  const seen = useRef(stage);
  useEffect(() => {
    if (seen.current !== undefined && seen.current !== stage) {
      for (const stale of ACTIVITY_CALLS) void queryClient.invalidateQueries({ queryKey: cacheKeys.endpoint(stale) });
    }
    seen.current = stage;
  }, [stage, queryClient]);
  return imports ?? [];
}
