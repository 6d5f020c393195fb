import { z } from "zod";
import { noInput } from "./common";
import { defineEndpoint } from "./endpoint";

const wellKnown = { method: "GET", access: "public", input: noInput } as const;

export const getAppleAppLinks = defineEndpoint({
  ...wellKnown,
  path: "/.well-known/apple-app-site-association",
  summary: "Tells iOS which app opens this server's links",
  answer: z.object({
    applinks: z.object({
      details: z.array(z.object({ appIDs: z.array(z.string()), components: z.array(z.object({ "/": z.string() })) })),
    }),
  }),
});

export const getAndroidAppLinks = defineEndpoint({
  ...wellKnown,
  path: "/.well-known/assetlinks.json",
  summary: "Tells Android which app opens this server's links",
  answer: z.array(
    z.object({
      relation: z.array(z.string()),
      target: z.object({
        namespace: z.string(),
        package_name: z.string(),
        sha256_cert_fingerprints: z.array(z.string()),
      }),
    }),
  ),
});
