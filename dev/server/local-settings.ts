import { randomBytes } from "node:crypto";
import type { StorageConfig } from "@gratweg/backend/config";

/** Every required setting, for a server on this machine whose data need not outlive it. */
export function localSettings(storage: StorageConfig, port: number): Record<string, string> {
  return {
    ...storage,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: "smtp://127.0.0.1:1025",
    MAIL_FROM: "Gratweg <hello@gratweg.example>",
    ENCRYPTION_KEY: randomBytes(32).toString("base64"),
    RATE_LIMIT_PER_MINUTE: "0",
    LOG_LEVEL: "error",
  };
}
