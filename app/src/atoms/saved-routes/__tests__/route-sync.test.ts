import { requestCode, verifyCode } from "@gratweg/core/contract/account";
import { Unreachable } from "@gratweg/core/contract/client";
import { deleteRoute, getRoute, getRouteRevisions, listRoutes, saveRoute } from "@gratweg/core/contract/saved-routes";
import { DEFAULT_PACE } from "@gratweg/core/pace/pace";
import { completeContent } from "@gratweg/core/saved-routes/complete-content";
import { createFakeApi } from "@gratweg/test/fake/fake-api";
import { madeRoute } from "@gratweg/test/support/made-routes";
import { startTestStore } from "@/test/start-test-store";
import { beginSession, endSession } from "../../account/sign-in";
import { offlineMapsAtom } from "../../offline/offline-maps-atom";
import { outboxAtom } from "../../offline/outbox-atom";
import { shownSnackbarAtom } from "../../snackbar-atom";
import { loadContent } from "../load-content";
import { refreshRoutesQuery } from "../refresh-routes";
import { queueSave, routeEdit } from "../route-edit";
import { ROUTES_KEPT_READY, savedRoutesAtom } from "../saved-routes-atom";
import { CONTENT_PREFIX } from "../synced-routes";

const email = "vreni@example.org";
const line = (points) => completeContent(madeRoute({ points }), DEFAULT_PACE);
const settle = () => jest.advanceTimersByTimeAsync(60_000);

let server;
/** Calls as the same user from elsewhere. */
let elsewhere;

async function newSession() {
  await elsewhere.call(requestCode, { email });
  return elsewhere.call(verifyCode, { email, code: server.mailedCode(email) });
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeApi();
  elsewhere = server.createClient();
  elsewhere.setToken((await newSession()).token);
});

/** Every call goes through `phone.link`, which a test replaces to cut or delay it. */
async function startPhone() {
  const client = server.createClient();
  const phone = {
    link: (_endpoint, send) => send(),
    routes: () => phone.store.get(savedRoutesAtom),
    open: async ([summary] = phone.routes()) => ({ ...summary, ...(await loadContent(phone.store, summary)) }),
    refresh: () => phone.queryClient.fetchQuery(refreshRoutesQuery(phone.store)).then(settle),
    async restart() {
      phone.stop();
      Object.assign(phone, await startTestStore(phone.services));
    },
  };
  const api = { ...client, call: (...call) => phone.link(call[0], () => client.call(...call)) };
  Object.assign(phone, await startTestStore({ api }));
  await beginSession(phone.store, await newSession());
  await settle();
  return phone;
}

const noSignal = () => Promise.reject(new Unreachable());
const describeAll = (routes) =>
  routes.map(({ name, geometry, revision }) => `${name} ${geometry.length} r${revision}`).sort();
const onServer = async () => describeAll((await elsewhere.call(listRoutes, {})).items);

test("a new phone gets every route for offline use, maps for the newest, and gives all up at sign-out", async () => {
  for (let count = 0; count < 205; count++) await elsewhere.call(saveRoute, madeRoute({ points: 2 }));
  const phone = await startPhone();
  phone.link = noSignal;
  await phone.restart();

  expect(phone.routes()).toHaveLength(205);
  expect((await phone.open(phone.routes().slice(-1))).stretches).toHaveLength(1);
  expect(phone.store.get(offlineMapsAtom)).toHaveLength(ROUTES_KEPT_READY);

  await endSession(phone.store);
  expect([phone.routes(), await phone.services.storage.keys(CONTENT_PREFIX)]).toEqual([[], []]);
});

test("edits arrive once each, though the app restarts and every first answer is lost", async () => {
  const phone = await startPhone();
  phone.link = noSignal;
  await queueSave(phone.store, line(3), "Tour");
  await queueSave(phone.store, line(4), "Horn", await phone.open());
  await phone.restart();
  expect(await phone.open()).toMatchObject({ name: "Horn", geometry: line(4).geometry });

  let sent = 0;
  phone.link = (endpoint, send) => (endpoint === saveRoute && sent++ % 2 === 0 ? send().then(noSignal) : send());
  await settle();
  expect([sent, await onServer(), describeAll(phone.routes())]).toEqual([4, ["Horn 4 r2"], ["Horn 4 r2"]]);
});

test("after a conflict the phone holds both lines, each under its own route", async () => {
  const { id } = await elsewhere.call(saveRoute, madeRoute({ name: "Tour", points: 3 }));
  const phone = await startPhone();
  await elsewhere.call(saveRoute, madeRoute({ id, name: "Tour", points: 4 }));
  await queueSave(phone.store, line(5), "Tour", await phone.open());
  await settle();

  phone.link = noSignal;
  const opened = await Promise.all(phone.routes().map((summary) => phone.open([summary])));
  expect(opened.map(({ conflictOf, geometry }) => [geometry.length, conflictOf]).sort()).toEqual([
    [4, null],
    [5, id],
  ]);
  expect(phone.store.get(shownSnackbarAtom).text).toMatch(/Both versions are kept/);
});

test("a route deleted elsewhere stays deleted, and the edit to it can be kept as a new one after a restart", async () => {
  const { id } = await elsewhere.call(saveRoute, madeRoute({ name: "Tour" }));
  const phone = await startPhone();
  await elsewhere.call(deleteRoute, { id });
  await queueSave(phone.store, line(5), "Tour", await phone.open());
  await settle();
  const left = [phone.routes(), phone.store.get(offlineMapsAtom)];
  expect([...left, await phone.services.storage.keys(CONTENT_PREFIX), await onServer()].flat()).toEqual([]);

  await phone.restart();
  const [{ input, refusal }] = phone.store.get(outboxAtom);
  expect(refusal).toMatch(/deleted on another device/);
  await routeEdit.rescue(input, phone.store).run();
  await settle();
  expect(await onServer()).toEqual(["Tour 5 r1"]);
});

test("when the signal goes before a new version has arrived, the old one still opens", async () => {
  const { id } = await elsewhere.call(saveRoute, madeRoute({ points: 3 }));
  const phone = await startPhone();
  await elsewhere.call(saveRoute, madeRoute({ id, points: 4 }));
  phone.link = (endpoint, send) => (endpoint === getRoute ? noSignal() : send());
  await phone.refresh();
  expect((await phone.open()).geometry).toHaveLength(3);

  phone.link = (_endpoint, send) => send();
  expect((await phone.open()).geometry).toHaveLength(4);
});

test("a slow refresh does not take away a route that was saved meanwhile", async () => {
  const phone = await startPhone();
  const late = (answer) => new Promise((resolve) => setTimeout(resolve, 2000, answer));
  phone.link = (endpoint, send) => (endpoint === getRouteRevisions ? send().then(late) : send());
  const refreshing = refreshRoutesQuery(phone.store).queryFn({});
  await queueSave(phone.store, line(3), "Tour");
  const counts = new Set();
  phone.store.sub(savedRoutesAtom, () => counts.add(phone.routes().length));
  await Promise.all([settle(), refreshing]);
  expect([...counts]).toEqual([1]);
});
