import type { StorageConfig } from "../config";
import { withImportRun, type ImportOptions } from "./import-run";
import { importers } from "./importers";
import { sortInputFiles } from "./input-files";

/** Imports files and folders, all or nothing, and returns the lines of the summary. */
export async function importPaths(config: StorageConfig, paths: string[], options: ImportOptions): Promise<string[]> {
  const { byImporter, passedOver } = await sortInputFiles(paths, importers);
  const lanes = [...new Set([...byImporter.keys()].map(({ lane = "map" }) => lane))];
  return withImportRun(config, { ...options, lanes }, async (run) => {
    const summary: string[] = [];
    for (const [importer, files] of byImporter) summary.push(...(await importer.run(files, run)));
    for (const importer of byImporter.keys()) summary.push(...(importer.closingRemarks?.(run) ?? []));
    if (passedOver.length > 0) {
      summary.push(`Passed over, as no supported kind: ${passedOver.map(({ name }) => name).join(", ")}`);
    }
    return summary;
  });
}
