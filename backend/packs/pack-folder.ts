import { createHash, randomBytes } from "node:crypto";
import { statSync } from "node:fs";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { hasOwnFiles, packDirectory, packsDirectory } from "./pack-files";
import type { PackRecord } from "./pack-repository";

const REPLACED_MARK = "replaced";
/** Ample for every server to load the packs of the whole Alps. */
const HANDOVER_MS = 10 * 60_000;

/**
 * An import's hold on the folder of packs. What it makes there carries the mark of its database, and it removes nothing
 * else: an import into a second database, or into the wrong one, must not delete the packs that a server is using.
 */
export class PackFolder {
  readonly scratchDirectory: string;
  private readonly mark: string;
  private readonly made: string[] = [];
  private readonly replaced: string[] = [];
  private inForce: PackRecord[] = [];

  constructor(
    readonly dataDir: string,
    databaseName: string,
  ) {
    this.mark = createHash("sha256").update(databaseName).digest("hex").slice(0, 8);
    // Its own, since an import that has lost its connection, and so its lock, may still be writing.
    this.scratchDirectory = join(packsDirectory(dataDir), `scratch-${this.newVersion()}`);
  }

  async prepare(inForce: PackRecord[]): Promise<void> {
    this.inForce = inForce;
    await mkdir(this.scratchDirectory, { recursive: true });
  }

  /** Runs before an import and not after it, since servers read a replaced pack until they have loaded the new one. */
  async removeLeftovers(): Promise<void> {
    const root = packsDirectory(this.dataDir);
    const kept = new Set([this.scratchDirectory, ...this.inForce.map((record) => packDirectory(this.dataDir, record))]);
    const paths = (await readdir(root)).map((name) => join(root, name));
    await removeAll(paths.filter((path) => path.endsWith(`-${this.mark}`) && !kept.has(path) && !isInHandover(path)));
  }

  async makePack(name: string, importedAt: Date): Promise<{ record: PackRecord; directory: string }> {
    const record = { name, version: this.newVersion(), importedAt };
    const directory = packDirectory(this.dataDir, record);
    await mkdir(directory);
    this.made.push(directory);
    const forerunner = this.inForce.find((pack) => pack.name === name);
    if (forerunner) this.replaced.push(packDirectory(this.dataDir, forerunner));
    return { record, directory };
  }

  /** Servers read terrain tiles as they need them, so an import that follows at once must leave those alone. */
  async markReplaced(): Promise<void> {
    for (const directory of this.replaced) {
      if (await hasOwnFiles(directory)) await writeFile(join(directory, REPLACED_MARK), "");
    }
  }

  removeMadePacks(): Promise<void> {
    return removeAll(this.made);
  }

  removeScratch(): Promise<void> {
    return removeAll([this.scratchDirectory]);
  }

  private newVersion(): string {
    return `${randomBytes(6).toString("hex")}-${this.mark}`;
  }
}

function isInHandover(directory: string): boolean {
  const mark = statSync(join(directory, REPLACED_MARK), { throwIfNoEntry: false });
  return mark !== undefined && Date.now() - mark.mtimeMs < HANDOVER_MS;
}

async function removeAll(paths: string[]): Promise<void> {
  await Promise.all(paths.map((path) => rm(path, { recursive: true, force: true })));
}
