import { setTimeout as sleep } from "node:timers/promises";

/** Does `work` with a pause after each time, until the signal is aborted. */
export async function repeat(work: () => Promise<unknown>, pauseMs: number, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await work();
    await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
  }
}
