import { build } from "esbuild";
import manifest from "./package.json";

// Core is TypeScript source, so it goes into the bundle. The server's libraries load from node_modules.
await build({
  entryPoints: { main: "main.ts", thread: "workers/run-task.ts" },
  outdir: "dist",
  bundle: true,
  sourcemap: true,
  format: "esm",
  platform: "node",
  target: "node20",
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@gratweg/")),
  logLevel: "info",
});
