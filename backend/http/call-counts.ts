import type { IncrementResponse, Store } from "express-rate-limit";
import { addUses } from "../account/allowances";
import type { ServerContext } from "../context";

export const CALL_WINDOW_MS = 60_000;

interface Count {
  /** On all servers, as last heard. */
  shared: number;
  unshared: number;
  resetTime: Date;
}

/** Counts each caller's calls in memory, so that no call waits for the database. `share` joins the servers' counts. */
export class CallCounts implements Store {
  private readonly counts = new Map<string, Count>();

  constructor(private readonly context: Pick<ServerContext, "db" | "keys" | "services">) {}

  increment(key: string): IncrementResponse {
    const now = this.context.services.clock.now();
    let count = this.counts.get(key);
    if (!count || count.resetTime <= now) {
      count = { shared: 0, unshared: 0, resetTime: new Date(now.getTime() + CALL_WINDOW_MS) };
      this.counts.set(key, count);
    }
    return { totalHits: count.shared + ++count.unshared, resetTime: count.resetTime };
  }

  decrement(key: string): void {
    const count = this.counts.get(key);
    if (count) count.unshared--;
  }

  resetKey(key: string): void {
    this.counts.delete(key);
  }

  /** While the database is away, each server goes on counting by itself. */
  async share(): Promise<void> {
    const { db, keys, services } = this.context;
    const now = services.clock.now();
    for (const [key, { resetTime }] of this.counts) if (resetTime <= now) this.counts.delete(key);
    const news = [...this.counts]
      .filter(([, { unshared }]) => unshared !== 0)
      .map(([key, count]) => ({
        count,
        subjectHash: keys.lookup.hash("caller", key),
        used: count.unshared,
        expiresAt: count.resetTime,
      }));
    if (news.length === 0) return;
    const totals = await addUses(db, "calls", news, now);
    for (const [index, { count, used }] of news.entries()) {
      count.unshared -= used;
      count.shared = totals[index]!.used;
      count.resetTime = totals[index]!.expiresAt;
    }
  }
}
