import type { SummitVisit, VisitEntry } from "@gratweg/core/contract/visits";
import type { PassedVisit } from "@gratweg/core/places/summit-log";
import { useTranslation } from "react-i18next";
import { visitBatchEdit, visitEdit } from "@/atoms/visit-edit";
import { useSession } from "@/hooks/account/useSession";
import { useQueueOrTell } from "@/hooks/offline/useQueueOrTell";
import { useSnackbar } from "@/hooks/useSnackbar";
import { newId } from "@/utils/new-id";

const BATCH_SIZE = 20;

export type Summit = Pick<SummitVisit, "placeId" | "name" | "ele">;

/** Each resolves to whether the change is safe on the device. A failure is shown to the user. */
interface VisitChanges {
  add: (summit: Summit, entry: VisitEntry) => Promise<boolean>;
  addPassed: (visits: PassedVisit[]) => Promise<boolean>;
  change: (visit: SummitVisit, entry: VisitEntry) => Promise<boolean>;
  remove: (visit: SummitVisit) => Promise<boolean>;
}

export function useVisitChanges(): VisitChanges {
  const { t } = useTranslation(["tours", "common"]);
  const ownerId = useSession()?.userId ?? "";
  const queue = useQueueOrTell(visitEdit);
  const queueBatch = useQueueOrTell(visitBatchEdit);
  const snackbar = useSnackbar();

  const add: VisitChanges["add"] = (summit, entry) =>
    queue({ type: "save", visit: { ...summit, ...entry, id: newId(), ownerId } });

  return {
    add,
    async addPassed(passed) {
      const visits = passed.map((visit) => ({ ...visit, note: "", id: newId(), ownerId }));
      while (visits.length > 0) if (!(await queueBatch(visits.splice(0, BATCH_SIZE)))) return false;
      return true;
    },
    change: (visit, entry) =>
      queue({
        type: "save",
        visit: { ...visit, ...entry },
        base: { date: visit.date, note: visit.note, copyId: newId() },
      }),
    async remove(visit) {
      const isQueued = await queue({ type: "delete", visit });
      if (isQueued) snackbar.show(t("log.deleted"), { label: t("common:undo"), onPress: () => void add(visit, visit) });
      return isQueued;
    },
  };
}
