import { getMe, requestCode, updateMe, verifyCode } from "@gratweg/core/contract/account";
import { Unreachable } from "@gratweg/core/contract/client";
import { planRoute } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import { DEFAULT_PACE } from "@gratweg/core/pace/pace";
import { completeContent } from "@gratweg/core/saved-routes/complete-content";
import { createFakeApi } from "@gratweg/test/fake/fake-api";
import { madeRoute } from "@gratweg/test/support/made-routes";
import { startTestStore } from "@/test/start-test-store";
import { eraseEverything } from "../account/erase";
import { farewellsAtom } from "../account/farewells";
import { sessionAtom, signInRequestAtom, tokenAtom } from "../account/session-atom";
import { changePreferencesAtom } from "../account/settings-sync";
import { beginSession, endAllSessions, endSession } from "../account/sign-in";
import { isOnlineAtom } from "../offline/connection-atom";
import { keepMapAtom, offlineMapsAtom } from "../offline/offline-maps-atom";
import { markEditAtom, outboxAtom } from "../offline/outbox-atom";
import { preferencesAtom } from "../preferences-atom";
import { queueSave } from "../saved-routes/route-edit";
import { servicesAtom } from "../services-atom";

jest.useFakeTimers();
const settle = () => jest.advanceTimersByTimeAsync(60_000);

let server, received, interfere;
beforeEach(() => {
  server = createFakeApi();
  received = [];
  interfere = { before: () => {}, after: () => {} };
});

/** A client whose changes of settings are recorded, and can be disturbed on the way there or back. */
function connect() {
  const client = server.createClient();
  async function call(endpoint, input, options) {
    if (endpoint !== updateMe) return client.call(endpoint, input, options);
    interfere.before(input);
    const user = await client.call(endpoint, input, options);
    received.push(`${user.email} ${input.flatSpeedKmh}`);
    interfere.after(input);
    return user;
  }
  return { ...client, call };
}

async function enterCode({ store, services: { api } }, email) {
  await api.call(requestCode, { email });
  await beginSession(store, await api.call(verifyCode, { email, code: server.mailedCode(email) }));
}

async function signIn(phone, email) {
  await enterCode(phone, email);
  await settle();
}

async function annasPhone() {
  const phone = await startTestStore({ api: connect() });
  await signIn(phone, "anna@example.org");
  return phone;
}

async function restart(phone) {
  phone.stop();
  const restarted = await startTestStore({ ...phone.services, api: connect() });
  await settle();
  return restarted;
}

async function setSpeeds({ store }, ...speeds) {
  for (const flatSpeedKmh of speeds) store.set(changePreferencesAtom, { flatSpeedKmh });
  await settle();
}

test("a session shows only once a restart would find it", async () => {
  const phone = await startTestStore({ api: connect() });
  const { storage } = phone.services;
  const write = storage.write.bind(storage);
  storage.write = (...args) => new Promise((resolve) => setTimeout(() => resolve(write(...args)), 1000));
  void enterCode(phone, "anna@example.org");
  while (!phone.store.get(tokenAtom)) await jest.advanceTimersByTimeAsync(100);
  phone.stop();
  const { store } = await startTestStore({ ...phone.services, api: connect() });
  expect(store.get(sessionAtom)).toMatchObject({ email: "anna@example.org", isExpired: false });
});

test("offline edits arrive in order across restarts, and only the one whose answer was lost is repeated", async () => {
  let phone = await annasPhone();
  server.isReachable = false;
  await setSpeeds(phone, 3, 4, 5);
  phone = await restart(phone);
  expect(phone.store.get(isOnlineAtom)).toBe(false);
  expect(phone.store.get(outboxAtom)).toHaveLength(3);

  interfere.after = () => {
    if (received.length !== 2) return;
    server.isReachable = false;
    throw new Unreachable();
  };
  server.isReachable = true;
  await settle();
  expect(phone.store.get(preferencesAtom).flatSpeedKmh).toBe(5);

  server.isReachable = true;
  phone = await restart(phone);
  expect(received).toEqual([3, 4, 4, 5].map((speed) => `anna@example.org ${speed}`));
  expect(await phone.services.storage.keys("outbox/")).toEqual([]);
});

test("edits are sent only under the account that made them", async () => {
  const phone = await annasPhone();
  const token = phone.store.get(tokenAtom);
  server.isReachable = false;
  await setSpeeds(phone, 6);
  await endSession(phone.store);

  server.isReachable = true;
  await signIn(phone, "ben@example.org");
  expect(received).toEqual([]);
  expect(phone.store.get(preferencesAtom).flatSpeedKmh).toBe(4.5);
  await expect(connect().call(getMe, {}, { token })).rejects.toMatchObject({ status: 401 });

  await signIn(phone, "anna@example.org");
  expect(received).toEqual(["anna@example.org 6"]);
  expect(phone.store.get(preferencesAtom).flatSpeedKmh).toBe(6);
});

test.each([422, 500])("an edit that meets %d is kept for its user and holds up no other", async (status) => {
  let phone = await annasPhone();
  interfere.before = ({ flatSpeedKmh }) => {
    if (flatSpeedKmh === 3) throw new Refusal(status, "some_code", "No.");
  };
  await setSpeeds(phone, 3, 4);
  phone = await restart(phone);
  expect(received).toEqual(["anna@example.org 4"]);
  const [refused] = phone.store.get(outboxAtom);
  expect(refused).toMatchObject({ input: { flatSpeedKmh: 3 }, refusal: expect.any(String) });

  interfere.before = () => {};
  await phone.store.set(markEditAtom, refused, undefined);
  await settle();
  expect(received.at(-1)).toBe("anna@example.org 3");
});

test("a 401 asks for sign-in, and a call that visitors may make goes on as a visitor's", async () => {
  const { store } = await annasPhone();
  await endAllSessions((await annasPhone()).store);

  await expect(store.get(servicesAtom).api.call(planRoute, {})).rejects.toMatchObject({ code: "invalid_input" });
  expect(store.get(signInRequestAtom)).not.toBeNull();
  expect(store.get(sessionAtom)).toMatchObject({ email: "anna@example.org", isExpired: true });
});

test("delete all without a connection wipes the device at once, and keeps only the request", async () => {
  const old = await annasPhone();
  const { userId } = old.store.get(sessionAtom);
  server.isReachable = false;
  await setSpeeds(old, 6);
  await eraseEverything(old.store);
  const phone = await restart(old);
  await setSpeeds(old, 7);

  const { storage, secrets, offlineMap } = phone.services;
  expect(await storage.keys("")).toEqual(["answers/salt"]);
  expect(await secrets.keys("")).toEqual(["farewells"]);
  expect(offlineMap.clear).toHaveBeenCalled();

  server.isReachable = true;
  await settle();
  expect(phone.store.get(farewellsAtom)).toEqual([]);
  await signIn(phone, "anna@example.org");
  expect(phone.store.get(sessionAtom).userId).not.toBe(userId);
  expect(received).toEqual([]);
});

test("a deletion that the server turns away is not taken for done", async () => {
  const old = await annasPhone();
  await endAllSessions((await annasPhone()).store);
  await eraseEverything(old.store);
  expect((await restart(old)).store.get(farewellsAtom)).toEqual([{ call: "deleteMe", token: null }]);
});

test("a route's map is fetched once there is a connection, and leaves with the account", async () => {
  let phone = await annasPhone();
  const { offlineMap } = phone.services;
  offlineMap.download.mockRejectedValue(new Error("No signal"));
  const { id, geometry } = await queueSave(phone.store, completeContent(madeRoute(), DEFAULT_PACE), "Tour");
  phone = await restart(phone);
  expect(phone.store.get(offlineMapsAtom)).toMatchObject([{ isStored: false }]);

  offlineMap.download.mockResolvedValue(undefined);
  await settle();
  phone.store.set(keepMapAtom, id, geometry);
  expect(phone.store.get(offlineMapsAtom)).toMatchObject([{ isStored: true }]);

  await endSession(phone.store);
  await settle();
  expect(offlineMap.removeAllBut).toHaveBeenLastCalledWith([]);
});
