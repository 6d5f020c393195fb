import type pg from "pg";

export const PRESENCE_INTERVAL_MS = 1_000;

// A job taken within the last seconds may not have begun, nor its runner have shown itself.
const FREE_ABANDONED_JOBS = `
  select graphile_worker.force_unlock_workers(array_agg(locked_by))
  from graphile_worker.jobs
  where locked_at < now() - interval '2 seconds'
    and (locked_by <> $1 or $2)
    and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
  having count(*) > 0
`;

/**
 * Shows that a runner lives by a lock, which PostgreSQL drops with its connection: at once if the process dies, and
 * after 40 silent seconds if its machine does. graphile-worker alone would hold its jobs for four hours.
 */
export class Presence {
  private connection?: pg.PoolClient;

  constructor(private readonly pool: pg.Pool) {}

  /** Also frees the jobs of absent runners. An idle one frees its own: it took them as it lost its connection. */
  async renew(runnerId: string, isIdle: boolean): Promise<void> {
    try {
      if (!this.connection) {
        this.connection = await this.pool.connect();
        await this.connection.query("set idle_session_timeout = '40s'");
        await this.connection.query("select pg_advisory_lock(hashtextextended($1, 0))", [runnerId]);
      }
      await this.connection.query(FREE_ABANDONED_JOBS, [runnerId, isIdle]);
    } catch (error) {
      this.end();
      throw error;
    }
  }

  end(): void {
    this.connection?.release(true);
    this.connection = undefined;
  }
}
