import { buffer } from "node:stream/consumers";
import { ZipFile } from "yazl";

export function zipOf(members: Record<string, string | Uint8Array>, { compress = true } = {}) {
  const zip = new ZipFile();
  for (const [path, contents] of Object.entries(members)) zip.addBuffer(Buffer.from(contents), path, { compress });
  zip.end();
  return buffer(zip.outputStream);
}
