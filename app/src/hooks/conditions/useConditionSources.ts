import type { List } from "@gratweg/core/contract/common";
import { listConditionSources, type ConditionSource } from "@gratweg/core/contract/conditions";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "@/hooks/api/useApiQuery";

export function useConditionSources(): UseQueryResult<List<ConditionSource>> {
  return useApiQuery(listConditionSources, {}, { keep: true });
}
