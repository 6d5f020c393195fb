import { pino, type Logger } from "pino";
import type { ServerConfig } from "./config";
import { errorCode } from "./db/database-faults";

export function createLog(level: ServerConfig["LOG_LEVEL"]): Logger {
  return pino({
    level,
    // An error's other fields can hold a user's data: a failed row, a rejected address.
    serializers: {
      err: (error: unknown) => ({ code: errorCode(error), stack: error instanceof Error && error.stack }),
    },
  });
}
