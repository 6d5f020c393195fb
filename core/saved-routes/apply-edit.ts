import { notFound } from "../contract/refusal";
import type { Route, RouteContent, RouteEdit, RouteLabels } from "../contract/saved-routes";
import { stagesTiedTo } from "../stages/stages";
import { contentOf } from "./views";

export interface Edit extends RouteEdit {
  editId: string;
  content?: RouteContent;
}

/** What an edit takes from outside. */
export interface Occasion {
  ownerId: string;
  now: string;
  newShareToken(): string;
}

export interface EditOutcome {
  route: Route;
  /** The edit's version, where another device had changed the same thing. */
  copy?: Route;
}

/** The labels that the user changed, as against those that the device merely sent along. */
export function changedLabels(edit: RouteEdit): Partial<RouteLabels> {
  const changed = (["name", "visibility", "state"] as const).filter(
    (key) => edit[key] && edit[key] !== edit.base?.[key],
  );
  return Object.fromEntries(changed.map((key) => [key, edit[key]]));
}

/** A three-way merge of the route as it is, as the device saw it, and as the device wants it. */
export function applyEdit(current: Route | undefined, edit: Edit, occasion: Occasion): EditOutcome {
  if (!current) {
    const { content, name, visibility = "private", state = "saved" } = edit;
    if (!content || !name) throw notFound("route");
    return { route: createRoute(edit, { ...content, name, visibility, state }, occasion) };
  }

  const { name = current.name, ...switches } = changedLabels(edit);
  const route: Route = { ...current, ...switches, revision: current.revision + 1, updatedAt: occasion.now };
  if (current.visibility === "public" && route.visibility === "private") route.shareToken = occasion.newShareToken();

  if (isConflict(current, edit, name)) {
    const version = { ...(edit.content ?? contentOf(current)), name, visibility: "private", state: "saved" } as const;
    return { route, copy: { ...createRoute({ ...edit, id: edit.editId }, version, occasion), conflictOf: current.id } };
  }
  if (name !== current.name) Object.assign(route, { name, conflictOf: null });
  if (edit.content) Object.assign(route, tiedTo(route.id, edit.content), { contentVersion: edit.editId });
  return { route };
}

/** Stages and journeys are made before a draft has an id, and copied along with a route. */
function tiedTo<Content extends RouteContent>(routeId: string, content: Content): Content {
  const journeys = content.journeys?.map((journey) => ({ ...journey, routeId }));
  return { ...content, stages: stagesTiedTo(routeId, content.stages), journeys };
}

function isConflict(current: Route, { base, content }: Edit, name: string): boolean {
  if (!base) return false;
  if (current.name !== base.name && current.name !== name) return true;
  if (!content || current.contentVersion === base.contentVersion) return false;
  return JSON.stringify(contentOf(tiedTo(current.id, content))) !== JSON.stringify(contentOf(current));
}

function createRoute({ id, editId }: Edit, version: RouteContent & RouteLabels, occasion: Occasion): Route {
  return {
    id,
    ownerId: occasion.ownerId,
    shareToken: occasion.newShareToken(),
    revision: 1,
    contentVersion: editId,
    conflictOf: null,
    createdAt: occasion.now,
    updatedAt: occasion.now,
    ...tiedTo(id, version),
  };
}
