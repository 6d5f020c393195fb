import { randomUUID } from "node:crypto";
import supertest from "supertest";

/** A test server, or the addresses of one that runs in another process. */
interface ServerWithInbox {
  url: string;
  inbox: { pageUrl: string };
}

export function newEmail() {
  return `hiker-${randomUUID()}@example.org`;
}

/** The code in the newest mail to an address. The mail is there once its request has been answered. */
export async function mailedCode({ inbox }: ServerWithInbox, email: string) {
  const { body: mails } = await supertest(inbox.pageUrl).get("/mails.json");
  return mails.find(({ to }) => to === email)?.text.match(/\d{6}/)[0];
}

/** Signs in through the inbox. Its `http` sends the token with every call. */
export async function signIn(server: ServerWithInbox, email = newEmail()) {
  const visitor = supertest(server.url);
  await visitor.post("/auth/request").send({ email }).expect(204);
  const code = await mailedCode(server, email);
  const { token, user } = (await visitor.post("/auth/verify").send({ email, code }).expect(200)).body;
  return { token, user, http: supertest.agent(server.url).auth(token, { type: "bearer" }) };
}
