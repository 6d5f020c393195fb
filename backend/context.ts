import type { Logger } from "pino";
import type { ServerConfig } from "./config";
import type { Db } from "./db/database";
import type { Keyring } from "./encryption/keyring";
import type { Packs } from "./packs/packs";
import type { ServerServices } from "./services";
import type { Workers } from "./workers/workers";

/** What each domain's router is built from. */
export interface ServerContext {
  config: ServerConfig;
  services: ServerServices;
  db: Db;
  keys: Keyring;
  packs: Packs;
  workers: Workers;
  log: Logger;
}
