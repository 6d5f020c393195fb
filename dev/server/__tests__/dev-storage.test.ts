import { randomBytes } from "node:crypto";
import { rm, utimes } from "node:fs/promises";
import { join } from "node:path";
import { scratchFolder } from "@gratweg/test/support/scratch-folder";
import { writeTinyRegion } from "@gratweg/test/support/tiny-region";
import supertest from "supertest";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { dropDatabase, ensureDatabase } from "../database";
import { readDevNotes, saveDevNotes, withDb } from "../dev-notes";
import { startDevServer } from "../dev-server";
import { openDevStorage } from "../dev-storage";

const name = `gratweg_scratch_${randomBytes(6).toString("hex")}`;
const dataRoot = scratchFolder();
let region, last;

function regionWith(summit) {
  return writeTinyRegion({
    nodes: { top: [1000, 0, { natural: "peak", name: summit }] },
    ways: [{ nodes: [[0, 0], "top"], tags: { highway: "path" } }],
  });
}

/** One run of the dev server, and what it served. */
async function start(options = {}) {
  const storage = await openDevStorage(name, { region, dataRoot, ...options });
  const server = await startDevServer({ storage, region });
  const { body } = await supertest(server.url).get("/places").query({ type: "summit" });
  await server.close();
  return (last = {
    storage,
    summits: body.items?.map((place) => place.name),
    key: server.context.config.ENCRYPTION_KEY,
    // The sample snow is made anew at every start.
    packVersions: server.context.packs
      .list()
      .filter((pack) => pack.name !== "snow")
      .map(({ version }) => version),
  });
}

async function keyAfterOpening(options = {}) {
  const storage = await openDevStorage(name, { region, dataRoot, ...options });
  return (await withDb(storage.DATABASE_URL, readDevNotes)).encryptionKey;
}

beforeAll(async () => {
  region = await regionWith("First Horn");
  await start();
});

afterAll(() => dropDatabase(name));

test("a second start imports nothing and keeps the key", async () => {
  const before = last;
  expect(await start()).toEqual({ ...before, summits: ["First Horn"] });
});

test.each([
  ["a file has changed", () => utimes(join(region, "tiny.osm.pbf"), 0, 0)],
  ["the packs are not in this checkout's data folder", () => rm(dataRoot, { recursive: true })],
])("it imports again under the same key when %s", async (_, change) => {
  const before = last;
  await change();
  expect(await start()).toMatchObject({ key: before.key, summits: ["First Horn"] });
  expect(last.packVersions).not.toEqual(before.packVersions);
});

test("a mistyped region costs nothing", async () => {
  await expect(start({ region: join(region, "nowhere") })).rejects.toThrow("no such file or folder");
  expect(await keyAfterOpening()).toBe(last.key.toString("base64"));
});

test("another region leaves nothing of the first", async () => {
  const before = last;
  region = await regionWith("Second Horn");
  expect((await start()).summits).toEqual(["Second Horn"]);
  expect(last.key).not.toEqual(before.key);
});

test.each([
  ["keeps the database when a migration was added", { migrations: [] }, {}, "kept"],
  ["starts over when a migration that has run is gone or changed", { migrations: ["other"] }, {}, undefined],
  ["starts over when asked to", {}, { fresh: true }, undefined],
])("it %s", async (_, notes, options, expectedKey) => {
  await withDb(last.storage.DATABASE_URL, (db) => saveDevNotes(db, { encryptionKey: "kept", ...notes }));
  expect(await keyAfterOpening(options)).toBe(expectedKey);
});

test("a database that something else has filled is never emptied", async () => {
  const other = `${name}_other`;
  onTestFinished(() => dropDatabase(other));
  const url = await ensureDatabase(other);
  await withDb(url, (db) => db.schema.createTable("precious").addColumn("id", "integer").execute());
  await expect(openDevStorage(other, { dataRoot, fresh: true })).rejects.toThrow("set DEV_DATABASE to another name");
  expect(await withDb(url, (db) => db.introspection.getTables())).toHaveLength(1);
});
