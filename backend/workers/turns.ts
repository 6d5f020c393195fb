import { Refusal } from "@gratweg/core/contract/refusal";
import type { Caller } from "./callers";

const LONGEST_WAIT_MS = 2_000;
/** For each place. The least lets one map view's tiles queue, however slow the last were. */
const WAITING = { least: 8, most: 128 };
const WEIGHT_OF_LATEST = 0.1;

export function serverBusy(): Refusal {
  return new Refusal(503, "busy", "The server is busy. Please try again in a moment.");
}

/** Lets so much work run at once, in order. Work that would wait long is refused at once instead of late. */
export class Turns {
  private readonly waiting: (() => void)[] = [];
  private running = 0;
  private usualMs = 0;

  constructor(readonly places: number) {}

  /** `work` is dropped if its caller has left by the time of its turn. */
  async take<Result>(work: () => Promise<Result>, caller?: Caller): Promise<Result> {
    if (this.running < this.places) this.running++;
    else if (this.isFull()) throw serverBusy();
    else await new Promise<void>((resolve) => this.waiting.push(resolve));
    try {
      if (caller?.destroyed) throw serverBusy();
      const startedAt = performance.now();
      const result = await work();
      this.usualMs += WEIGHT_OF_LATEST * (performance.now() - startedAt - this.usualMs);
      return result;
    } finally {
      const next = this.waiting.shift();
      if (next) next();
      else this.running--;
    }
  }

  private isFull(): boolean {
    const ahead = this.waiting.length / this.places;
    return ahead >= WAITING.most || (ahead >= WAITING.least && ahead * this.usualMs > LONGEST_WAIT_MS);
  }
}
