import { deleteVisit, listVisits, saveVisit } from "@gratweg/core/contract/visits";
import { withAccountLock } from "../account/user-repository";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { eraseVisit, selectVisits } from "./visit-repository";
import { applyVisitEdit } from "./visit-service";

export function visitsRouter({ db, services }: ServerContext): Handler[] {
  return [
    handle(listVisits, async ({ user }) => ({ items: await selectVisits(db, user) })),
    handle(saveVisit, ({ input, user }) =>
      withAccountLock(db, user.id, (transaction) => applyVisitEdit(transaction, user, input, services.clock.now())),
    ),
    handle(deleteVisit, ({ input, user }) =>
      withAccountLock(db, user.id, (transaction) => eraseVisit(transaction, user, input.id)),
    ),
  ];
}
