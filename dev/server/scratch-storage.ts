import { randomBytes } from "node:crypto";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { StorageConfig } from "@gratweg/backend/config";
import { dropDatabase, ensureDatabase } from "./database";

export interface ScratchStorage {
  config: StorageConfig;
  remove(): Promise<void>;
}

/** A database and data folder for one test file or benchmark: empty, or a copy of some that are not in use. */
export async function createScratchStorage(original?: StorageConfig): Promise<ScratchStorage> {
  const name = `gratweg_scratch_${randomBytes(6).toString("hex")}`;
  const template = original && new URL(original.DATABASE_URL).pathname.slice(1);
  const config = {
    DATABASE_URL: await ensureDatabase(name, template),
    DATA_DIR: await mkdtemp(join(tmpdir(), "gratweg-")),
  };
  if (original) await cp(original.DATA_DIR, config.DATA_DIR, { recursive: true });
  return {
    config,
    remove: async () => {
      await dropDatabase(name);
      await rm(config.DATA_DIR, { recursive: true, force: true });
    },
  };
}
