import { copyFileSync, mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { buildSync } from "esbuild";

const MAP_WORKER = "maplibre-gl-worker.mjs";

/** Writes the scripts that a browser loads by their address, which Metro cannot bundle. */
export function writePublicFiles(directory: string): void {
  mkdirSync(directory, { recursive: true });
  copyFileSync(createRequire(import.meta.url).resolve(`maplibre-gl/dist/${MAP_WORKER}`), join(directory, MAP_WORKER));
  buildSync({
    entryPoints: [fileURLToPath(new URL("../service-worker/service-worker.ts", import.meta.url))],
    outdir: directory,
    bundle: true,
    minify: true,
  });
}
