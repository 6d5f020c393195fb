import type { List } from "@gratweg/core/contract/common";
import { listVisits, type SummitVisit } from "@gratweg/core/contract/visits";
import { latestFirst } from "@gratweg/core/places/summit-log";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { visitBatchEdit, visitEdit } from "@/atoms/visit-edit";
import { useSession } from "@/hooks/account/useSession";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { usePendingEdits } from "@/hooks/offline/useOutbox";

/** The summit log, latest first, with the edits that wait to sync. */
export function useVisits(): { visits: SummitVisit[]; query: UseQueryResult<List<SummitVisit>> } {
  const query = useApiQuery(listVisits, useSession() && {}, { keep: true });
  const batches = usePendingEdits(visitBatchEdit);
  const changes = usePendingEdits(visitEdit);
  const visits = useMemo(() => {
    const byId = new Map(query.data?.items.map((visit) => [visit.id, visit]));
    for (const visit of batches.flat()) byId.set(visit.id, visit);
    for (const { type, visit } of changes) {
      if (type === "save") byId.set(visit.id, visit);
      else byId.delete(visit.id);
    }
    return latestFirst(byId.values());
  }, [query.data, batches, changes]);
  return { visits, query };
}
