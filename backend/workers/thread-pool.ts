import type { Transferable } from "node:worker_threads";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { Logger } from "pino";
import { Piscina } from "piscina";
import type { Packs } from "../packs/packs";
import type { TaskOrder, TaskOutcome } from "./run-task";
import type { Task } from "./task";

const RENEWAL_CHECK_MS = 60_000;
// A thread that runs out of memory fails its task alone.
const HEAP_LIMIT = { maxOldGenerationSizeMb: 768 };

type Pool = Piscina<TaskOrder, TaskOutcome>;

interface PoolOptions {
  maxThreads: number;
  /** After so long without work, a thread gives its memory back. */
  idleTimeout: number;
  niceIncrement: number;
  /** A task that runs longer is ended with its thread. */
  taskTimeoutMs: number;
}

/** Threads that run tasks on the packs in force. */
export class ThreadPool {
  private pool: Pool;
  private readonly versionsSent = new Set<string>();
  private readonly renewing = setInterval(() => void this.renewIfOutdated(), RENEWAL_CHECK_MS).unref();
  private isKeptWarm = false;
  private isClosed = false;

  constructor(
    private readonly packs: Packs,
    private readonly log: Logger,
    private readonly options: PoolOptions,
  ) {
    this.pool = this.createPool();
  }

  /** What `transferList` names of the input, such as a stream, moves to the thread instead of being copied. */
  async run<Input, Result>(
    { name }: Task<Input, Result>,
    input: Input,
    { transferList }: { transferList?: Transferable[] } = {},
  ): Promise<Result> {
    const overdue = new AbortController();
    const timer = setTimeout(() => overdue.abort(), this.options.taskTimeoutMs);
    // An input that has moved cannot be sent a second time.
    const wanted = transferList ? this.packs.list().map((pack) => pack.name) : [];
    try {
      for (;;) {
        const order = { name, input, packs: this.packsToSend(wanted) };
        const outcome = await this.pool.run(order, { transferList, signal: overdue.signal });
        if ("result" in outcome) return outcome.result as Result;
        if ("refusal" in outcome) throw new Refusal(...outcome.refusal);
        wanted.push(...outcome.missingPacks);
      }
    } catch (error) {
      throw overdue.signal.aborted ? new Error(`The task ${name} took too long, and was ended`) : error;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Starts all threads now, so that no call waits for one to load. */
  warmUp(): Promise<void> {
    this.isKeptWarm = true;
    return this.startThreads(this.pool);
  }

  close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.renewing);
    return this.pool.destroy();
  }

  private createPool(): Pool {
    const { taskTimeoutMs, ...threads } = this.options;
    return new Piscina<TaskOrder, TaskOutcome>({
      filename: new URL("./thread.js", import.meta.url).href,
      minThreads: 0,
      resourceLimits: HEAP_LIMIT,
      closeTimeout: taskTimeoutMs,
      recordTiming: false,
      ...threads,
    }).on("error", (err: unknown) => this.log.error({ err }, "A worker thread failed"));
  }

  private packsToSend(wanted: string[]): TaskOrder["packs"] {
    return this.packs.list().map((pack) => {
      if (!wanted.includes(pack.name)) return { name: pack.name, version: pack.version };
      this.versionsSent.add(pack.version);
      return pack;
    });
  }

  private async startThreads(pool: Pool): Promise<void> {
    const packs = this.packsToSend(this.packs.list().map(({ name }) => name));
    // A thread that cannot start shows with the first task.
    await Promise.allSettled(Array.from({ length: this.options.maxThreads }, () => pool.run({ packs })));
  }

  /** A replaced pack stays in memory until each thread has collected its garbage, which an idle one never does. */
  private async renewIfOutdated(): Promise<void> {
    const inForce = this.packs.list().map(({ version }) => version);
    if ([...this.versionsSent].every((version) => inForce.includes(version))) return;
    this.versionsSent.clear();
    const [outdated, renewed] = [this.pool, this.createPool()];
    if (this.isKeptWarm) await this.startThreads(renewed);
    if (this.isClosed) return renewed.destroy();
    this.pool = renewed;
    await outdated.close();
  }
}
