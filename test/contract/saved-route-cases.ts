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
import { expect, onTestFinished, test } from "vitest";
import { madeRoute } from "../support/made-routes";

export function savedRouteCases({ visitor, signIn, refusalOf, clock }) {
  test("a route with only the required fields is kept as it was given, and claims nothing about its ways", async () => {
    const hiker = await signIn();
    const given = madeRoute({ name: '<b>Tom & "Jo"</b>' });
    await hiker(saveRoute, { ...given, id: given.id.toUpperCase() });
    const saved = await hiker(getRoute, { id: given.id });
    expect(saved).toMatchObject({ ...given, waypointIdx: [0, 59], stretches: [{ grade: null, wayType: "unknown" }] });
    expect(await hiker(saveRoute, { ...saved, name: " =1+1\n" })).toMatchObject({ name: "=1+1", revision: 2 });
    expect(await hiker(getRouteRevisions)).toEqual({ [given.id]: 2 });
  });

  test("bad routes are refused", async () => {
    const hiker = await signIn();
    const beyond = { kind: "glacier", fromIdx: 0, toIdx: 60, lengthM: 1 };
    const faults = [{ id: "7" }, { name: " " }, { name: "x".repeat(121) }, { geometry: [] }, { distanceM: -1 }];
    for (const fault of [...faults, { waypointIdx: [0, 60] }, { waypointIdx: [0] }, { warnings: [beyond] }]) {
      expect(await refusalOf(hiker(saveRoute, madeRoute(fault)))).toBe("400 invalid_input");
    }
    expect(await refusalOf(hiker(listRoutes, { cursor: "yesterday" }))).toBe("400 invalid_input");
    expect(await hiker(listRoutes)).toEqual({ items: [] });
  });

  test("the list gives each route once, last changed first, also where times are equal", async () => {
    const hiker = await signIn();
    const routes = Array.from({ length: 5 }, () => madeRoute());
    onTestFinished(() => clock.set(null));
    clock.set(new Date());
    for (const route of routes) await hiker(saveRoute, route);
    clock.set(new Date(Date.now() + 1000));
    await hiker(changeRoute, { id: routes[1].id, state: "completed" });

    const pages = [await hiker(listRoutes, { limit: 2 })];
    while (pages.at(-1).nextCursor) pages.push(await hiker(listRoutes, { limit: 2, cursor: pages.at(-1).nextCursor }));
    const listed = pages.flatMap(({ items }) => items);
    expect(pages.map(({ items }) => items.length)).toEqual([2, 2, 1]);
    expect(listed.map(({ id }) => id).sort()).toEqual(routes.map(({ id }) => id).sort());
    expect(listed[0]).toMatchObject({ id: routes[1].id, state: "completed", distanceM: routes[1].distanceM });
  });

  test("a listed route is whole, so that saving it again loses nothing", async () => {
    const hiker = await signIn();
    const route = await hiker(saveRoute, madeRoute({ points: 200 }));
    expect((await hiker(listRoutes)).items).toEqual([route]);
    expect((await hiker(listRouteSummaries)).items[0].geometry.length).toBeLessThanOrEqual(48);
  });

  test("a link opens a public route without its owner or start time, and stays dead once revoked", async () => {
    const hiker = await signIn();
    const route = await hiker(saveRoute, madeRoute({ options: { startAt: "2027-07-31T08:00:00+02:00" } }));
    const { id, ownerId, shareToken: token } = route;
    expect(await refusalOf(visitor(getSharedRoute, { token }))).toBe("404 not_found");

    await hiker(changeRoute, { id, visibility: "public" });
    const [byLink, byId] = [await visitor(getSharedRoute, { token }), await visitor(getRoute, { id })];
    expect(byLink).toMatchObject({ name: route.name, geometry: route.geometry });
    expect(byId).toEqual({ ...byLink, id, visibility: "public" });
    for (const secret of [id, ownerId, token, route.options.startAt])
      expect(JSON.stringify(byLink)).not.toContain(secret);

    await hiker(changeRoute, { id, visibility: "private" });
    expect(await refusalOf(visitor(getRoute, { id }))).toBe("404 not_found");
    const { shareToken } = await hiker(changeRoute, { id, visibility: "public" });
    expect(await refusalOf(visitor(getSharedRoute, { token }))).toBe("404 not_found");
    expect((await visitor(getSharedRoute, { token: shareToken })).name).toBe(route.name);
  });

  test("nobody else can change a public route, or take its id after it is deleted", async () => {
    const [hiker, stranger] = [await signIn(), await signIn()];
    const { id } = await hiker(saveRoute, madeRoute({ visibility: "public" }));
    expect(await refusalOf(stranger(saveRoute, madeRoute({ id })))).toBe("404 not_found");
    expect(await refusalOf(stranger(changeRoute, { id, name: "Mine" }))).toBe("404 not_found");
    expect(await refusalOf(stranger(deleteRoute, { id }))).toBe("404 not_found");
    await hiker(deleteRoute, { id });
    expect(await refusalOf(stranger(saveRoute, madeRoute({ id })))).toBe("404 not_found");
  });
}
