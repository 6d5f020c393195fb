import type { LocalFile } from "@gratweg/core/contract/client";
import { filePart } from "./file-part";

export async function uploadBody(file: LocalFile, fields: Record<string, unknown>): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  form.append("file", await filePart(file));
  return form;
}
