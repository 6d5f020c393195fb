import { createHash, randomBytes } from "node:crypto";
import { fillPath, hasBody } from "@gratweg/core/contract/endpoint";
import { madeRoute } from "@gratweg/test/support/made-routes";
import { newEmail, signIn } from "@gratweg/test/support/sign-in";
import { startTestServer } from "@gratweg/test/support/test-server";
import { callsOnPublicData, userRecords } from "@gratweg/test/support/user-records";
import { sql } from "kysely";
import { afterAll, describe, expect, test } from "vitest";
import { Keyring } from "../../encryption/keyring";
import { rewrapKeys } from "../../encryption/rewrap-keys";
import { withZip } from "../../files/zip";
import { routers } from "../../http/routers";
import { findOwnRoute } from "../../saved-routes/route-repository";
import { resumeSession, startSession } from "../sessions";
import { findOrCreateAccount } from "../user-repository";
import { dump, listTables } from "./database-contents";

const server = await startTestServer();
afterAll(() => server.close());

const owner = await signIn(server);
const secrets = [];
const calls = {};
for (const create of Object.values(userRecords)) {
  const made = await create(owner, server);
  secrets.push(...made.secrets);
  Object.assign(calls, made.calls);
}

const tables = await listTables(server.db);
const userTables = tables.filter(({ isUserTable }) => isUserTable);
const secretsIn = (text) => secrets.filter((secret) => text.includes(secret));

function call(endpoint, input, token) {
  const { path, fields } = fillPath(endpoint, input);
  const request = server.http[endpoint.method.toLowerCase()](path).responseType("blob");
  if (token) request.auth(token, { type: "bearer" });
  if (fields.file) return request.attach("file", fields.file, "upload");
  return hasBody(endpoint) ? request.send(fields) : request.query(fields);
}

async function exportOf({ http }) {
  const { body } = await http.get("/me/export").responseType("blob").expect(200);
  const read = (member) => member.read().then((bytes) => [member.path, bytes.toString()]);
  return Object.fromEntries(await withZip(body, (members) => Promise.all(members.map(read))));
}

describe.each(userTables)("the table $name", (table) => {
  test("has only ids, visibility, state, revision and row timestamps in the clear", () => {
    const permitted = [
      /^(\w+_)?id uuid$/,
      /^(visibility|state) text$/,
      /^revision int4$/,
      /^(created|updated|expires)_at timestamptz$/,
      /^(sealed_\w+|\w+_hash|wrapped_key) bytea$/,
    ];
    expect(table.columns.filter((column) => !permitted.some((form) => form.test(column)))).toEqual([]);
  });

  test("gets a row from user-records.ts", async () => {
    expect(await dump(server.db, [table])).not.toEqual([]);
  });
});

test("a dump shows no email, name, position or token, nor a plain hash of the email", async () => {
  const text = (await dump(server.db, tables)).join("\n");
  expect(text).toContain(owner.user.id);
  const forms = [...secrets, owner.token].flatMap((secret) => [secret, Buffer.from(secret).toString("hex")]);
  forms.push(createHash("sha256").update(owner.user.email).digest("hex"));
  expect(forms.filter((form) => text.includes(form))).toEqual([]);
});

const privateEndpoints = routers
  .flatMap((router) => router(server))
  .map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint])
  .filter(([, { access }]) => access !== "public");

test.each(privateEndpoints)("%s gives a visitor and another user nothing of the owner's", async (name, endpoint) => {
  const namesRecord = Object.keys(endpoint.input.shape).some((field) => /^id$|Id$/.test(field));
  if (namesRecord && !callsOnPublicData.includes(name)) expect(Object.keys(calls), "user-records.ts").toContain(name);
  const before = await dump(server.db, userTables);
  const stranger = await findOrCreateAccount(server, newEmail());

  const input = calls[name] ?? {};
  const asVisitor = await call(endpoint, input);
  const asStranger = await call(endpoint, input, await startSession(server, stranger.id));
  await call(endpoint, input, "not-a-session").expect(401);
  await server.db.deleteFrom("users").where("id", "=", stranger.id).execute();

  if (endpoint.access === "user") expect(asVisitor.status).toBe(401);
  else if (calls[name]) expect(asVisitor.status).toBe(404);
  if (calls[name]) expect(asStranger.status).toBe(404);
  expect(asStranger.status).toBeLessThan(500);
  expect(secretsIn(`${asVisitor.body} ${asStranger.body}`)).toEqual([]);
  expect(await dump(server.db, userTables)).toEqual(before);
});

test("the export holds all of the user's records", async () => {
  expect(secretsIn(Object.values(await exportOf(owner)).join())).toEqual(secrets);
});

test("deleting the account leaves no row of it and no live token, and spares others", async () => {
  const theirs = await dump(server.db, userTables);
  const traces = theirs.flatMap((row) => row.match(/[0-9a-f-]{36,}/g));
  const neighbour = await signIn(server);
  await neighbour.http.put("/routes").send(madeRoute()).expect(200);
  const spared = (await dump(server.db, userTables)).filter((row) => !theirs.includes(row));

  await owner.http.delete("/me").expect(204);

  expect(await dump(server.db, userTables)).toEqual(spared);
  expect((await dump(server.db, tables)).filter((row) => traces.some((trace) => row.includes(trace)))).toEqual([]);
  await owner.http.get("/me").expect(401);
  const again = await signIn(server, owner.user.email);
  expect(again.user.id).not.toBe(owner.user.id);
  expect(Object.keys(await exportOf(again))).toEqual(["account.json"]);
});

test.each([
  ['<b>Tom & "Jo"</b>', "b-Tom-Jo-b", "&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;"],
  ["=1+1", "1-1", "=1+1"],
  ["../../etc", "etc", "../../etc"],
])("the name %s stays text in the export and in a download", async (name, stem, inXml) => {
  const hiker = await signIn(server);
  const { id } = (await hiker.http.put("/routes").send(madeRoute({ name }))).body;
  const files = await exportOf(hiker);
  expect(JSON.parse(files[`routes/${stem}.${id}.json`]).name).toBe(name);
  expect(files[`routes/${stem}.${id}.gpx`]).toContain(`<name>${inXml}</name>`);
  await hiker.http.get(`/routes/${id}/gpx`).expect("Content-Disposition", new RegExp(`filename="?${stem}.gpx"?$`));
});

describe("encryption", () => {
  test("a sealed value opens only unchanged, for its owner, in its place", async () => {
    const [{ vault }, other] = await Promise.all([1, 2].map(() => findOrCreateAccount(server, newEmail())));
    const sealed = vault.seal("here", "text");
    expect(vault.open("here", sealed)).toBe("text");
    expect(vault.seal("here", "text")).not.toEqual(sealed);
    expect(() => vault.open("there", sealed)).toThrow();
    expect(() => other.vault.open("here", sealed)).toThrow();
    sealed.forEach((byte, at) => expect(() => vault.open("here", Buffer.from(sealed.with(at, byte ^ 1)))).toThrow());
    expect(other.vault.hash("place", "n1")).not.toEqual(vault.hash("place", "n1"));
  });

  test("rotating the key is all or nothing, can be repeated, and keeps accounts, sessions and routes", async () => {
    const { db, config } = server;
    const hiker = await signIn(server);
    const route = (await hiker.http.put("/routes").send(madeRoute())).body;
    const newKey = randomBytes(32);

    const before = await dump(db, tables);
    await expect(rewrapKeys(db, randomBytes(32), newKey)).rejects.toThrow("Nothing was changed");
    await sql`alter table users add constraint interruption check (false) not valid`.execute(db);
    await expect(rewrapKeys(db, config.ENCRYPTION_KEY, newKey)).rejects.toThrow("interruption");
    await sql`alter table users drop constraint interruption`.execute(db);
    expect(await dump(db, tables)).toEqual(before);

    expect(await rewrapKeys(db, config.ENCRYPTION_KEY, newKey)).toMatch(/^Accounts now under the new key/);
    expect(await rewrapKeys(db, config.ENCRYPTION_KEY, newKey)).toBe("Nothing is stored under the old key.");

    await hiker.http.get("/me").expect(503);
    await expect(findOrCreateAccount(server, newEmail())).rejects.toThrow("maintenance");
    await expect(Keyring.open(db, config.ENCRYPTION_KEY)).rejects.toThrow("ENCRYPTION_KEY does not open");

    const restarted = { ...server, keys: await Keyring.open(db, newKey) };
    expect(await findOwnRoute(db, await resumeSession(restarted, hiker.token), route.id)).toEqual(route);
    expect((await findOrCreateAccount(restarted, hiker.user.email)).id).toBe(hiker.user.id);
  });
});
