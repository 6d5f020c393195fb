import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { StorageConfig } from "@gratweg/backend/config";
import { dropDatabase, ensureDatabase } from "./database";

export interface ScratchStorage {
  config: StorageConfig;
  remove(): Promise<void>;
}

/** An empty database and data folder for one test file or benchmark. */
export async function createScratchStorage(): Promise<ScratchStorage> {
  const name = `gratweg_scratch_${randomBytes(6).toString("hex")}`;
  const config = { DATABASE_URL: await ensureDatabase(name), DATA_DIR: await mkdtemp(join(tmpdir(), "gratweg-")) };
  return {
    config,
    remove: async () => {
      await dropDatabase(name);
      await rm(config.DATA_DIR, { recursive: true, force: true });
    },
  };
}
