import { Refusal } from "@gratweg/core/contract/refusal";
import { listWatchRoutes, removeFromWatch, sendToWatch } from "@gratweg/core/contract/watch";
import { i18n } from "@/i18n/i18n";
import type { EditKind } from "./offline/edit-kind";

/** In the outbox it waits behind the saving of its route, which the server may not have yet. */
export const watchRouteEdit: EditKind<{ id: string; isSent: boolean }> = {
  name: "watch route",
  describe: () => i18n.t("watch:send.title"),
  invalidates: [listWatchRoutes],
  send: ({ id, isSent }, { call }) =>
    call(isSent ? sendToWatch : removeFromWatch, { id }).catch((error: unknown) => {
      // The route has been deleted, or an earlier try got through.
      if (!(error instanceof Refusal && error.status === 404)) throw error;
    }),
};
