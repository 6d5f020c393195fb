import { sql } from "kysely";
import type { Db } from "../db/database";

/**
 * PostGIS declares its functions so costly that PostgreSQL compiles their queries and starts parallel workers,
 * which takes longer than the queries themselves. This turns both off until the transaction ends.
 */
export async function planForGeometry(transaction: Db): Promise<void> {
  await sql`set local jit = off; set local max_parallel_workers_per_gather = 0`.execute(transaction);
}
