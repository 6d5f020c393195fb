import { execFile } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { readdir, readFile, truncate } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { cameraPhoto, postSpot } from "@gratweg/test/support/photo-spots";
import { scratchFolder } from "@gratweg/test/support/scratch-folder";
import { signIn } from "@gratweg/test/support/sign-in";
import { startTestServer } from "@gratweg/test/support/test-server";
import sharp from "sharp";
import { afterAll, describe, expect, test } from "vitest";
import { SealedFile, userPath } from "../../encryption/sealed-file";
import { Vault } from "../../encryption/vault";
import { approveSpot } from "../photo-spot-reports";

const server = await startTestServer();
afterAll(() => server.close());
const photo = await cameraPhoto();

async function filesOf({ user }) {
  const entries = await readdir(userPath(server.config.DATA_DIR, user.id), {
    recursive: true,
    withFileTypes: true,
  }).catch(() => []);
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}
const idsNear = async ({ http }, { lat, lon }, radiusM = 500) =>
  (await http.get("/photo-spots").query({ lat, lon, radiusM }).expect(200)).body.items.map(({ id }) => id);

test("a photo is upright, without metadata, sealed on disk, and goes with the account", async () => {
  const owner = await signIn(server);
  const { photoId } = (await postSpot(owner, photo).expect(200)).body;
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  for (const size of ["full", "thumb"]) {
    const { body } = await server.http.get(`/photos/${photoId}/${size}`).expect("Content-Type", "image/jpeg");
    const { width, height, exif, xmp, icc, iptc, orientation } = await sharp(body).metadata();
    expect({ width, height, exif, xmp, icc, iptc, orientation }).toEqual({ width: 80, height: 120 });
    expect(body.includes("Telltale")).toBe(false);
    expect((await sharp(body).raw().toBuffer())[0]).toBeGreaterThan(240);
  }
  const files = await filesOf(owner);
  expect(files).toHaveLength(2);
  for (const file of files) await expect(sharp(await readFile(file)).metadata()).rejects.toThrow();

  const revalidate = () => server.http.get(`/photos/${photoId}/full`).set("If-None-Match", `"${photoId}"`);
  await revalidate().expect(304);
  await owner.http.delete("/me").expect(204);
  expect(await filesOf(owner)).toEqual([]);
  await revalidate().expect(404);
});

describe("a refused upload leaves nothing behind", async () => {
  const owner = await signIn(server);
  const huge = Buffer.from(await sharp(photo).jpeg().toBuffer());
  // The frame header's height and width: 7,072 each, just over 50 megapixels.
  huge.write("1ba01ba0", huge.indexOf("ffc0", 0, "hex") + 5, "hex");

  test.each([
    ["one byte over 20 MB", Buffer.concat([photo], 20_000_001), {}, 413, "larger than 20 MB"],
    ["far over 20 MB", Buffer.concat([photo], 21_000_000), {}, 413, "larger than 20 MB"],
    ["over 50 megapixels", huge, {}, 413, "more than 50 megapixels"],
    ["text", Buffer.from("not a photo"), {}, 415, "not a JPEG"],
    ["SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), {}, 415, "not a JPEG"],
    ["empty", Buffer.alloc(0), {}, 415, "not a JPEG"],
    ["cut short", photo.subarray(0, -40), {}, 415, "damaged"],
    ["without a name", photo, { name: " " }, 400, "name"],
    ["off the globe", photo, { lat: 91 }, 400, "lat"],
  ])("%s", async (_, file, fields, status, message) => {
    const body = new FormData();
    for (const entry of Object.entries({ name: "View", lat: 47, lon: 9, ...fields })) body.append(...entry);
    body.append("file", new Blob([file]));
    const headers = { authorization: `Bearer ${owner.token}` };
    const answer = await fetch(`${server.url}/photo-spots`, { method: "POST", headers, body });
    expect([answer.status, (await answer.json()).message]).toEqual([status, expect.stringContaining(message)]);
    expect(await filesOf(owner)).toEqual([]);
  });

  test("no file, two files, no account", async () => {
    await owner.http.post("/photo-spots").send({ name: "View", lat: 47, lon: 9 }).expect(400);
    await postSpot(owner, photo).attach("file", photo, "second.jpg").expect(400);
    await postSpot(server, photo).expect(401);
    expect(await filesOf(owner)).toEqual([]);
  });

  test("a connection that breaks halfway", async () => {
    const headers = { authorization: `Bearer ${owner.token}`, "content-type": "multipart/form-data; boundary=cut" };
    const upload = request(`${server.url}/photo-spots`, { method: "POST", headers }).on("error", () => {});
    upload.write(`--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${"secret".repeat(1e5)}`);
    const onDisk = async () => Buffer.concat(await Promise.all((await filesOf(owner)).map((file) => readFile(file))));
    await expect.poll(async () => (await onDisk()).length, { timeout: 10_000 }).toBeGreaterThan(0);
    expect((await onDisk()).includes("secret")).toBe(false);
    upload.destroy();
    await expect.poll(() => filesOf(owner), { timeout: 10_000 }).toEqual([]);
  });
});

test.each([0, 1, 262_144, 600_000])("a sealed file of %i bytes reads whole and in part, but not cut", async (bytes) => {
  const [folder, content] = [scratchFolder(), randomBytes(bytes)];
  const file = new SealedFile(folder, { id: "owner", vault: new Vault(randomBytes(32)) }, "file");
  await file.write([content.subarray(0, 1000), content.subarray(1000)]);
  expect(await file.size()).toBe(bytes);
  expect((await file.read()).equals(content)).toBe(true);
  expect((await buffer(file.stream(262_000, 530_000))).equals(content.subarray(262_000, 530_000))).toBe(true);
  await truncate(userPath(folder, "owner", "file"), bytes > 262_144 ? 262_144 + 29 : 0);
  await expect(file.read()).rejects.toThrow();
});

test("a spot is added once, found near by all, is a place, and only its owner takes it down", async () => {
  const [owner, stranger] = [await signIn(server), await signIn(server)];
  const fields = { id: randomUUID().toUpperCase(), name: "Über dem See", lat: 46.4999, lon: 10.0001 };
  const spot = (await postSpot(owner, photo, fields).expect(200)).body;
  await postSpot(owner, photo, fields).expect(200, spot);
  await postSpot(stranger, photo, fields).expect(404);
  expect([(await filesOf(owner)).length, (await filesOf(stranger)).length]).toEqual([2, 0]);

  expect(await idsNear(server, { lat: 46.501, lon: 9.999 })).toEqual([spot.id]);
  expect(await idsNear(server, { lat: 46.49, lon: 10.001 })).toEqual([]);
  expect(await idsNear(server, { lat: 45, lon: 10 }, 200_000)).toEqual([spot.id]);
  expect((await server.http.get(`/places/${spot.id}`)).body).toMatchObject({ type: "photospot", name: fields.name });
  expect((await server.http.get("/places?type=photospot&q=uber")).body.items).toMatchObject([{ id: spot.id }]);

  await stranger.http.delete(`/photo-spots/${spot.id}`).expect(404);
  await owner.http.delete(`/photo-spots/${spot.id}`).expect(204);
  await server.http.get(`/photos/${spot.photoId}/thumb`).expect(404);
  expect(await filesOf(owner)).toEqual([]);
});

test("three accounts' reports hide a spot and its photo, until the operator approves or removes it", async () => {
  const [owner, ...reporters] = await Promise.all([1, 2, 3, 4].map(() => signIn(server)));
  const spot = (await postSpot(owner, photo, { lat: 44, lon: 7 })).body;
  const report = ({ http }) => http.post(`/photo-spots/${spot.id}/reports`).send({ reason: "privacy" }).expect(204);

  await Promise.all(reporters.map(() => report(reporters[0])));
  expect([await idsNear(reporters[0], spot), await idsNear(server, spot)]).toEqual([[], [spot.id]]);
  await Promise.all(reporters.map(report));
  expect([await idsNear(server, spot), await idsNear(owner, spot)]).toEqual([[], [spot.id]]);
  await server.http.get(`/places/${spot.id}`).expect(404);
  await server.http.get(`/photos/${spot.photoId}/full`).expect(404);
  await owner.http.get(`/photos/${spot.photoId}/full`).expect(200);

  await approveSpot(server, spot.id);
  await Promise.all(reporters.map(report));
  await server.http.get(`/photos/${spot.photoId}/full`).expect(200);

  const { DATABASE_URL, DATA_DIR, ENCRYPTION_KEY } = server.config;
  const env = {
    ...process.env,
    DATABASE_URL,
    DATA_DIR,
    ENCRYPTION_KEY: ENCRYPTION_KEY.toString("base64"),
    INIT_CWD: scratchFolder(),
  };
  const moderate = async (...words) =>
    (
      await promisify(execFile)(process.execPath, ["--import", "tsx", "backend/moderate.ts", ...words], { env })
    ).stdout.trim();
  const [listed, saved] = await Promise.all([moderate("list"), moderate("photo", spot.id)]);
  expect(JSON.parse(listed)).toMatchObject({ id: spot.id, reasons: ["privacy", "privacy", "privacy"] });
  expect(await sharp(saved).metadata()).toMatchObject({ width: 80 });
  await moderate("remove", spot.id);
  expect([await idsNear(owner, spot), await filesOf(owner)]).toEqual([[], []]);
}, 60_000);
