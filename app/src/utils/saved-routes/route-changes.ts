import type { EditBase, Route, RouteLabels, RouteSummary } from "@gratweg/core/contract/saved-routes";
import { changedLabels } from "@gratweg/core/saved-routes/apply-edit";
import { summaryOf } from "@gratweg/core/saved-routes/views";

/** Only the server makes share tokens. */
export const NO_TOKEN_YET = "";

export type RouteChange =
  /** Its edit id is the route's `contentVersion`. A new route has no base. */
  | { type: "save"; id: string; route: Route; base?: EditBase }
  | { type: "label"; id: string; editId: string; labels: Partial<RouteLabels>; base: EditBase; at: string }
  | { type: "delete"; id: string; base: EditBase };

export function nameInChange(change: RouteChange): string {
  return change.type === "save" ? change.route.name : change.base.name;
}

/** The routes as they will be once the server has the changes, last changed first. */
export function withChanges(synced: Record<string, RouteSummary>, changes: RouteChange[]): RouteSummary[] {
  const routes = new Map(Object.entries(synced));
  for (const change of changes) {
    const changed = applyChange(routes.get(change.id), change);
    if (changed) routes.set(change.id, changed);
    else routes.delete(change.id);
  }
  return [...routes.values()].sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt));
}

function applyChange(known: RouteSummary | undefined, change: RouteChange): RouteSummary | undefined {
  if (change.type === "delete") return undefined;
  if (change.type === "label") return known && relabel({ ...known, updatedAt: change.at }, change.labels);
  if (!known) return change.base ? undefined : summaryOf(change.route);
  const { name, visibility, state, shareToken } = known;
  const labels = changedLabels({ ...change.route, base: change.base });
  return relabel({ ...summaryOf(change.route), name, visibility, state, shareToken }, labels);
}

function relabel(route: RouteSummary, labels: Partial<RouteLabels>): RouteSummary {
  return {
    ...route,
    ...labels,
    conflictOf: labels.name ? null : route.conflictOf,
    shareToken: labels.visibility === "private" ? NO_TOKEN_YET : route.shareToken,
  };
}
