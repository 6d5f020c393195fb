import { sql } from "kysely";
import type { Db } from "../db/database";

export const HEARTBEAT_MS = 10_000;
const DEAD_AFTER = sql`interval '40 seconds'`;

/** Says that this runner lives, and frees the jobs of those that fell silent. graphile-worker would wait four hours. */
export async function beat(db: Db, runnerId: string): Promise<void> {
  await sql`insert into job_runners values (${runnerId}, now()) on conflict (id) do update set seen_at = now()`.execute(
    db,
  );
  await sql`delete from job_runners where seen_at < now() - ${DEAD_AFTER}`.execute(db);
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - ${DEAD_AFTER} and locked_by not in (select id from job_runners)
    ))
  `.execute(db);
}
