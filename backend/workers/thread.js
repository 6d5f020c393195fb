// A thread's entry when the server runs from source. The production build emits run-task.ts under this file's name.
// A thread inherits no TypeScript loader, and bundling its tasks takes half as long as loading them one by one.
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { build, stop } from "esbuild";

const backend = join(import.meta.dirname, "..");
// Inside the backend, from where the bundle finds its libraries.
const cache = join(backend, "node_modules/.cache");
await mkdir(cache, { recursive: true });
const folder = await mkdtemp(join(cache, "thread-"));
const outfile = join(folder, "tasks.mjs");

await build({
  absWorkingDir: backend,
  entryPoints: ["workers/run-task.ts"],
  outfile,
  bundle: true,
  format: "esm",
  platform: "node",
  packages: "external",
  alias: { "@gratweg/core": "../core" },
}).finally(stop);

export default (await import(pathToFileURL(outfile).href).finally(() => rm(folder, { recursive: true }))).default;
