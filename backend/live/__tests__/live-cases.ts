import { MADE_LINE, MADE_STATUS, shareByApi } from "@gratweg/test/support/live-shares";
import { signIn } from "@gratweg/test/support/sign-in";
import { afterEach, expect, test } from "vitest";
import { forgetLiveSharesJob, MAX_LIVE_SHARES } from "../live-repository";

export function liveCases(server) {
  const { http } = server;
  const rowsOf = ({ user }) => server.db.selectFrom("liveShares").select("id").where("ownerId", "=", user.id).execute();
  afterEach(() => server.clock.set(null));

  test("a visitor follows a link, but can neither write to it nor stop it", async () => {
    const { token, key } = await shareByApi(await signIn(server));
    expect(Buffer.from(token, "base64url")).toHaveLength(24);
    await http
      .put("/live")
      .send({ key, status: { ...MADE_STATUS, state: "paused", hr: 150 } })
      .expect(204);
    await http.put("/live").send({ key: token, status: MADE_STATUS }).expect(404);
    await http
      .put("/live")
      .send({ key, status: { ...MADE_STATUS, fixAt: "soon" } })
      .expect(400);
    await http.post("/live/stop").send({ key: token }).expect(204);

    const { body } = await http.get(`/live/${token}`).expect("Cache-Control", "no-store");
    expect(body).toEqual({ ...MADE_STATUS, state: "paused", routeRevision: 1, at: expect.any(String) });
    await http.get(`/live/${token}/route`).expect(200, { route: MADE_LINE });
  });

  test.each([
    ["a stop", (_, { key }) => http.post("/live/stop").send({ key }).expect(204)],
    ["signing out", (hiker) => hiker.http.post("/auth/sign-out").send({}).expect(204)],
    ["deleting the account", (hiker) => hiker.http.delete("/me").expect(204)],
    [
      "the 24th hour",
      async (_, { token }) => {
        server.clock.set("2027-07-15T07:59:59+02:00");
        await http.get(`/live/${token}`).expect(200);
        server.clock.set("2027-07-15T08:00:00+02:00");
        await http.get(`/live/${token}`).expect(404);
        await forgetLiveSharesJob.run(server);
      },
    ],
  ])("%s ends the link and deletes it, and a late report does not bring it back", async (_, end) => {
    server.clock.set("2027-07-14T08:00:00+02:00");
    const hiker = await signIn(server);
    const link = await shareByApi(hiker);
    await end(hiker, link);
    await http.put("/live").send({ key: link.key, status: MADE_STATUS }).expect(404);
    await http.get(`/live/${link.token}`).expect(404);
    await http.get(`/live/${link.token}/route`).expect(404);
    expect(await rowsOf(hiker)).toEqual([]);
  });

  test("a user's links do not pile up", async () => {
    const hiker = await signIn(server);
    await Promise.all(Array.from({ length: MAX_LIVE_SHARES + 3 }, () => hiker.http.post("/live").send({}).expect(200)));
    expect(await rowsOf(hiker)).toHaveLength(MAX_LIVE_SHARES);
  });
}
