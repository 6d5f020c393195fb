import { availableParallelism } from "node:os";
import { Refusal } from "@gratweg/core/contract/refusal";
import { Piscina } from "piscina";
import type { Packs } from "../packs/packs";
import type { TaskOrder, TaskOutcome } from "./run-task";
import type { Task } from "./task";

const MAX_WAITING_TASKS = 256;

export class Workers {
  private readonly pool = new Piscina<TaskOrder, TaskOutcome>({
    filename: new URL("./thread.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(2, availableParallelism() - 1),
    idleTimeout: Infinity,
  });

  constructor(private readonly packs: Packs) {}

  async run<Input, Result>(task: Task<Input, Result>, input: Input): Promise<Result> {
    if (this.pool.queueSize >= MAX_WAITING_TASKS) {
      throw new Refusal(503, "busy", "The server is busy. Please try again in a moment.");
    }
    const outcome = await this.pool.run({ name: task.name, input, packs: this.packs.list() });
    if ("refusal" in outcome) throw new Refusal(...outcome.refusal);
    return outcome.result as Result;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
