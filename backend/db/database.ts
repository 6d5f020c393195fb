import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from "kysely";
import pg from "pg";
import type { Tables } from "./tables";

/** Tables and columns are snake_case in SQL and camelCase in code. */
export type Db = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 5_000;
// The job runner keeps two.
const SERVING_CONNECTIONS = 12;

// A calendar day has no zone, so it stays text.
pg.types.setTypeParser(pg.types.builtins.DATE, (day) => day);

export function createPool(databaseUrl: string, options?: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, ...options });
  // A lost connection fails its query and is replaced. Unheard, its error event would also end the process.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return pool;
}

/** No query waits for good behind a lock, and a server that vanishes keeps none of its own. */
export function createServingPool(databaseUrl: string): pg.Pool {
  return createPool(databaseUrl, {
    max: SERVING_CONNECTIONS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    onConnect: (client) =>
      client.query("set statement_timeout = '30s'; set idle_in_transaction_session_timeout = '2min'"),
  });
}

export function createDb(pool: PostgresPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
