import { expect, test } from "vitest";
import { mailedCode, newEmail } from "../support/sign-in";
import { CALLS_PER_MINUTE } from "./site";

export function twoServerCases(site) {
  test("a code from one server signs in at the other, and a sign-out holds for both", async () => {
    const [one, other] = await site.servers(2);
    const email = newEmail();
    await one.as().http.post("/auth/request").send({ email }).expect(204);
    const proof = { email, code: await mailedCode(one, email) };
    const { body: account } = await other.as().http.post("/auth/verify").send(proof).expect(200);
    await one.as().http.post("/auth/verify").send(proof).expect(400);
    await one.as(account).http.post("/auth/sign-out").send({}).expect(204);
    await other.as(account).http.get("/me").expect(401);
  });

  test("two servers share the limit on codes", async () => {
    const [servers, email, answers] = [await site.servers(2), newEmail(), []];
    while (answers.length < 6)
      answers.push(await servers[answers.length % 2].as().http.post("/auth/request").send({ email }));
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204, 429]);
    expect(answers[5].headers["retry-after"]).toBe("900");
  });

  test("two servers share the limit on calls", async () => {
    const [one, other] = await site.servers(2);
    const call = (server) => server.as().http.get("/healthz").set("X-Forwarded-For", "203.0.113.7");
    for (let calls = 1; calls < CALLS_PER_MINUTE; calls++) await call(one).expect(200);
    // By its own count, the other would take three times as many calls as this makes.
    await expect.poll(async () => (await call(other)).status, { interval: 1000, timeout: 20_000 }).toBe(429);
    await other.as().http.get("/healthz").expect(200);
  });
}
