import { z } from "zod";
import { activitySourceSchema } from "./activities";
import { instantSchema, listOf, noAnswer, noInput } from "./common";
import { defineEndpoint } from "./endpoint";
import { pageRequestSchema } from "./paging";
import { routePlanSchema } from "./planning";

export const IMPORT_LIMITS = { trackMb: 100, archiveGb: 2, files: 20_000, depth: 2, healthRecordsGb: 10 } as const;
export const MAX_SKIPPED_NAMED = 200;

export const skippedFileSchema = z.object({
  file: z.string(),
  code: z.string(),
  message: z.string(),
  /** Where an XML file is damaged. */
  line: z.number().optional(),
  /** Set for a file without times, which can be opened as a route. */
  routeId: z.string().optional(),
});
export type SkippedFile = z.infer<typeof skippedFileSchema>;

export const importProgressSchema = z.object({
  /** The uploaded file's name; null for an import from the connected sources. */
  file: z.string().nullable(),
  bytes: z.number(),
  filesRead: z.number().int(),
  /** Grows while archives inside the archive are opened. */
  filesFound: z.number().int(),
  imported: z.number().int(),
  /** Known already, or a second recording of a known outing. */
  duplicates: z.number().int(),
  skipped: z.array(skippedFileSchema).describe(`Up to ${MAX_SKIPPED_NAMED}`),
  skippedCount: z.number().int(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

export const NOTHING_IMPORTED = {
  filesRead: 0,
  filesFound: 0,
  imported: 0,
  duplicates: 0,
  skipped: [],
  skippedCount: 0,
};

export const importSchema = importProgressSchema.extend({
  id: z.string(),
  /** A failed import was given up as a whole: the last of `skipped` says why. What it had imported stays. */
  status: z.enum(["running", "done", "failed"]),
  createdAt: instantSchema,
});
export type Import = z.infer<typeof importSchema>;

export const startImport = defineEndpoint({
  method: "POST",
  path: "/imports",
  summary: "Import a GPX, TCX or FIT file, plain or gzipped, or an export of Strava, Garmin or Apple Health",
  access: "user",
  input: noInput,
  answer: z.object({ id: z.string() }),
  status: 202,
  maxUploadBytes: IMPORT_LIMITS.archiveGb * 1e9,
});

export const getImport = defineEndpoint({
  method: "GET",
  path: "/imports/:id",
  summary: "How far an import has come",
  access: "user",
  input: z.object({ id: z.guid("Expected a UUID") }),
  answer: importSchema,
});

export const listImports = defineEndpoint({
  method: "GET",
  path: "/imports",
  summary: "The user's imports of the last week, latest first",
  access: "user",
  input: pageRequestSchema,
  answer: listOf(importSchema),
});

export const getOfferedRoutes = defineEndpoint({
  method: "GET",
  path: "/imports/routes/:id",
  summary: "The routes in a file that was skipped for having no times",
  access: "user",
  input: getImport.input,
  answer: listOf(z.object({ name: z.string(), plan: routePlanSchema })),
});

export const importSourceSchema = z.object({
  provider: z.string(),
  name: z.string(),
  source: activitySourceSchema.exclude(["recorded"]),
  isConnected: z.boolean(),
});
export type ImportSource = z.infer<typeof importSourceSchema>;

export const listImportSources = defineEndpoint({
  method: "GET",
  path: "/import-sources",
  summary: "The fitness services and health stores that this server can import from",
  access: "user",
  input: noInput,
  answer: listOf(importSourceSchema),
});

export const connectImportSources = defineEndpoint({
  method: "POST",
  path: "/import-sources/connect",
  summary: "Ask the sources for permission, and import from all that are then connected",
  access: "user",
  input: z.object({ providers: z.array(z.string()).optional().describe("By default, all") }),
  answer: z.object({ sources: z.array(importSourceSchema), importId: z.string().nullable() }),
});

export const disconnectImportSource = defineEndpoint({
  method: "DELETE",
  path: "/import-sources/:provider",
  summary: "Forget a source's permission. Its activities stay",
  access: "user",
  input: z.object({ provider: z.string() }),
  answer: noAnswer,
});
