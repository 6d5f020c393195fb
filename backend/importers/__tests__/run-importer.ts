import { scratchFolder } from "@gratweg/test/support/scratch-folder";
import { Packs } from "../../packs/packs";
import { sortInputFiles } from "../input-files";

/** Runs an importer that writes packs alone, on top of a copy of earlier packs, without the cost of a database. */
export async function runImporter(importer, paths, earlier = new Packs()) {
  const packs = new Packs();
  for (const pack of earlier.list()) packs.put(pack);
  const writePack = async ({ name, format }, build) => {
    const directory = scratchFolder();
    packs.put({ name, format, directory, version: directory, importedAt: new Date(0), data: await build(directory) });
  };
  const { byImporter } = await sortInputFiles(paths, [importer]);
  const summary = await importer.run(byImporter.get(importer), { packs, writePack, progress: () => undefined });
  return { packs, summary: summary.join("\n") };
}
