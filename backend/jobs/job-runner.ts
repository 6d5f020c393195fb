import { EventEmitter } from "node:events";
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
import { repeat } from "../repeat";
import { jobs } from "./jobs";
import { Presence, PRESENCE_INTERVAL_MS } from "./presence";

const JOBS_AT_ONCE = 4;
const RESTART_AFTER_MS = 2_000;

/** Runs jobs until the function that it resolves to is called. */
export async function startJobs(context: ServerContext, pgPool: pg.Pool): Promise<() => Promise<void>> {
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
  const report = (err: unknown): void => context.log.error({ err }, "Background jobs are interrupted");
  const runOnce = (): Promise<void> => runUntilStopped(options, new Presence(pgPool), report, stopping.signal);
  const running = repeat(() => runOnce().catch(report), RESTART_AFTER_MS, stopping.signal);
  return async () => {
    stopping.abort();
    await Promise.all([running, context.workers.close()]);
  };
}

/** A runner also ends by itself, when the database stays away. */
async function runUntilStopped(
  options: RunnerOptions,
  presence: Presence,
  report: (error: unknown) => void,
  signal: AbortSignal,
): Promise<void> {
  const ended = new AbortController();
  const state = { id: "", jobsUnderWay: 0, hasWorked: false };
  const events: WorkerEvents = new EventEmitter();
  events.on("pool:create", ({ workerPool }) => (state.id = workerPool.id));
  events.on("job:start", () => state.jobsUnderWay++);
  events.on("job:complete", () => Object.assign(state, { jobsUnderWay: state.jobsUnderWay - 1, hasWorked: true }));
  events.on("stop", () => ended.abort());
  const runner = await run({ ...options, events });

  function renew(): Promise<void> {
    // The outcome of a job that has just ended may not be written yet.
    const isIdle = state.jobsUnderWay === 0 && !state.hasWorked;
    state.hasWorked = false;
    return presence.renew(state.id, isIdle).catch(report);
  }
  await repeat(renew, PRESENCE_INTERVAL_MS, AbortSignal.any([signal, ended.signal]));
  if (!ended.signal.aborted) await runner.stop().catch(report);
  presence.end();
}
