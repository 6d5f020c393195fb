import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";

export interface Attempt {
  /** From 1. A job that throws, or whose server is killed, runs again after a growing wait. */
  number: number;
  /** Aborted when the server stops. Throw then, and the next server carries on. */
  signal: AbortSignal;
}

/** Work that outlives a request. It may run twice, and its payload is stored in the clear, so it holds only ids. */
export interface Job<Payload extends Record<`${string}Id`, string> = Record<never, never>> {
  name: string;
  /** A crontab pattern in UTC. One of the servers then runs the job by itself, with no payload. */
  schedule?: string;
  run(context: ServerContext, payload: Payload, attempt: Attempt): Promise<void>;
}

/** In a transaction, the job exists only once that commits. Jobs of one `queue` run one after the other. */
export async function enqueue<Payload extends Record<`${string}Id`, string>>(
  db: Db,
  { name }: Job<Payload>,
  payload: Payload,
  queue: string | null = null,
): Promise<void> {
  await sql`select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, ${queue})`.execute(db);
}
