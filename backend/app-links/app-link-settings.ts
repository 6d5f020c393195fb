import { z } from "zod";

const fingerprint = z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, "must be SHA-256 fingerprints, as in 14:6D:…");

/** The operator's own builds of the phone app. */
export const appLinkSettings = {
  IOS_APP_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}\.[\w.-]+$/, "must be the team id, a dot and the bundle identifier")
    .optional(),
  ANDROID_PACKAGE: z.string().default("app.gratweg"),
  ANDROID_CERTIFICATES: z
    .string()
    .transform((list) =>
      list
        .toUpperCase()
        .trim()
        .split(/[\s,]+/),
    )
    .pipe(z.array(fingerprint))
    .optional(),
};
