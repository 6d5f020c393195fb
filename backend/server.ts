import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { ALPINE_TIME_ZONE } from "@gratweg/core/time/clock";
import { OperatorError } from "./command";
import type { ServerConfig } from "./config";
import type { ServerContext } from "./context";
import { createDb, createPool } from "./db/database";
import { migrate } from "./db/migrate";
import { Keyring } from "./encryption/keyring";
import { createApp } from "./http/app";
import { startJobs } from "./jobs/job-runner";
import { createLog } from "./log";
import { PackLoader } from "./packs/pack-loader";
import type { ServerServices } from "./services";
import { createRequestWorkers } from "./workers/workers";

const SHUTDOWN_GRACE_MS = 10_000;
// Longer than the idle time of common proxies, so that they close first and never reuse a dying connection.
const KEEP_ALIVE_MS = 65_000;
// Node's five minutes would cut off a large upload.
const REQUEST_TIMEOUT_MS = 3_600_000;

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Picks up an import at once, instead of within a second. */
  refreshPacks(): Promise<void>;
  close(): Promise<void>;
}

export async function startServer(
  config: ServerConfig,
  services: ServerServices,
  webAppDirectory?: string,
): Promise<RunningServer> {
  // The opening_hours library reads the process's zone.
  process.env.TZ = ALPINE_TIME_ZONE;

  const log = createLog(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL);
  const db = createDb(pool);
  await migrate(db);
  const keys = await Keyring.open(db, config.ENCRYPTION_KEY);

  const loader = new PackLoader(db, config.DATA_DIR, (problem) => log.error(problem));
  await loader.refresh();
  const stopFollowing = new AbortController();
  const following = loader.follow(stopFollowing.signal);

  const workers = createRequestWorkers(loader.packs, log);
  const context: ServerContext = { config, services, db, keys, log, workers, packs: loader.packs };
  const stopJobs = await startJobs(context, pool);
  const http = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    createApp(context, webAppDirectory),
  );

  return {
    port: await listen(http, config),
    context,
    refreshPacks: () => loader.refresh(),
    close: async () => {
      await drain(http);
      stopFollowing.abort();
      await Promise.all([following, stopJobs(), workers.close()]);
      await db.destroy();
    },
  };
}

async function listen(http: Server, { HOST, PORT }: ServerConfig): Promise<number> {
  await once(http.listen(PORT, HOST), "listening").catch((error: unknown) => {
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${String(error)}). Set another PORT or HOST.`);
  });
  return (http.address() as AddressInfo).port;
}

async function drain(http: Server): Promise<void> {
  const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(http.close(), "close");
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}
