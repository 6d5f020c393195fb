import { GOOGLE_COPYRIGHT, GOOGLE_KEY, startGoogleMock } from "@gratweg/test/support/google-mock";
import { startTestServer } from "@gratweg/test/support/test-server";
import { afterAll, beforeAll, expect, it } from "vitest";
import { REST_AFTER_FAILURE_MS } from "../google/google-base";

const TWO_WEEKS_MS = 14 * 24 * 3_600_000;
const VIEW = { zoom: 13, west: 9.5, south: 47, east: 9.6, north: 47.1 };

let server, google;
const tile = (zoom = 12) => server.http.get(`/map/google/de/${zoom}/2157/1438`);
const isWorking = async () => (await server.http.get("/map/google/de/status")).body.isWorking;
const wait = (ms) => server.clock.set(new Date(server.clock.now().getTime() + ms));

async function sessionsMadeByFiveTiles() {
  const before = google.sessions.length;
  await Promise.all(Array.from({ length: 5 }, () => tile().expect(200)));
  return google.sessions.length - before;
}

beforeAll(async () => {
  google = await startGoogleMock(() => server.clock.now());
  server = await startTestServer({
    settings: { GOOGLE_MAPS_API_KEY: GOOGLE_KEY, TERRAIN_CREDIT: "NASA SRTM" },
    services: { googleTilesUrl: google.url },
  });
});
afterAll(async () => {
  await server.close();
  google.close();
});

it("shares one session, and keeps no tile", async () => {
  expect(await sessionsMadeByFiveTiles()).toBe(1);
  expect(await sessionsMadeByFiveTiles()).toBe(0);
  expect(google).toMatchObject({ tilesServed: 10, sessions: [{ language: "de" }] });
});

it("passes on Google's tile, its caching rule and its credit, but never the key", async () => {
  const info = await server.http
    .get("/map/info")
    .expect(200, { region: null, hasGoogleBase: true, terrainCredit: "NASA SRTM" });
  const image = await tile().expect("Cache-Control", "private, max-age=3600").expect(200, google.tile);
  await server.http.get("/map/google/de/credit").query(VIEW).expect(200, { copyright: GOOGLE_COPYRIGHT });
  expect(JSON.stringify([info.headers, image.headers])).not.toContain(GOOGLE_KEY);
});

it("keeps Google out of the style that offline packs store", async () => {
  expect((await server.http.get("/map/styles/light.json").expect(200)).text).not.toContain("google");
});

it("renews the session once, shortly before it ends", async () => {
  wait(TWO_WEEKS_MS - 60_000);
  expect(await sessionsMadeByFiveTiles()).toBe(1);
});

it("renews a session that Google ends early", async () => {
  google.sessions.at(-1).expiry = "0";
  expect(await sessionsMadeByFiveTiles()).toBe(1);
});

it("does not take one caller's missing tile or empty view for an outage", async () => {
  await tile(19).expect(404);
  await server.http
    .get("/map/google/de/credit")
    .query({ ...VIEW, north: 46 })
    .expect(400);
  expect(await isWorking()).toBe(true);
});

it("reports a failure, leaves Google alone for a while, and then tries again", async () => {
  google.isOverQuota = true;
  await tile().expect(503);
  google.isOverQuota = false;
  expect(await isWorking()).toBe(false);
  await tile().expect(503);

  wait(REST_AFTER_FAILURE_MS);
  expect(await isWorking()).toBe(true);
  await tile().expect(200);
});

it("reports a Google that cannot be reached", async () => {
  google.close();
  expect((await tile().expect(503)).body.code).toBe("google_unavailable");
  wait(REST_AFTER_FAILURE_MS);
  expect(await isWorking()).toBe(false);
});
