import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { globSync } from "tinyglobby";

const ROOT = fileURLToPath(new URL("../../", import.meta.url));

export function readSources(pattern) {
  const paths = globSync(pattern, { cwd: ROOT, absolute: true, ignore: ["**/{node_modules,dist,__tests__}/**"] });
  return paths.map((path) => readFileSync(path, "utf8"));
}

/** What the pattern's first group finds. */
export function captures(source, pattern) {
  return [...source.matchAll(pattern)].map(([, found]) => found);
}
