import type { List } from "@gratweg/core/contract/common";
import { findLiftsNear, type Lift } from "@gratweg/core/contract/lifts";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { courseOf } from "@gratweg/core/lifts/lifts-near";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useApiQuery } from "@/hooks/api/useApiQuery";

export function useLiftsNear({ profile, geometry }: RoutePlan): UseQueryResult<List<Lift>> {
  const course = useMemo(() => courseOf(geometry), [geometry]);
  return useApiQuery(findLiftsNear, { profile, course });
}
