import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { glob } from "tinyglobby";
import { writePublicFiles } from "../../../app/scripts/public-files";

const ROOT = fileURLToPath(new URL("../../../", import.meta.url));
const PROJECT = join(ROOT, "dev/app/");
const OUTPUT = join(PROJECT, "dist");
const STAMP = join(OUTPUT, ".sources");

async function fingerprintSources() {
  const paths = await glob(["{app,core,dev/app}/**", "package-lock.json"], {
    cwd: ROOT,
    ignore: ["**/{node_modules,__tests__}/**", "{app,dev/app}/{dist,public,ios,android}/**", "app/src/test/**"],
  });
  const hash = createHash("sha256");
  for (const path of paths.sort()) hash.update(path).update(await readFile(join(ROOT, path)));
  return hash.digest("hex");
}

/** The folder with the web build of the app's dev entry, exported again only when a source has changed. */
export async function exportWebApp() {
  const sources = await fingerprintSources();
  if (sources === (await readFile(STAMP, "utf8").catch(() => null))) return OUTPUT;

  console.log("Exporting the web app");
  writePublicFiles(join(PROJECT, "public"));
  await promisify(execFile)(
    process.execPath,
    [createRequire(PROJECT).resolve("expo/bin/cli"), "export", "--platform", "web"],
    {
      cwd: PROJECT,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_PUBLIC_API_URL: undefined,
      },
    },
  );
  await writeFile(STAMP, sources);
  return OUTPUT;
}
