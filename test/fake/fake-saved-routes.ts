import { randomUUID } from "node:crypto";
import { readCursor, toPage } from "@gratweg/core/contract/paging";
import { notFound } from "@gratweg/core/contract/refusal";
import {
  changeRoute,
  deleteRoute,
  getRoute,
  getRouteRevisions,
  getSharedRoute,
  listRoutes,
  listRouteSummaries,
  saveRoute,
} from "@gratweg/core/contract/saved-routes";
import { paceOf } from "@gratweg/core/pace/pace";
import { completeContent } from "@gratweg/core/saved-routes/complete-content";
import { editOnce } from "@gratweg/core/saved-routes/edit-once";
import { sharedViewOf, summaryOf } from "@gratweg/core/saved-routes/views";

const positionOf = ({ updatedAt, id }) => `${updatedAt} ${id}`;

function required(route) {
  if (!route) throw notFound("route");
  return route;
}

export function fakeSavedRoutes({ clock }) {
  const routes = new Map();
  const routeIdByEdit = new Map();
  /** Outlives the route. */
  const owners = new Map();

  const findOwn = (user, id) => (user && owners.get(id) === user ? routes.get(id) : undefined);
  const allOf = (user) => [...routes.values()].filter(({ ownerId }) => ownerId === user.id);
  const isPublic = ({ id, visibility }) => visibility === "public" && !owners.get(id).isDeleted;
  const viewPublic = (matches) => sharedViewOf(required([...routes.values()].filter(isPublic).find(matches)));

  function edit(user, input, content) {
    required((owners.get(input.id) ?? user) === user);
    const store = {
      find: async (id) => findOwn(user, id),
      findByEdit: async (editId) => findOwn(user, routeIdByEdit.get(editId)),
      isDeleted: async (id) => owners.has(id) && !routes.has(id),
      count: async () => allOf(user).length,
      put: async (route) => [routes.set(route.id, route), owners.set(route.id, user)],
      noteEdit: async (editId, routeId) => routeIdByEdit.set(editId, routeId),
    };
    const occasion = { ownerId: user.id, now: clock.now().toISOString(), newShareToken: () => randomUUID() };
    return editOnce(store, { editId: randomUUID(), ...input, content }, occasion);
  }

  function list({ input: { cursor, limit }, user }, view) {
    const last = cursor && readCursor(cursor);
    const rest = allOf(user)
      .filter((route) => !last || positionOf(route) < positionOf({ ...last, updatedAt: last.time.toISOString() }))
      .sort((a, b) => (positionOf(a) < positionOf(b) ? 1 : -1));
    return toPage(rest.map(view), limit, ({ updatedAt }) => new Date(updatedAt));
  }

  function remove({ input: { id }, user }) {
    required(owners.get(id) === user);
    routes.delete(id);
  }

  function read({ input: { id }, user }) {
    return findOwn(user, id) ?? { id, visibility: "public", ...viewPublic((route) => route.id === id) };
  }

  return [
    [saveRoute, ({ input, user }) => edit(user, input, completeContent(input, paceOf(user)))],
    [changeRoute, async ({ input, user }) => summaryOf(await edit(user, input))],
    [deleteRoute, remove],
    [listRoutes, (call) => list(call, (route) => route)],
    [listRouteSummaries, (call) => list(call, summaryOf)],
    [getRouteRevisions, ({ user }) => Object.fromEntries(allOf(user).map(({ id, revision }) => [id, revision]))],
    [getRoute, read],
    [getSharedRoute, ({ input }) => viewPublic(({ shareToken }) => shareToken === input.token)],
  ];
}
