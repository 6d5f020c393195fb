import { runOnServer } from "@gratweg/dev/server/database";
import { startInbox } from "@gratweg/dev/server/inbox/inbox";
import { mailedCode, newEmail, signIn } from "@gratweg/test/support/sign-in";
import { startTestServer } from "@gratweg/test/support/test-server";
import { afterAll, afterEach, describe, expect, test } from "vitest";
import { SESSION_IDLE_DAYS } from "../sessions";

const server = await startTestServer({
  settings: { RATE_LIMIT_PER_MINUTE: "300", TRUST_PROXY: "1", LOG_LEVEL: "silent" },
});
afterAll(() => server.close());

const DAY_MIN = 24 * 60;
const wait = (minutes) => server.clock.set(new Date(server.clock.now().getTime() + minutes * 60_000));
const request = (email) => server.http.post("/auth/request").send({ email });
const verify = (email, code) => server.http.post("/auth/verify").send({ email, code });
const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, "0");
afterEach(() => wait(DAY_MIN));

async function askForCode(email = newEmail()) {
  await request(email).expect(204);
  return { email, code: await mailedCode(server, email) };
}

describe("a code", () => {
  test("opens an account with the default pace, and works once", async () => {
    const { email, code } = await askForCode();
    const answers = await Promise.all([1, 2, 3].map(() => verify(email, code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    const { token, user } = answers.find(({ ok }) => ok).body;
    expect(user).toMatchObject({ email, flatSpeedKmh: 4.5, climbRateMh: 350, climbSource: "auto", bikeLevel: "hobby" });
    await server.http.get("/me").set("Authorization", `bearer ${token}`).expect(200, user);
  });

  test("ignores letter case and stray spaces", async () => {
    const { user } = await signIn(server, "vreni.o'brien+alps@example.org");
    await request(" Vreni.O'Brien+alps@Example.ORG\n").expect(204);
    const code = await mailedCode(server, user.email);
    const { body } = await verify(user.email.toUpperCase(), ` ${code.slice(0, 3)}\u00a0${code.slice(3)} `).expect(200);
    expect(body.user.id).toBe(user.id);
  });

  test("is valid for ten minutes, for its own address, until a newer one is sent", async () => {
    const [early, late, replaced] = [await askForCode(), await askForCode(), await askForCode()];
    const newer = await askForCode(replaced.email);
    await verify(replaced.email, replaced.code).expect(400);
    await verify(early.email, newer.code).expect(400);
    wait(9.99);
    await verify(early.email, early.code).expect(200);
    wait(0.01);
    expect((await verify(late.email, late.code).expect(400)).body.code).toBe("wrong_code");
  });

  test.each([
    [4, 200],
    [5, 400],
    [20, 400],
  ])("after %i wrong tries at once is answered with %i", async (tries, status) => {
    const { email, code } = await askForCode();
    await Promise.all(Array.from({ length: tries }, (_, i) => verify(email, otherThan(code, i + 1)).expect(400)));
    const stored = await server.db.selectFrom("signInCodes").select("tries").execute();
    expect(stored).toEqual([{ tries: Math.min(tries, 5) }]);
    await verify(email, code).expect(status);
  });

  test("comes in the language that was asked for", async () => {
    await request(newEmail()).send({ language: "de" });
    await request(newEmail()).set("Accept-Language", "de-CH, en;q=0.5");
    await request(newEmail()).set("Accept-Language", "sl");
    expect(server.inbox.mails.slice(0, 3).map(({ subject }) => subject.slice(7))).toEqual([
      "is your Gratweg code",
      "ist dein Gratweg-Code",
      "ist dein Gratweg-Code",
    ]);
  });

  test.each(["", "vreni", "a@example.org, b@example.org", "a@example.org\r\nBcc: b@example.org", "<b>@example.org", 7])(
    "is not sent to %j",
    async (email) => {
      const before = server.inbox.mails.length;
      expect((await request(email).expect(400)).body.message).toMatch(/^email: /);
      expect(server.inbox.mails).toHaveLength(before);
    },
  );
});

describe("limits", () => {
  test("a known and an unknown address get the same answers, up to five codes in 15 minutes", async () => {
    const { user } = await signIn(server);
    const answers = [];
    for (const email of [user.email, newEmail()]) {
      wait(15);
      const asked = await Promise.all(Array.from({ length: 6 }, () => request(email)));
      const tried = await verify(email, otherThan(await mailedCode(server, email)));
      answers.push([...asked, tried].map(({ status, text }) => `${status} ${text}`).sort());
    }
    expect(answers[0]).toEqual(answers[1]);
    expect(answers[0].filter((answer) => answer === "204 ")).toHaveLength(5);
    expect(answers[0].at(-1)).toMatch(/^429 .*again in 15 min/);
  });

  test("one caller cannot mail the world, and does not lock others out", async () => {
    const from = (ip) => request(newEmail()).set("X-Forwarded-For", ip);
    const answers = await Promise.all(Array.from({ length: 17 }, (_, i) => from(`2001:db8::${i + 1}`)));
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
    await from("192.0.2.1").expect(204);
  });
});

describe("a session", () => {
  test("ends alone, or together with all others of the account", async () => {
    const email = newEmail();
    const [phone, tablet, laptop] = [
      await signIn(server, email),
      await signIn(server, email),
      await signIn(server, email),
    ];
    const stranger = await signIn(server);
    await phone.http.post("/auth/sign-out").expect(204);
    await phone.http.get("/me").expect(401);
    await tablet.http.post("/auth/sign-out").send({ everywhere: true }).expect(204);
    await laptop.http.get("/me").expect(401);
    await stranger.http.get("/me").expect(200);
  });

  test("expires unless it is used", async () => {
    const [used, forgotten] = [await signIn(server), await signIn(server)];
    wait((SESSION_IDLE_DAYS - 1) * DAY_MIN);
    await used.http.get("/me").expect(200);
    wait(2 * DAY_MIN);
    await used.http.get("/me").expect(200);
    await forgotten.http.get("/me").expect(401);
  });

  test("is asked for before the body is read", async () => {
    await server.http.patch("/me").type("json").send("{broken").expect(401);
  });
});

test("settings that two devices change at once all stay, and bad ones are named", async () => {
  const { http, user } = await signIn(server);
  const changes = [{ flatSpeedKmh: 4 }, { climbRateMh: 400 }, { gradeLimit: "T5" }, { email: "other@example.org" }];
  await Promise.all(changes.map((change) => http.patch("/me").send(change).expect(200)));
  expect((await http.patch("/me").send({ flatSpeedKmh: 0 }).expect(400)).body.message).toMatch(/^flatSpeedKmh: /);
  await http.get("/me").expect({ ...user, flatSpeedKmh: 4, climbRateMh: 400, climbSource: "manual", gradeLimit: "T5" });
});

describe("outages are named, and end by themselves", () => {
  test("the database", async () => {
    const { http } = await signIn(server);
    const name = new URL(server.config.DATABASE_URL).pathname.slice(1);
    await runOnServer(`alter database ${name} allow_connections false`);
    await runOnServer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
    const answers = [await http.get("/me"), await request(newEmail())];
    await runOnServer(`alter database ${name} allow_connections true`);
    for (const answer of answers) expect(answer).toMatchObject({ status: 503, body: { code: "database_unavailable" } });
    await http.get("/me").expect(200);
  });

  test("the mail server, at no cost in codes", async () => {
    const { email, code } = await askForCode();
    await server.inbox.close();
    for (let i = 0; i < 6; i++) expect((await request(email).expect(503)).body.code).toBe("mail_unavailable");
    await verify(email, code).expect(200);
    Object.assign(server.inbox, await startInbox({ smtpPort: Number(new URL(server.inbox.smtpUrl).port) }));
    expect((await signIn(server, email)).user.email).toBe(email);
  });
});
