import { ALPINE_TIME_ZONE } from "@gratweg/core/time/clock";
import type { ServerConfig } from "./config";
import type { ServerContext } from "./context";
import { createDb, createPool, createServingPool } from "./db/database";
import { migrate } from "./db/migrate";
import { Keyring } from "./encryption/keyring";
import { createApp } from "./http/app";
import { CallCounts } from "./http/call-counts";
import { startHttpServer } from "./http/http-server";
import { shedOverload } from "./http/overload";
import { limitRate } from "./http/rate-limit";
import { startJobs } from "./jobs/job-runner";
import { createLog } from "./log";
import { PackLoader } from "./packs/pack-loader";
import { repeat } from "./repeat";
import type { ServerServices } from "./services";
import { createJobWorkers, createRequestWorkers } from "./workers/workers";

const SHARE_COUNTS_MS = 1_000;

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Picks up an import at once, instead of within a second. */
  refreshPacks(): Promise<void>;
  close(): Promise<void>;
}

interface ThreadOptions {
  /** Ranks worker threads below the one that every call passes through, and jobs as far below those. */
  niceness?: number;
  /** Loads them before the first call is taken, instead of when each is first needed. */
  isWarmedUp?: boolean;
}

export async function startServer(
  config: ServerConfig,
  services: ServerServices,
  webAppDirectory?: string,
  { niceness = 0, isWarmedUp = false }: ThreadOptions = {},
): Promise<RunningServer> {
  // The opening_hours library reads the process's zone.
  process.env.TZ = ALPINE_TIME_ZONE;

  const log = createLog(config.LOG_LEVEL);
  const unhurried = createDb(createPool(config.DATABASE_URL));
  await migrate(unhurried).finally(() => unhurried.destroy());
  const pool = createServingPool(config.DATABASE_URL);
  const db = createDb(pool);
  const keys = await Keyring.open(db, config.ENCRYPTION_KEY);

  const loader = new PackLoader(db, config.DATA_DIR, (problem) => log.error(problem));
  await loader.refresh();
  const stopping = new AbortController();
  const following = loader.follow(stopping.signal);

  const workers = createRequestWorkers(loader.packs, log, niceness);
  if (isWarmedUp) await workers.warmUp();
  const context: ServerContext = { config, services, db, keys, log, workers, packs: loader.packs };
  const stopJobs = await startJobs({ ...context, workers: createJobWorkers(loader.packs, log, 2 * niceness) }, pool);

  const counts = new CallCounts(context);
  const sharing = repeat(() => counts.share().catch(() => undefined), SHARE_COUNTS_MS, stopping.signal);
  const gates = [shedOverload(pool)];
  if (config.RATE_LIMIT_PER_MINUTE > 0) gates.unshift(limitRate(config.RATE_LIMIT_PER_MINUTE, counts));
  const http = await startHttpServer(createApp(context, webAppDirectory, gates), config);

  return {
    port: http.port,
    context,
    refreshPacks: () => loader.refresh(),
    close: async () => {
      await http.drain();
      stopping.abort();
      await Promise.all([following, sharing, stopJobs(), workers.close()]);
      await db.destroy();
    },
  };
}
