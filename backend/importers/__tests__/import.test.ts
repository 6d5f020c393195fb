import { execFile } from "node:child_process";
import { existsSync, readdirSync, readFileSync, symlinkSync, utimesSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { regionsFile } from "@gratweg/test/support/condition-files";
import { scratchFile, scratchFolder } from "@gratweg/test/support/scratch-folder";
import { startTestServer } from "@gratweg/test/support/test-server";
import { TINY_ORIGIN, writeTinyRegion } from "@gratweg/test/support/tiny-region";
import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { terrainPack } from "../../map/terrain-pack";
import { assertServable } from "../../packs/pack-kinds";
import { packsDirectory } from "../../packs/pack-files";
import { PackFolder } from "../../packs/pack-folder";
import { PackLoader } from "../../packs/pack-loader";
import { listPackRecords } from "../../packs/pack-repository";
import { importPaths } from "../import-paths";
import { withImportRun } from "../import-run";

const probePack = { name: "probe", title: "probe", format: 1, open: (data) => data };
const options = { now: new Date("2027-01-01T00:00:00Z") };
let server;
let folder;

const regionAt = (heightM) =>
  writeTinyRegion({
    nodes: { a: [0, 0], b: [500, 0] },
    ways: [{ nodes: ["a", "b"], tags: { highway: "path" } }],
    height: () => heightM,
    arcSeconds: 10,
  });
const inRun = (body) => withImportRun(server.config, options, body);
const writeProbe = (data) => inRun((run) => run.writePack(probePack, () => data));
const servedHeight = () => server.packs.require(terrainPack).heightAt(TINY_ORIGIN.lat, TINY_ORIGIN.lon);
const packFolders = (name) => readdirSync(packsDirectory(server.config.DATA_DIR)).filter((one) => one.startsWith(name));

beforeAll(async () => {
  [server, folder] = await Promise.all([startTestServer(), regionAt(1000)]);
  await server.import(folder);
  await sql`create table probes (text text)`.execute(server.db);
});
afterAll(() => server.close());

describe("the import command", () => {
  it("names a bad file and its cause, exits with 1, and keeps the old data, also where other files were good", async () => {
    const before = await listPackRecords(server.db);
    const cut = scratchFile("cut.osm.pbf", readFileSync(join(folder, "tiny.osm.pbf")).subarray(0, -5));
    const { DATABASE_URL, DATA_DIR } = server.config;
    const command = promisify(execFile)(
      process.execPath,
      ["--import", "tsx", join(import.meta.dirname, "../../import.ts"), join(folder, "tiny.tif"), "cut.osm.pbf"],
      { env: { ...process.env, DATABASE_URL, DATA_DIR, INIT_CWD: dirname(cut) } },
    );
    await expect(command).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/cut.osm.pbf: is cut off: it ends in the middle of a block. Download it again.\n$/),
    });
    expect(await listPackRecords(server.db)).toEqual(before);
    expect(packFolders("terrain")).toHaveLength(1);
    expect(servedHeight()).toBe(1000);
  });

  it("is picked up by a running server, and says that the map was replaced", async () => {
    const summary = (await importPaths(server.config, [await regionAt(1200)], options)).join("\n");
    expect(summary).toContain("replaces the whole earlier map");
    expect(summary).not.toContain("keep their heights");
    await expect.poll(servedHeight, { timeout: 30_000 }).toBe(1200);
  });

  it("says that terrain alone leaves the trails' heights as they are", async () => {
    expect((await server.import(join(folder, "tiny.tif"))).join("\n")).toContain("until you import the map again");
  });

  it("names what it cannot take", async () => {
    await expect(server.import(join(folder, "none.pbf"))).rejects.toThrow("none.pbf: there is no such file");
    await expect(server.import(scratchFile("map.doc"))).rejects.toThrow(/map.doc: is not a supported.*OpenStreetMap/);
    const other = scratchFolder();
    await expect(server.import(other)).rejects.toThrow("holds no file of a supported kind");
    symlinkSync(join(other, "gone"), join(other, "link.osm.pbf"));
    await expect(server.import(other)).rejects.toThrow(/^link.osm.pbf: .*no such file/);
  });
});

describe("an import run", () => {
  const probes = async () => (await sql`select text from probes`.execute(server.db)).rows.map(({ text }) => text);

  it.each([
    ["fails", () => Promise.reject(new Error("bad"))],
    ["loses its database", (run) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(run.db)],
  ])("leaves no row, pack or file behind when it %s", async (_, fail) => {
    const failing = inRun(async (run) => {
      await run.copy("probes", ["text"], [["half"]]);
      await run.writePack(probePack, () => ({}));
      await fail(run);
    });
    await expect(failing).rejects.toThrow(/bad|terminat/);
    expect(await probes()).toEqual([]);
    expect((await listPackRecords(server.db)).map(({ name }) => name)).not.toContain("probe");
    expect([...packFolders("probe"), ...packFolders("scratch")]).toEqual([]);
  });

  it("copies any text as it is, and shows it only once all has succeeded", async () => {
    const texts = ['a "quote", a comma', "two\nlines", "\\.", "", null];
    await inRun(async (run) => {
      await run.copy(
        "probes",
        ["text"],
        texts.map((text) => [text]),
      );
      expect(await probes()).toEqual([]);
    });
    expect(await probes()).toEqual(texts);
  });

  it("takes turns with other runs, and keeps one earlier version of a pack", async () => {
    const countUp = (run) => run.writePack(probePack, () => ({ runs: (run.packs.find(probePack)?.runs ?? 0) + 1 }));
    await Promise.all([inRun(countUp), inRun(countUp), inRun(countUp)]);
    expect(packFolders("probe")).toHaveLength(2);
    expect(await inRun(async (run) => run.packs.require(probePack))).toEqual({ runs: 3 });
  });

  it("takes conditions while a map is being imported, and leaves its unfinished packs alone", async () => {
    const regions = regionsFile([{ id: "LI-1", fromM: 0, toM: 500 }]);
    await withImportRun(server.config, { ...options, lanes: ["map"] }, async (run) => {
      await run.writePack(probePack, () => ({ beside: "conditions" }));
      await importPaths(server.config, [regions], options);
      expect(await server.db.selectFrom("avalancheRegions").select("id").execute()).toEqual([{ id: "LI-1" }]);
      expect(existsSync(run.scratchDirectory)).toBe(true);
    });
    expect(await inRun(async (run) => run.packs.require(probePack))).toEqual({ beside: "conditions" });
  });

  it.each([[["map"]], [["conditions"]], [["map", "conditions"]]])("of %s waits for conditions", async (lanes) => {
    const steps = [];
    let second;
    await withImportRun(server.config, { ...options, lanes: ["conditions"] }, async () => {
      const progress = (step) => steps.push(step);
      second = withImportRun(server.config, { ...options, lanes, progress }, async () => steps.push("second"));
      await expect.poll(() => steps, { timeout: 30_000 }).not.toEqual([]);
      steps.push("first");
    });
    await second;
    expect(steps).toEqual(["Waiting for another import to finish", "first", "second"]);
  });

  it("outlasts the database's limit for idle transactions", async () => {
    const url = new URL(server.config.DATABASE_URL);
    url.searchParams.set("options", "-c idle_in_transaction_session_timeout=1min");
    const { rows } = await withImportRun({ ...server.config, DATABASE_URL: url.href }, options, (run) =>
      sql`select current_setting('idle_in_transaction_session_timeout') as limit`.execute(run.db),
    );
    expect(rows).toEqual([{ limit: "0" }]);
  });

  it("reads only the packs that it asks for", async () => {
    await inRun(async (run) => {
      await run.writePack(probePack, () => ({}));
      writeFileSync(join(run.packs.record(probePack).directory, "pack.json"), "damaged");
    });
    const problems = [];
    await withImportRun(server.config, { ...options, progress: (line) => problems.push(line) }, async (run) => {
      run.packs.require(terrainPack);
      expect(problems).toEqual([]);
      expect(run.packs.find(probePack)).toBeUndefined();
      expect(problems).toEqual([expect.stringMatching(/probe pack cannot be read/)]);
    });
  });

  it("leaves replaced terrain for the servers that still read it, though another import follows at once", async () => {
    const { directory } = server.packs.record(terrainPack);
    await importPaths(server.config, [join(folder, "tiny.tif")], options);
    await writeProbe({});
    expect(existsSync(directory)).toBe(true);

    utimesSync(join(directory, "replaced"), 0, 0);
    await writeProbe({});
    expect(existsSync(directory)).toBe(false);
  });

  it("leaves the packs of another database in the same folder alone", async () => {
    await new PackFolder(server.config.DATA_DIR, "another database").makePack("foreign", options.now);
    await writeProbe({});
    expect(packFolders("foreign")).toHaveLength(1);
  });
});

describe("a damaged pack", () => {
  it.each([
    ["a changed array", "0-values.bin", (bytes) => bytes.fill(1, 0, 1)],
    ["a shortened array", "0-values.bin", (bytes) => bytes.subarray(0, 8)],
    ["a changed number in its manifest", "pack.json", (bytes) => String(bytes).replace('"size":7', '"size":8')],
  ])("with %s is reported once, while its forerunner serves until the next import", async (_, file, damage) => {
    const problems = [];
    const loader = new PackLoader(server.db, server.config.DATA_DIR, (problem) => problems.push(problem));
    await writeProbe({ values: Float64Array.of(1.5, 2 ** 40) });
    await loader.refresh();
    await inRun(async (run) => {
      await run.writePack(probePack, () => ({ values: Float64Array.of(3, 0), size: 7 }));
      const path = join(run.packs.record(probePack).directory, file);
      writeFileSync(path, damage(readFileSync(path)));
    });
    await Promise.all([loader.refresh(), loader.refresh()]);
    expect(problems).toEqual([expect.stringMatching(/probe pack cannot be read.*damaged/)]);
    expect([...loader.packs.require(probePack).values]).toEqual([1.5, 2 ** 40]);

    await writeProbe({ size: 9 });
    await loader.refresh();
    expect(loader.packs.require(probePack)).toEqual({ size: 9 });
  });
});

it("a pack of an outdated format is named as such, until it is imported again", async () => {
  await inRun((run) => run.writePack({ ...terrainPack, format: 0 }, () => ({})));
  const loader = new PackLoader(server.db, server.config.DATA_DIR, () => undefined);
  const checkReadiness = async () => {
    await loader.refresh();
    assertServable(loader.packs, await listPackRecords(server.db));
  };
  const message = "The terrain pack has an outdated format. The operator must import the terrain again.";
  await expect(checkReadiness()).rejects.toMatchObject({ status: 503, code: "pack_format", message });
  expect(() => loader.packs.require(terrainPack)).toThrow(message);

  await server.import(folder);
  await checkReadiness();
});
