import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { createPool } from "@gratweg/backend/db/database";
import { errorCode, explainSetupFault } from "@gratweg/backend/db/database-faults";
import pg from "pg";

// Linux lets a user's own role in through this socket, but asks for a password over TCP.
const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";
const DUPLICATE_DATABASE = "42P04";

function serverUrl(): string {
  const socket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? `?host=${LINUX_SOCKET_DIRECTORY}` : "";
  return (
    process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres${socket}`
  );
}

export async function runOnServer(statement: string): Promise<void> {
  const pool = createPool(serverUrl());
  try {
    await pool.query(statement);
  } catch (error) {
    throw explainSetupFault(error);
  } finally {
    await pool.end();
  }
}

/** Creates the database beside the one in DATABASE_URL unless it exists, and returns its address. */
export async function ensureDatabase(name: string, template: string = "template1"): Promise<string> {
  try {
    await runOnServer(`create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`);
  } catch (error) {
    if (errorCode(error) !== DUPLICATE_DATABASE) throw error;
  }
  const url = new URL(serverUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return runOnServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
