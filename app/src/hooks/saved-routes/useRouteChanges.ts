import {
  MAX_SAVED_ROUTES,
  type Route,
  type RouteContent,
  type RouteHead,
  type RouteLabels,
} from "@gratweg/core/contract/saved-routes";
import { tooManyRoutes } from "@gratweg/core/saved-routes/edit-once";
import { baseOf } from "@gratweg/core/saved-routes/views";
import { useStore } from "jotai";
import { useTranslation } from "react-i18next";
import { queueEdit } from "@/atoms/offline/outbox-atom";
import { queueLabels, queueSave, routeEdit } from "@/atoms/saved-routes/route-edit";
import { savedRoutesAtom } from "@/atoms/saved-routes/saved-routes-atom";
import type { RouteChange } from "@/utils/saved-routes/route-changes";
import { useSnackbar } from "../useSnackbar";

/** Each resolves once the change is safe on the device. A failure is shown to the user, and resolves to nothing. */
interface RouteChanges {
  /** As a new route, or over the one that the user saw. */
  save: (content: RouteContent, name: string, seen?: Route) => Promise<Route | void>;
  label: (route: RouteHead, labels: Partial<RouteLabels>) => Promise<true | void>;
  remove: (route: RouteHead) => Promise<true | void>;
}

export function useRouteChanges(): RouteChanges {
  const { t } = useTranslation();
  const store = useStore();
  const snackbar = useSnackbar();
  const fail = (): void => snackbar.show(t("errors.storage"));
  const queue = (change: RouteChange): Promise<true | void> =>
    queueEdit(store, routeEdit, change).then(() => true, fail);

  return {
    async save(content, name, seen) {
      if (!seen && store.get(savedRoutesAtom).length >= MAX_SAVED_ROUTES) return snackbar.showError(tooManyRoutes());
      return queueSave(store, content, name, seen).catch(fail);
    },
    label: (route, labels) => queueLabels(store, route, labels).then(() => true, fail),
    remove: (route) => queue({ type: "delete", id: route.id, base: baseOf(route) }),
  };
}
