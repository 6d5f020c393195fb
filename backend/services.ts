import type { Clock } from "@gratweg/core/time/clock";
import type { ServerConfig } from "./config";
import { createSmtpMailer, type Mailer } from "./mail/mailer";

/** The server's outside world. */
export interface ServerServices {
  clock: Clock;
  mailer: Mailer;
}

export function createRealServices(config: ServerConfig): ServerServices {
  return { clock: { now: () => new Date() }, mailer: createSmtpMailer(config) };
}
