import { execFile } from "node:child_process";
import { cp, readFile, symlink } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { scratchFolder } from "./scratch-folder";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Generates a project's native folders outside the checkout. Gives the function that reads their files. */
export async function prebuild(project: "app" | "watch") {
  const scratch = scratchFolder();
  for (const path of [`${project}/package.json`, `${project}/app.config.ts`, "app/src/assets"]) {
    await cp(join(ROOT, path), join(scratch, path), { recursive: true });
  }
  await symlink(join(ROOT, "node_modules"), join(scratch, "node_modules"));

  const cwd = join(scratch, project);
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const command = [join(ROOT, "node_modules/expo/bin/cli"), "prebuild", "--no-install"];
  await promisify(execFile)(process.execPath, command, { cwd, env });
  return (path: string) => readFile(join(cwd, path), "utf8");
}
