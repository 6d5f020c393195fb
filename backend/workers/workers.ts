import { availableParallelism } from "node:os";
import type { Transferable } from "node:worker_threads";
import type { Logger } from "pino";
import type { Packs } from "../packs/packs";
import type { Caller } from "./callers";
import type { Task } from "./task";
import { ThreadPool } from "./thread-pool";
import { Turns } from "./turns";

// Each thread has its own search state and terrain cache, so memory bounds their number. More cores want more servers.
const CORES = Math.min(availableParallelism(), 6);

interface RunOptions {
  /** The call's `response`. A task that is still waiting when its caller leaves is dropped. */
  caller?: Caller;
  transferList?: Transferable[];
}

export interface Workers {
  run<Input, Result>(task: Task<Input, Result>, input: Input, options?: RunOptions): Promise<Result>;
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

export function createRequestWorkers(packs: Packs, log: Logger, niceIncrement = 0): Workers {
  const routing = new Turns(Math.max(2, Math.floor(CORES / 2)));
  const others = new Turns(Math.max(2, CORES - 1));
  const long = new Turns(Math.ceil(others.places / 2));
  const maxThreads = routing.places + others.places;
  const threads = new ThreadPool(packs, log, {
    maxThreads,
    niceIncrement,
    idleTimeout: Infinity,
    taskTimeoutMs: 90_000,
  });
  return {
    run<Input, Result>(task: Task<Input, Result>, input: Input, { caller, transferList }: RunOptions = {}) {
      const work = (): Promise<Result> => threads.run(task, input, { transferList });
      if (task.lane === "routing") return routing.take(work, caller);
      return task.lane === "long" ? long.take(() => others.take(work, caller), caller) : others.take(work, caller);
    },
    warmUp: () => threads.warmUp(),
    close: () => threads.close(),
  };
}

/** Jobs have threads of their own, so that no request waits for one. */
export function createJobWorkers(packs: Packs, log: Logger, niceIncrement: number): Workers {
  const maxThreads = CORES > 2 ? 2 : 1;
  return new ThreadPool(packs, log, { maxThreads, niceIncrement, idleTimeout: 300_000, taskTimeoutMs: 1_800_000 });
}
