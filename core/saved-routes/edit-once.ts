import { Refusal } from "../contract/refusal";
import { MAX_SAVED_ROUTES, type Route } from "../contract/saved-routes";
import { applyEdit, type Edit, type Occasion } from "./apply-edit";

export const ROUTE_DELETED_CODE = "route_deleted";

/** One user's routes. */
export interface RouteStore {
  find(id: string): Promise<Route | undefined>;
  /** The route that an earlier edit went to. */
  findByEdit(editId: string): Promise<Route | undefined>;
  isDeleted(id: string): Promise<boolean>;
  count(): Promise<number>;
  put(route: Route): Promise<unknown>;
  noteEdit(editId: string, routeId: string): Promise<unknown>;
}

/** Applies an edit once, however often it arrives, and returns the route that holds it. */
export async function editOnce(store: RouteStore, edit: Edit, occasion: Occasion): Promise<Route> {
  const { id, editId, base, content } = edit;
  const repeatedIn = await store.findByEdit(editId);
  if (repeatedIn) return repeatedIn;
  // A conflict copy has its edit's id, so a late repeat could bring back a deleted copy too.
  if ((await store.isDeleted(id)) || (await store.isDeleted(editId))) {
    throw new Refusal(410, ROUTE_DELETED_CODE, "This route was deleted.");
  }

  // After a conflict, the device's further work follows its version into the copy.
  const continued = content && base && (await store.findByEdit(base.contentVersion));
  const current = continued ?? (await store.find(id));
  if (!current && (await store.count()) >= MAX_SAVED_ROUTES) throw tooManyRoutes();

  const { route, copy } = applyEdit(current, edit, occasion);
  await store.put(route);
  if (copy) await store.put(copy);
  await store.noteEdit(editId, (copy ?? route).id);
  return copy ?? route;
}

export function tooManyRoutes(): Refusal {
  const message = `An account holds up to ${MAX_SAVED_ROUTES} routes. Delete one first.`;
  return new Refusal(409, "too_many_routes", message, { limit: MAX_SAVED_ROUTES });
}
