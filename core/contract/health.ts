import { z } from "zod";
import { noInput } from "./common";
import { defineEndpoint } from "./endpoint";

const probe = { method: "GET", access: "public", input: noInput, answer: z.object({ ok: z.literal(true) }) } as const;

export const getHealth = defineEndpoint({ ...probe, path: "/healthz", summary: "The process is alive" });

export const getReadiness = defineEndpoint({
  ...probe,
  path: "/readyz",
  summary: "The database answers and every imported pack is loaded",
});
