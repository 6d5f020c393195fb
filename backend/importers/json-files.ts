import { createReadStream } from "node:fs";
import { json, text } from "node:stream/consumers";
import { z } from "zod";
import { BadFile, type InputFile } from "./importer";

const START_BYTES = 4096;
const MAX_JSON_MB = 200;

/** Enough to tell a file's kind by, even if it is cut off. */
export function startOf({ path }: InputFile): Promise<string> {
  return text(createReadStream(path, { end: START_BYTES - 1 }));
}

export async function isJsonLike(file: InputFile, start: RegExp): Promise<boolean> {
  return /\.(geo)?json$/i.test(file.name) && start.test(await startOf(file));
}

/** `kind` completes "is not …". */
export async function readJson<Schema extends z.ZodType>(
  file: InputFile,
  schema: Schema,
  kind: string,
): Promise<z.output<Schema>> {
  if (file.bytes > MAX_JSON_MB * 1e6) throw new BadFile(file, `is larger than ${MAX_JSON_MB} MB.`);
  const content = await json(createReadStream(file.path)).catch((error: Error) => {
    throw new BadFile(file, `is cut off, or is not JSON (${error.message}).`);
  });
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new BadFile(file, `is not ${kind} (${z.core.toDotPath(path)}: ${message}).`);
}
