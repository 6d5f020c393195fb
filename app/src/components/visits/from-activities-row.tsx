import { getActivityTotals, listActivities, type ActivitySummary } from "@gratweg/core/contract/activities";
import { PAGE_SIZE } from "@gratweg/core/contract/paging";
import { unloggedSummits } from "@gratweg/core/places/summit-log";
import { useMutation } from "@tanstack/react-query";
import { rollups } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { CallStatus } from "@/components/status/call-status";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useServices } from "@/hooks/useServices";
import { useVisitChanges } from "@/hooks/visits/useVisitChanges";
import { useVisits } from "@/hooks/visits/useVisits";

/** Fills the log from years of imported activities in one step. */
export function FromActivitiesRow(): ReactElement | null {
  const { t } = useTranslation("activities");
  const { api } = useServices();
  const { visits } = useVisits();
  const { addPassed } = useVisitChanges();
  const totals = useApiQuery(getActivityTotals, {}, { keep: true }).data;
  const search = useMutation({
    async mutationFn() {
      const found: Pick<ActivitySummary, "summits" | "timeZone">[] = [];
      let cursor: string | undefined;
      do {
        const page = await api.call(listActivities, { limit: PAGE_SIZE.max, cursor });
        for (const { summits, timeZone } of page.items) found.push({ summits, timeZone });
        cursor = page.nextCursor;
      } while (cursor);
      return found;
    },
  });
  if (!totals?.years.some(({ summitCount }) => summitCount > 0)) return null;

  const missing = unloggedSummits(search.data ?? [], visits);
  const names = rollups(
    missing,
    ({ length }) => length,
    ({ name }) => name,
  ).map(([name, count]) => (count > 1 ? `${name}\u00a0(${count}×)` : name));

  function logAll(): void {
    search.reset();
    void addPassed(missing);
  }

  return (
    <>
      <Card rows>
        <ListRow
          icon="shoe-print"
          title={t("summits.collect")}
          disabled={search.isPending}
          onPress={() => search.mutate()}
        />
      </Card>
      <CallStatus call={search} onRetry={search.mutate} />
      <Dialog
        visible={search.isSuccess}
        title={missing.length > 0 ? t("summits.missing", { count: missing.length }) : t("summits.complete")}
        message={names.join(", ")}
        confirm={missing.length > 0 ? { label: t("summits.add"), onPress: logAll } : undefined}
        onDismiss={search.reset}
      />
    </>
  );
}
