import { createHash, randomBytes } from "node:crypto";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { packDirectory, packsDirectory } from "./pack-files";
import type { PackRecord } from "./pack-repository";

/**
 * An import's hold on the folder of packs. What it makes there carries the mark of its database, and it removes nothing
 * else: an import into a second database, or into the wrong one, must not delete the packs that a server is using.
 */
export class PackFolder {
  readonly scratchDirectory: string;
  private readonly mark: string;
  private readonly made: string[] = [];

  constructor(
    readonly dataDir: string,
    databaseName: string,
  ) {
    this.mark = createHash("sha256").update(databaseName).digest("hex").slice(0, 8);
    this.scratchDirectory = join(packsDirectory(dataDir), `scratch-${this.mark}`);
  }

  /** Runs before an import and not after it, since servers read a replaced pack until they have loaded the new one. */
  async prepare(inForce: PackRecord[]): Promise<void> {
    const root = packsDirectory(this.dataDir);
    await mkdir(root, { recursive: true });
    const kept = new Set(inForce.map((record) => packDirectory(this.dataDir, record)));
    const paths = (await readdir(root)).map((name) => join(root, name));
    await removeAll(paths.filter((path) => path.endsWith(`-${this.mark}`) && !kept.has(path)));
    await mkdir(this.scratchDirectory);
  }

  async makePack(name: string, importedAt: Date): Promise<{ record: PackRecord; directory: string }> {
    const record = { name, version: `${randomBytes(6).toString("hex")}-${this.mark}`, importedAt };
    const directory = packDirectory(this.dataDir, record);
    await mkdir(directory);
    this.made.push(directory);
    return { record, directory };
  }

  removeMadePacks(): Promise<void> {
    return removeAll(this.made);
  }

  removeScratch(): Promise<void> {
    return removeAll([this.scratchDirectory]);
  }
}

async function removeAll(paths: string[]): Promise<void> {
  await Promise.all(paths.map((path) => rm(path, { recursive: true, force: true })));
}
