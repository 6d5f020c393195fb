import { OperatorError } from "../command";

const NETWORK_CODES = /^(ECONNREFUSED|ECONNRESET|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EHOSTUNREACH|EPIPE)$/;
// SQLSTATE: connection exceptions, too many connections, not accepting any, a timeout, shutting down or starting up.
const UNAVAILABLE_STATES = /^(08...|53300|55000|57014|57P0[1-3])$/;
// node-postgres gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a conn)/;

export function errorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const code = errorCode(error);
  return (
    NETWORK_CODES.test(code) ||
    UNAVAILABLE_STATES.test(code) ||
    (error instanceof Error && LOST_CONNECTION.test(error.message))
  );
}

/** Turns a fault in setting up PostgreSQL into one line that says what to do. Any other error is returned as it is. */
export function explainSetupFault(error: unknown): unknown {
  const advice = error instanceof Error ? adviceFor(error) : undefined;
  return advice ? new OperatorError(advice) : error;
}

function adviceFor(error: Error): string | undefined {
  const code = errorCode(error);
  if (isDatabaseUnavailable(error) || code === "ENOENT") {
    return "PostgreSQL does not answer: start it, or set DATABASE_URL to a running server.";
  }
  if (code.startsWith("28") || error.message.startsWith("SASL")) {
    return `PostgreSQL refused the sign-in (${error.message}): make a role with "sudo -u postgres createuser --superuser $USER", or put one in DATABASE_URL.`;
  }
  if (code === "3D000") return `PostgreSQL says ${error.message}: create it with createdb, or correct DATABASE_URL.`;
  if (code === "42501") {
    return `PostgreSQL says ${error.message}: use a superuser role, or have one create the database with the extension postgis.`;
  }
  if ((code === "0A000" || code === "58P01") && error.message.includes("postgis")) {
    return "PostGIS is missing: install it for your PostgreSQL (Debian: postgresql-15-postgis-3; Homebrew: postgis).";
  }
  return undefined;
}
