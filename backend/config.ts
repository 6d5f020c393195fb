import { resolve } from "node:path";
import { z } from "zod";
import { appLinkSettings } from "./app-links/app-link-settings";
import { OperatorError } from "./command";

const ENCRYPTION_KEY_BYTES = 32;

export const encryptionKeySetting = z
  .base64({ error: "must be 32 bytes in base64" })
  .transform((text) => Buffer.from(text, "base64"))
  .refine((key) => key.length === ENCRYPTION_KEY_BYTES, "must be 32 bytes in base64");

/** All that the import command needs. */
export const storageSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  DATA_DIR: z.string().transform((path) => resolve(path)),
});

export const serverSettings = storageSettings.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must start with https:// or http://" })
    .transform((url) => url.replace(/\/+$/, "")),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must start with smtps:// or smtp://" }),
  MAIL_FROM: z.string(),
  ENCRYPTION_KEY: encryptionKeySetting,
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  TERRAIN_CREDIT: z.string().trim().optional(),
  ...appLinkSettings,
  // Express reads `true` as "believe any X-Forwarded-For", which would let callers pick their own address.
  TRUST_PROXY: z.union([z.stringbool().transform(Number), z.coerce.number().int().min(0), z.string()]).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(0).default(1200),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type StorageConfig = z.infer<typeof storageSettings>;
export type ServerConfig = z.infer<typeof serverSettings>;

export function readSettings<Settings extends z.ZodObject>(
  settings: Settings,
  environment: NodeJS.ProcessEnv,
): z.infer<Settings> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = settings.safeParse(given);
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new OperatorError(`Check these settings: ${causes.join("; ")}.`);
}
