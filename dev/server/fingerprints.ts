import { createHash } from "node:crypto";
import { stat } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { migrations } from "@gratweg/backend/db/migrations/index";
import { importers } from "@gratweg/backend/importers/importers";
import { sortInputFiles } from "@gratweg/backend/importers/input-files";
import { build } from "esbuild";

export function migrationFingerprints(): string[] {
  return Object.entries(migrations).map(([name, { up }]) => fingerprint([name, String(up)]));
}

/** Changes whenever importing the region again could give something else: other files, importers or pack formats. */
export async function importFingerprint(region: string | undefined, now: Date): Promise<string> {
  // The valley's timetables are dated from the day on which it is made, so it is made anew each month.
  const input = region ? await describeFiles(region) : [await codeOf("../sample-valley/valley-files.ts"), monthOf(now)];
  return fingerprint([input, await codeOf("../../backend/importers/import-paths.ts"), migrationFingerprints()]);
}

async function describeFiles(folder: string): Promise<unknown[]> {
  const { byImporter } = await sortInputFiles([folder], importers);
  const files = [...byImporter.values()].flat();
  return Promise.all(files.map(async ({ path, bytes }) => [path, bytes, (await stat(path)).mtimeMs]));
}

/** A module with all of the project's code that it uses, without comments or layout. */
async function codeOf(module: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(module, import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
    format: "esm",
    platform: "node",
    plugins: [
      {
        name: "leave out libraries",
        setup: (bundler) =>
          bundler.onResolve({ filter: /^[@\w]/ }, ({ path, kind }) =>
            kind === "entry-point" || path.startsWith("@gratweg/") ? undefined : { external: true },
          ),
      },
    ],
  });
  return outputFiles[0]!.text;
}

function monthOf(now: Date): string {
  return now.toISOString().slice(0, "YYYY-MM".length);
}

function fingerprint(value: unknown): string {
  return createHash("sha256").update(JSON.stringify(value)).digest("hex").slice(0, 16);
}
