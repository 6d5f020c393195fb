import type { Clock } from "@gratweg/core/time/clock";
import type { FitnessSource } from "./activities/import/fitness-source";
import type { ServerConfig } from "./config";
import { createSmtpMailer, type Mailer } from "./mail/mailer";
import { GOOGLE_TILES_URL } from "./map/google/google-api";

/** The server's outside world. */
export interface ServerServices {
  clock: Clock;
  mailer: Mailer;
  googleTilesUrl: string;
  fitnessSources: FitnessSource[];
}

export function createRealServices(config: ServerConfig): ServerServices {
  return {
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(config),
    googleTilesUrl: GOOGLE_TILES_URL,
    fitnessSources: [],
  };
}
