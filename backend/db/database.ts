import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from "kysely";
import pg from "pg";
import type { Tables } from "./tables";

/** Tables and columns are snake_case in SQL and camelCase in code. */
export type Db = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 5_000;

// A calendar day has no zone, so it stays text.
pg.types.setTypeParser(pg.types.builtins.DATE, (day) => day);

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection fails its query and is replaced. Unheard, its error event would also end the process.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return pool;
}

export function createDb(pool: PostgresPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
