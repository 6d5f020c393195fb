import type { Socket } from "node:net";
import { getHealth } from "@gratweg/core/contract/health";
import type { RequestHandler } from "express";
import type pg from "pg";
import type { Caller } from "../workers/callers";
import { serverBusy } from "../workers/turns";

/** Both must be passed: a burst of quick calls refuses nobody, and nor does a pause of the process. */
const FULL_QUEUE = { calls: 64, ms: 100 };
const MAX_WAITING_QUERIES = 200;
const MAX_ACCEPTING_MS = 5;

/**
 * Begins one call in each round of the event loop, and refuses what the request thread or the database cannot get to
 * soon. Node accepts one connection a round, so in long rounds new callers would wait unseen, and for many seconds.
 */
export function shedOverload(pool: Pick<pg.Pool, "waitingCount">): RequestHandler {
  const waiting: { since: number; caller: Caller; begin: () => void }[] = [];
  const connections = new WeakSet<Socket>();
  let [isRoundTaken, isAccepting] = [false, false];
  let acceptingSince: number | undefined;

  function nextRound(): void {
    const mayWait = isAccepting && performance.now() - (acceptingSince ??= performance.now()) < MAX_ACCEPTING_MS;
    isAccepting = false;
    isRoundTaken = waiting.length > 0;
    if (isRoundTaken) setImmediate(nextRound);
    if (isRoundTaken && mayWait) return;
    acceptingSince = undefined;
    const call = waiting.shift();
    if (!call?.caller.destroyed) call?.begin();
  }

  return (request, response, next) => {
    isAccepting ||= !connections.has(request.socket);
    connections.add(request.socket);
    const isQueueFull = waiting.length >= FULL_QUEUE.calls && performance.now() - waiting[0]!.since > FULL_QUEUE.ms;
    if (isQueueFull || pool.waitingCount > MAX_WAITING_QUERIES) {
      // A supervisor would restart a server that is only busy.
      next(request.path === getHealth.path ? undefined : serverBusy());
    } else if (isRoundTaken) {
      waiting.push({ since: performance.now(), caller: response, begin: next });
    } else {
      isRoundTaken = true;
      setImmediate(nextRound);
      next();
    }
  };
}
