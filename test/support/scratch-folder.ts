import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

let root: string | undefined;

/** An empty folder, which is removed when the process ends. */
export function scratchFolder() {
  if (!root) {
    const created = (root = mkdtempSync(join(tmpdir(), "gratweg-files-")));
    const remove = () => rmSync(created, { recursive: true, force: true });
    process.once("exit", remove);
    // Vitest ends its workers with a signal, which by itself runs no exit handler.
    process.once("SIGTERM", () => {
      remove();
      process.kill(process.pid);
    });
  }
  return mkdtempSync(join(root, "folder-"));
}

export function scratchFile(name: string, contents: string | Uint8Array = "") {
  const path = join(scratchFolder(), name);
  writeFileSync(path, contents);
  return path;
}
