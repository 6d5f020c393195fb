import { copyFileSync, mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

const MAP_WORKER = "maplibre-gl-worker.mjs";

/** Fills an Expo project's `public/` with the scripts that a browser loads by address, which Metro cannot bundle. */
export function writePublicFiles(projectDirectory: string): void {
  const directory = join(projectDirectory, "public");
  mkdirSync(directory, { recursive: true });
  copyFileSync(createRequire(import.meta.url).resolve(`maplibre-gl/dist/${MAP_WORKER}`), join(directory, MAP_WORKER));
}
