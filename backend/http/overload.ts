import { getHealth } from "@gratweg/core/contract/health";
import type { RequestHandler } from "express";
import type pg from "pg";
import { serverBusy } from "../workers/turns";

/** Of one round of the event loop. A single slow call, or a pause of the process, refuses nobody. */
const FULL_ROUND = { calls: 64, ms: 100 };
const MAX_WAITING_QUERIES = 200;

/** Refuses what the request thread or the database cannot get to soon, so that what is taken is still answered fast. */
export function shedOverload(pool: Pick<pg.Pool, "waitingCount">): RequestHandler {
  const round = { calls: 0, startedAt: 0 };
  return (request, _response, next) => {
    if (round.calls++ === 0) {
      round.startedAt = performance.now();
      setImmediate(() => (round.calls = 0));
    }
    const isRoundFull = round.calls > FULL_ROUND.calls && performance.now() - round.startedAt > FULL_ROUND.ms;
    const isOverloaded = isRoundFull || pool.waitingCount > MAX_WAITING_QUERIES;
    // A supervisor would restart a server that is only busy.
    next(isOverloaded && request.path !== getHealth.path ? serverBusy() : undefined);
  };
}
