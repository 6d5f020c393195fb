import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from "graphile-worker";
import type pg from "pg";
import type { ServerContext } from "../context";
import { createJobWorkers } from "../workers/workers";
import { beat, HEARTBEAT_MS } from "./heartbeat";
import { jobs } from "./jobs";

const JOBS_AT_ONCE = 4;

/** Runs jobs until the function that it resolves to is called. They get threads of their own, so no request waits. */
export async function startJobs(server: ServerContext, pgPool: pg.Pool): Promise<() => Promise<void>> {
  const context = { ...server, workers: createJobWorkers(server.packs, server.log) };
  const stopping = new AbortController();
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload, helpers) => job.run(context, payload as never, { number: helpers.job.attempts, signal: stopping.signal }),
  ]);
  const options: RunnerOptions = {
    pgPool,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    // Only in a batch is a job's outcome retried. Written singly, a lost connection at that moment ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      context.log[`${level}` === "error" && !stopping.signal.aborted ? "error" : "debug"](message);
    }),
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  };
  await runMigrations({ ...options });
  const running = keepRunning(context, options, stopping.signal);
  return async () => {
    stopping.abort();
    await Promise.all([running, context.workers.close()]);
  };
}

/** A runner ends by itself when the database stays away, so it is started again. */
async function keepRunning({ db, log }: ServerContext, options: RunnerOptions, signal: AbortSignal): Promise<void> {
  const report = (err: unknown): void => log.error({ err }, "Background jobs are interrupted");
  const pause = (): Promise<void> => sleep(HEARTBEAT_MS, undefined, { signal }).catch(() => undefined);
  while (!signal.aborted) {
    const pool = { id: "", hasStopped: false };
    const events: WorkerEvents = new EventEmitter();
    events.on("pool:create", ({ workerPool }) => (pool.id = workerPool.id));
    events.on("stop", () => (pool.hasStopped = true));
    const runner = await run({ ...options, events }).catch(report);
    do {
      if (runner) await beat(db, pool.id).catch(report);
      await pause();
    } while (runner && !pool.hasStopped && !signal.aborted);
    if (!pool.hasStopped) await runner?.stop().catch(report);
  }
}
