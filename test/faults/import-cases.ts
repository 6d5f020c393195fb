import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir, rm, truncate } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { packDirectory, packsDirectory } from "@gratweg/backend/packs/pack-files";
import { listPackRecords } from "@gratweg/backend/packs/pack-repository";
import { tileAt } from "@gratweg/core/map/tile";
import { build } from "esbuild";
import { beforeAll, expect, test } from "vitest";
import manifest from "../../backend/package.json";
import { madeLine, madeRecording, TRAILHEAD } from "../support/made-activities";
import { BACKEND_FOLDER } from "./site";
import { writeSmallValley } from "./small-valley";
import { PATIENTLY } from "./work-under-way";

const PROGRAM = join(BACKEND_FOLDER, ".data/dying-import.mjs");
const HIKE = { profile: "hike", waypoints: madeLine([0, 0, 0], [600, 800, 0]).map(({ lat, lon }) => ({ lat, lon })) };

/** Something from the trail graph, the places and the map. */
async function served(server) {
  const { http } = server.as();
  const { z, x, y } = tileAt(TRAILHEAD, 14);
  const [plan, summits, tile] = await Promise.all([
    http.post("/routes/route").send(HIKE).expect(200),
    http
      .get("/places")
      .query({ ...TRAILHEAD, radiusM: 3000, type: "summit" })
      .expect(200),
    http.get(`/map/features/${z}/${x}/${y}`).responseType("blob").expect(200),
  ]);
  return {
    startM: Math.round(plan.body.geometry[0].ele / 10) * 10,
    summits: summits.body.items.map(({ name }) => name).sort(),
    hasTile: tile.body.length > 0,
  };
}

const BEFORE = { startM: 1600, summits: ["Stillspitze"], hasTile: true };
const AFTER = { startM: 1650, summits: ["Aalkopf", "Stillspitze"], hasTile: true };

export function importCases(site) {
  let update;
  beforeAll(async () => {
    update = await writeSmallValley({ isUpdate: true });
    // Bundled, it starts in a third of the time.
    await build({
      entryPoints: [join(import.meta.dirname, "dying-import.ts")],
      outfile: PROGRAM,
      bundle: true,
      format: "esm",
      platform: "node",
      external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@gratweg/")),
    });
    return () => rm(PROGRAM);
  });

  async function runImport(fatalStep = 0) {
    const options = { env: { ...process.env, ...site.config }, stdio: "inherit" };
    const [code, signal] = await once(spawn(process.execPath, [PROGRAM, update, fatalStep], options), "exit");
    return signal ?? code;
  }

  test("an import killed at each step changes nothing; a whole one reaches both servers and spares users' records", async () => {
    const servers = await site.servers(2);
    const { http } = servers[0].as(await site.newAccount());
    const read = async (path) => (await http.get(path).expect(200)).body;
    const save = async (path, record) =>
      (
        await http
          .put(path)
          .send({ id: randomUUID(), ...record })
          .expect(200)
      ).body;
    const { body: plan } = await http.post("/routes/route").send(HIKE);
    const route = await save("/routes", { ...plan, name: "Up", visibility: "private" });
    const [summit] = (await read("/places?q=Stillspitze")).items;
    const visit = await save("/visits", { placeId: summit.id, date: "2020-08-01", note: "Clear" });
    const activity = await read(`/activities/${(await save("/activities", madeRecording())).id}`);
    const matchedOn = () =>
      site.db.selectFrom("activityEfforts").select("mapId").where("activityId", "=", activity.id).execute();
    const [packs, oldMap] = [await listPackRecords(site.db), await matchedOn()];

    let step = 0;
    for (let end = "SIGKILL"; end === "SIGKILL";) {
      expect(await listPackRecords(site.db), `after step ${step}`).toEqual(packs);
      expect(await served(servers[0]), `after step ${step}`).toEqual(BEFORE);
      const importing = runImport(++step);
      // Each call must be answered, whatever the import is doing.
      do await served(servers[1]);
      while ((end = await Promise.race([importing, sleep(200)])) === undefined);
      expect(end).toBeOneOf(["SIGKILL", 0]);
    }
    expect(step).toBeGreaterThan(5);
    for (const server of servers) {
      while ((await served(server)).startM === BEFORE.startM);
      expect(await served(server)).toEqual(AFTER);
    }
    expect(await readdir(packsDirectory(site.config.DATA_DIR))).toHaveLength(2 * packs.length);

    expect(await read(`/routes/${route.id}`)).toEqual(route);
    expect((await read("/visits")).items).toContainEqual(visit);
    expect(await read(`/places/${visit.placeId}`)).toMatchObject({ name: "Stillspitze" });
    await read(`/activities/${activity.id}`);
    await expect.poll(matchedOn, PATIENTLY).not.toEqual(oldMap);
    const [{ id, segmentId, seconds }] = activity.efforts;
    expect((await read(`/activities/${activity.id}`)).efforts).toMatchObject([{ id, segmentId, seconds }]);
    expect((await read(`/segments/${segmentId}/efforts?sport=hike`)).items).toMatchObject([{ id }]);
  }, 300_000);

  test("a server that finds a pack damaged says that it is not ready, serves the rest, and is mended by an import", async () => {
    const graph = (await listPackRecords(site.db)).find(({ name }) => name === "graph");
    await truncate(join(packDirectory(site.config.DATA_DIR, graph), "pack.json"), 100);
    const server = await site.start();
    const { http } = server.as(await site.newAccount());
    expect((await http.get("/readyz").expect(503)).body.message).toBe("The graph pack is not loaded.");
    await http.post("/routes/route").send(HIKE).expect(409);
    await http.get("/routes").expect(200);
    expect(await runImport()).toBe(0);
    await expect.poll(async () => (await http.get("/readyz")).status, PATIENTLY).toBe(200);
    expect(await served(server)).toEqual(AFTER);
  });
}
