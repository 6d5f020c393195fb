import { randomUUID } from "node:crypto";
import { madeRecording } from "@gratweg/test/support/made-activities";
import { madeRoute } from "@gratweg/test/support/made-routes";
import { signIn } from "@gratweg/test/support/sign-in";
import { startTestServer } from "@gratweg/test/support/test-server";
import { askForLinkCode, linkedWatch } from "@gratweg/test/support/watches";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { routers } from "../../http/routers";

const server = await startTestServer({ settings: { RATE_LIMIT_PER_MINUTE: "600" } });
afterAll(() => server.close());

let [day, user] = [10];
const setClock = (time) => server.clock.set(`2027-07-${day}T${time}Z`);
beforeEach(async () => {
  day++;
  setClock("08:00:00");
  user = await signIn(server);
});

const confirm = (code, { http } = user) => http.post("/watches").send({ code });
const save = async () => (await user.http.put("/routes").send(madeRoute()).expect(200)).body;
const sentIds = async ({ http }) => (await http.get("/watch-routes").expect(200)).body.items.map(({ id }) => id);

describe("a link code", () => {
  test("wakes the watch's token, however it is typed", async () => {
    const { code, http } = await askForLinkCode(server);
    await http.get("/me").expect(401);
    await confirm(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase()).expect(200);
    expect((await http.get("/me").expect(200)).body.id).toBe(user.user.id);
    expect((await user.http.get("/watches")).body.items).toMatchObject([{ name: "Pixel Watch" }]);
  });

  test("works once, also for two users at the same moment", async () => {
    const [{ code }, other] = [await askForLinkCode(server), await signIn(server)];
    const answers = await Promise.all([confirm(code), confirm(code, other)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect((await confirm(code).expect(400)).body.code).toBe("wrong_link_code");
  });

  test("expires after ten minutes", async () => {
    const [early, late] = [await askForLinkCode(server), await askForLinkCode(server)];
    setClock("08:09:59");
    await confirm(early.code).expect(200);
    setClock("08:10:00");
    await confirm(late.code).expect(400);
    await late.http.get("/me").expect(401);
  });

  test("can be tried ten times in a quarter of an hour", async () => {
    for (let tries = 0; tries < 10; tries++) await confirm("BBBBBB").expect(400);
    setClock("08:14:00");
    const { code } = await askForLinkCode(server);
    await confirm(code).expect(429);
    setClock("08:15:00");
    await confirm(code).expect(200);
  });

  test("is not handed out without end", async () => {
    await Promise.all(Array.from({ length: 30 }, () => askForLinkCode(server)));
    await server.http.post("/watches/codes").send({ name: "One more" }).expect(429);
  });
});

describe("a watch's token", () => {
  test("opens only the calls that a tour needs, and neither export nor deletion", async () => {
    const { http } = await linkedWatch(user, server);
    const open = [];
    for (const { endpoint } of routers.flatMap((router) => router(server))) {
      if (endpoint.access === "public") continue;
      const { body } = await http[endpoint.method.toLowerCase()](endpoint.path.replace(/:\w+/g, randomUUID())).send({
        everywhere: true,
      });
      if (body.code !== "not_for_watch") open.push(`${endpoint.method} ${endpoint.path}`);
    }
    expect(open.sort()).toEqual([
      "GET /me",
      "GET /routes/:id",
      "GET /watch-routes",
      "PATCH /routes/:id",
      "POST /journeys/search",
      "POST /live",
      "POST /places/along",
      "POST /segments/along",
      "PUT /activities",
    ]);
    await http.put("/activities").send(madeRecording()).expect(204);
    await http.get("/me/export").expect(403);
    await http.delete("/me").expect(403);
    await user.http.get("/me").expect(200);
  });

  test("reads only the routes that were sent, and changes only their state", async () => {
    const [watch, sent, unsent] = [await linkedWatch(user, server), await save(), await save()];
    await user.http.put(`/watch-routes/${sent.id}`).expect(204);
    await watch.http.get(`/routes/${sent.id}`).expect(200, sent);
    await watch.http.get(`/routes/${unsent.id}`).expect(404);
    await watch.http.patch(`/routes/${unsent.id}`).send({ state: "completed" }).expect(404);
    await watch.http.patch(`/routes/${sent.id}`).send({ visibility: "public" }).expect(403);
    await watch.http.patch(`/routes/${sent.id}`).send({ name: "Renamed" }).expect(403);
    const base = { ...sent, name: "Renamed", visibility: "public", contentVersion: randomUUID() };
    const { body } = await watch.http.patch(`/routes/${sent.id}`).send({ state: "completed", base }).expect(200);
    expect(body).toMatchObject({ id: sent.id, name: sent.name, visibility: "private", state: "completed" });

    await user.http.delete(`/watch-routes/${sent.id}`).expect(204);
    await watch.http.get(`/routes/${sent.id}`).expect(404);
  });

  test.each([
    ["the phone unlinks it", (watch) => user.http.delete(`/watches/${watch.id}`), 200],
    ["the watch unlinks itself", (watch) => watch.http.post("/auth/sign-out").send({}), 200],
    ["its user signs out everywhere", () => user.http.post("/auth/sign-out").send({ everywhere: true }), 401],
  ])("ends when %s", async (_, revoke, statusOfOther) => {
    const [watch, other] = [await linkedWatch(user, server), await linkedWatch(user, server)];
    await revoke(watch).expect(204);
    await watch.http.get("/me").expect(401);
    await other.http.get("/me").expect(statusOfOther);
  });
});

test("watches hold the twenty routes sent last, and none that is deleted", async () => {
  const ids = [];
  for (let minute = 10; minute <= 30; minute++) {
    setClock(`08:${minute}:00`);
    ids.unshift((await save()).id);
    await user.http.put(`/watch-routes/${ids[0]}`).expect(204);
  }
  await user.http.put(`/watch-routes/${ids[0]}`).expect(204);
  expect(await sentIds(user)).toEqual(ids.slice(0, 20));
  await user.http.delete(`/routes/${ids[0]}`).expect(204);
  expect(await sentIds(user)).toEqual(ids.slice(1, 20));
});
