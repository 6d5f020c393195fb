import { Refusal } from "@gratweg/core/contract/refusal";
import {
  changeRoute,
  deleteRoute,
  getRouteRevisions,
  saveRoute,
  type Route,
  type RouteContent,
  type RouteHead,
  type RouteLabels,
} from "@gratweg/core/contract/saved-routes";
import { applyEdit } from "@gratweg/core/saved-routes/apply-edit";
import { ROUTE_DELETED_CODE } from "@gratweg/core/saved-routes/edit-once";
import { baseOf, contentOf } from "@gratweg/core/saved-routes/views";
import { i18n } from "@/i18n/i18n";
import { newId } from "@/utils/new-id";
import { nameInChange, NO_TOKEN_YET, type RouteChange } from "@/utils/saved-routes/route-changes";
import { accountAtom } from "../account/session-atom";
import type { EditKind, SendContext } from "../offline/edit-kind";
import { keepMapAtom } from "../offline/offline-maps-atom";
import { queueEdit } from "../offline/outbox-atom";
import { servicesAtom } from "../services-atom";
import { shownSnackbarAtom } from "../snackbar-atom";
import type { Store } from "../store";
import { adoptRoute, adoptSummary, syncedRoutesAtom } from "./synced-routes";

export const routeEdit: EditKind<RouteChange> = {
  name: "saved route",
  describe: nameInChange,
  invalidates: [getRouteRevisions],
  async send(change, context) {
    const { store } = context;
    const name = nameInChange(change);
    try {
      const holderId = await deliver(change, context);
      if (holderId !== change.id) store.set(shownSnackbarAtom, { text: i18n.t("routes:conflict.kept", { name }) });
    } catch (error) {
      if (!(error instanceof Refusal && error.code === ROUTE_DELETED_CODE)) throw error;
      forget(store, change.id);
      // A changed line is work that exists nowhere else, so it is set aside until its user decides.
      if (change.type === "save" && change.base) throw error;
    }
  },
  rescue(change, store) {
    if (change.type !== "save" || !change.base || change.id in store.get(syncedRoutesAtom)) return undefined;
    return { label: i18n.t("routes:save.asNew"), run: () => queueSave(store, change.route, change.route.name) };
  },
};

/** Saves a new route, or over one as the user saw it. Resolves once it is safe on the device. */
export async function queueSave(store: Store, content: RouteContent, name: string, seen?: Route): Promise<Route> {
  const id = seen?.id ?? newId();
  const { route } = applyEdit(
    seen,
    { id, editId: newId(), name, content: contentOf(content) },
    {
      ownerId: store.get(accountAtom)?.userId ?? "",
      now: store.get(servicesAtom).clock.now().toISOString(),
      newShareToken: () => NO_TOKEN_YET,
    },
  );
  await queueEdit(store, routeEdit, { type: "save", id, route, base: seen && baseOf(seen) });
  store.set(keepMapAtom, id, route.geometry);
  return route;
}

export function queueLabels(store: Store, route: RouteHead, labels: Partial<RouteLabels>): Promise<void> {
  const at = store.get(servicesAtom).clock.now().toISOString();
  return queueEdit(store, routeEdit, { type: "label", id: route.id, editId: newId(), labels, base: baseOf(route), at });
}

/** Resolves to the id of the route that took the change. */
async function deliver(change: RouteChange, { call, store }: SendContext): Promise<string> {
  const { id, base } = change;
  if (change.type === "save") {
    const route = await call(saveRoute, { ...change.route, editId: change.route.contentVersion, base });
    await adoptRoute(store, route);
    store.set(keepMapAtom, route.id, route.geometry);
    return route.id;
  }
  if (change.type === "label") {
    const summary = await call(changeRoute, { ...change.labels, id, editId: change.editId, base });
    adoptSummary(store, summary);
    return summary.id;
  }
  await call(deleteRoute, { id }).catch((error: unknown) => {
    // The server never had it, if its save was refused and discarded.
    if (!(error instanceof Refusal && error.code === "not_found")) throw error;
  });
  forget(store, id);
  return id;
}

function forget({ set }: Store, id: string): void {
  set(syncedRoutesAtom, ({ [id]: forgotten, ...others }) => others);
}
