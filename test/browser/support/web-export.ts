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

async function fingerprintSources(name) {
  const paths = await glob(["{app,core,dev/app}/**", `{${name},dev/${name}}/**`, "package-lock.json"], {
    cwd: ROOT,
    ignore: ["**/{node_modules,__tests__}/**", "{app,watch,dev/*}/{dist,public,ios,android}/**", "app/src/test/**"],
  });
  const hash = createHash("sha256");
  for (const path of paths.sort()) hash.update(path).update(await readFile(join(ROOT, path)));
  return hash.digest("hex");
}

/** The folder with the web build of the app's or the watch's dev entry, exported again only when a source has changed. */
export async function exportWebApp(name = "app") {
  const project = join(ROOT, `dev/${name}/`);
  const [output, stamp] = [join(project, "dist"), join(project, "dist/.sources")];
  const sources = await fingerprintSources(name);
  if (sources === (await readFile(stamp, "utf8").catch(() => null))) return output;

  console.log(`Exporting the ${name} for the web`);
  if (name === "app") writePublicFiles(join(project, "public"));
  await promisify(execFile)(
    process.execPath,
    [createRequire(project).resolve("expo/bin/cli"), "export", "--platform", "web"],
    {
      cwd: project,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_PUBLIC_API_URL: undefined,
      },
    },
  );
  await writeFile(stamp, sources);
  return output;
}
