import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { OperatorError } from "@gratweg/backend/command";
import { importPaths } from "@gratweg/backend/importers/import-paths";
import { withImportRun } from "@gratweg/backend/importers/import-run";
import { importers } from "@gratweg/backend/importers/importers";
import { sortInputFiles } from "@gratweg/backend/importers/input-files";
import { PackLoader } from "@gratweg/backend/packs/pack-loader";
import { Packs } from "@gratweg/backend/packs/packs";
import { Refusal } from "@gratweg/core/contract/refusal";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";
import { sql } from "kysely";
import { afterAll, describe, expect, test } from "vitest";
import { regionsFile } from "../support/condition-files";
import { scratchFolder } from "../support/scratch-folder";
import { fuzz } from "./fuzz/fuzz";
import { IMPORTED_AT, OPERATOR_FILES } from "./fuzz/operator-files";
import { USER_INPUTS } from "./fuzz/user-inputs";
import { writeSmallValley } from "./small-valley";

const { config, remove } = await createScratchStorage();
afterAll(remove);
const options = { now: IMPORTED_AT };
await importPaths(config, [await writeSmallValley(), regionsFile([{ id: "LI-1", fromM: 0, toM: 9000 }])], options);
const valleyPacks = await withImportRun(config, options, async ({ db }) => {
  const loader = new PackLoader(db, config.DATA_DIR, expect.fail);
  await loader.refresh();
  return loader.packs;
});

/** Through the real importers and tables, and then taken back. */
async function tryImport(run, name, content) {
  const [folder, packs] = [scratchFolder(), new Packs()];
  for (const pack of valleyPacks.list()) packs.put(pack);
  const writePack = async (kind, build) => {
    const directory = await mkdtemp(join(folder, "pack-"));
    packs.put({ ...kind, directory, version: directory, importedAt: run.now, data: await build(directory) });
    packs.require(kind);
  };
  await writeFile(join(folder, name), content);
  await sql`savepoint trial`.execute(run.db);
  try {
    const { byImporter } = await sortInputFiles([join(folder, name)], importers);
    for (const [importer, files] of byImporter) {
      await importer.run(files, { ...run, packs, writePack, scratchDirectory: folder });
    }
  } finally {
    await sql`rollback to trial; release trial`.execute(run.db);
    await rm(folder, { recursive: true });
  }
}

describe("damaged input is read or clearly refused, with no crash, hang or runaway memory", () => {
  test.each(OPERATOR_FILES)("$name", async (file) => {
    const { name, wrap = (content) => content } = file;
    const faults = await withImportRun(config, options, (run) =>
      fuzz(file, async (content) => tryImport(run, name, await wrap(content)), OperatorError),
    );
    expect(faults).toEqual({});
  });

  test.each(USER_INPUTS)("$name", async (input) => {
    expect(await fuzz(input, (content) => input.read(content, valleyPacks), Refusal)).toEqual({});
  });
});
