import { z } from "zod";
import { instantSchema, listOf, noAnswer, noInput } from "./common";
import { defineEndpoint } from "./endpoint";

/** No vowels, so that no code spells a word, and no digit that looks like one of the letters. */
export const LINK_CODE_SIGNS = "BCDFGHJKLMNPQRSTVWXZ3479";
export const LINK_CODE_LENGTH = 6;
export const LINK_CODE_VALID_MIN = 10;
export const MAX_WATCHES = 10;
export const MAX_WATCH_ROUTES = 20;
export const MAX_WATCH_NAME_LENGTH = 60;

const byId = z.object({ id: z.guid("Expected a UUID").toLowerCase() });

const linkCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, "").toUpperCase())
  .regex(
    new RegExp(`^[${LINK_CODE_SIGNS}]{${LINK_CODE_LENGTH}}$`),
    `Expected the ${LINK_CODE_LENGTH} characters that the watch shows`,
  );

export const watchSchema = z.object({ id: z.uuid(), name: z.string(), linkedAt: instantSchema });
export type Watch = z.infer<typeof watchSchema>;

export const requestLinkCode = defineEndpoint({
  method: "POST",
  path: "/watches/codes",
  summary: "A code for a watch to show, and a token that works once a user has confirmed the code",
  access: "public",
  input: z.object({
    name: z
      .string()
      .trim()
      .max(MAX_WATCH_NAME_LENGTH)
      .regex(/^\P{Cc}+$/u, "Expected the watch's model"),
  }),
  answer: z.object({ code: z.string(), token: z.string(), expiresAt: instantSchema }),
});

export const linkWatch = defineEndpoint({
  method: "POST",
  path: "/watches",
  summary: "Link the watch that shows this code",
  access: "user",
  input: z.object({ code: linkCodeSchema }),
  answer: watchSchema,
});

export const listWatches = defineEndpoint({
  method: "GET",
  path: "/watches",
  summary: "The user's linked watches",
  access: "user",
  input: noInput,
  answer: listOf(watchSchema),
});

export const unlinkWatch = defineEndpoint({
  method: "DELETE",
  path: "/watches/:id",
  summary: "Revoke a watch's token",
  access: "user",
  input: byId,
  answer: noAnswer,
});

export const listWatchRoutes = defineEndpoint({
  method: "GET",
  path: "/watch-routes",
  summary: "The saved routes that the user's watches may read, last sent first",
  access: "user",
  input: noInput,
  answer: listOf(z.object({ id: z.string(), revision: z.number().int() })),
});

export const sendToWatch = defineEndpoint({
  method: "PUT",
  path: "/watch-routes/:id",
  summary: `Send a saved route to the user's watches, which hold the last ${MAX_WATCH_ROUTES}`,
  access: "user",
  input: byId,
  answer: noAnswer,
});

export const removeFromWatch = defineEndpoint({
  ...sendToWatch,
  method: "DELETE",
  summary: "Take a route off the user's watches",
});
