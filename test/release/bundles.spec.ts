import { readFile } from "node:fs/promises";
import { join, relative, resolve } from "node:path";
import { expect, test } from "@playwright/test";
import { glob } from "tinyglobby";
import { scratchFolder } from "../support/scratch-folder";
import { npm, ROOT } from "./npm";

const NOT_SHIPPED = /^(dev|test|bench|app\/src\/test)\/|\/__tests__\//;

/** The project's own files in a folder of bundles, by their paths from the root. */
async function sourcesIn(folder: string) {
  const sources = [];
  for (const path of await glob("**/*.js.map", { cwd: folder, absolute: true })) {
    sources.push(...JSON.parse(await readFile(path, "utf8")).sources);
  }
  // Metro counts from the root, and esbuild from the bundle.
  return sources
    .map((source) => (source.startsWith("/") ? source.slice(1) : relative(ROOT, resolve(folder, source))))
    .filter((source) => !source.includes("node_modules/"));
}

function expectOnlyShippedCode(sources: string[], entry: string) {
  expect(sources).toContain(entry);
  expect(sources.filter((source) => NOT_SHIPPED.test(source))).toEqual([]);
}

test("the server's bundles hold no stand-in or test", async () => {
  expectOnlyShippedCode(await sourcesIn(join(ROOT, "backend/dist")), "backend/main.ts");
});

// The phone bundles also catch imports that only the web accepts.
for (const [project, platform] of [
  ["app", "web"],
  ["app", "ios"],
  ["app", "android"],
  ["watch", "android"],
]) {
  test(`the ${project}'s ${platform} bundle holds no stand-in or test`, async () => {
    const folder = scratchFolder();
    // Hermes' compiler does not run on Arm.
    const options = ["--platform", platform, "--source-maps", "--no-bytecode", "--output-dir", folder];
    await npm(["exec", "--workspace", `@gratweg/${project}`, "--", "expo", "export", ...options]);

    expectOnlyShippedCode(await sourcesIn(folder), `${project}/index.ts`);
  });
}
