import { availableParallelism } from "node:os";
import type { Transferable } from "node:worker_threads";
import { Refusal } from "@gratweg/core/contract/refusal";
import { Piscina } from "piscina";
import type { Packs } from "../packs/packs";
import type { TaskOrder, TaskOutcome } from "./run-task";
import type { Task } from "./task";

const MAX_WAITING_TASKS = 256;

type Threads = ConstructorParameters<typeof Piscina>[0];

const REQUEST_THREADS: Threads = { maxThreads: Math.max(2, availableParallelism() - 1), idleTimeout: Infinity };

/** For jobs. A thread that runs out of memory fails its task alone, and an idle one gives its memory back. */
export const BACKGROUND_THREADS: Threads = {
  maxThreads: Math.ceil(availableParallelism() / 2),
  idleTimeout: 300_000,
  resourceLimits: { maxOldGenerationSizeMb: 768 },
};

export class Workers {
  private readonly pool: Piscina<TaskOrder, TaskOutcome>;

  constructor(
    private readonly packs: Packs,
    threads: Threads = REQUEST_THREADS,
  ) {
    this.pool = new Piscina({ filename: new URL("./thread.js", import.meta.url).href, minThreads: 0, ...threads });
  }

  /** What `transferList` names of the input, such as a stream, moves to the thread instead of being copied. */
  async run<Input, Result>(task: Task<Input, Result>, input: Input, transferList?: Transferable[]): Promise<Result> {
    if (this.pool.queueSize >= MAX_WAITING_TASKS) {
      throw new Refusal(503, "busy", "The server is busy. Please try again in a moment.");
    }
    const outcome = await this.pool.run({ name: task.name, input, packs: this.packs.list() }, { transferList });
    if ("refusal" in outcome) throw new Refusal(...outcome.refusal);
    return outcome.result as Result;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
