import { StringDecoder } from "node:string_decoder";
import { gunzipSync } from "node:zlib";
import { outingsOfGpx } from "@gratweg/core/activities/gpx-outings";
import { refusalFor } from "@gratweg/core/activities/refusals";
import type { Outing } from "@gratweg/core/activities/track";
import { IMPORT_LIMITS } from "@gratweg/core/contract/imports";
import { createGpxReader } from "@gratweg/core/gpx/read-gpx";
import { readTcx, TCX_ROOT } from "./read-tcx";

export const MAX_TRACK_BYTES = IMPORT_LIMITS.trackMb * 1e6;
const PIECE_BYTES = 1 << 16;
const XML_ROOT = new RegExp(`[<:](gpx|${TCX_ROOT})[\\s>/]`);

/** Tells the format by the content, since names are often wrong. */
export async function readTrackFile(content: Uint8Array): Promise<Outing[]> {
  const bytes = gunzipped(Buffer.from(content.buffer, content.byteOffset, content.length));
  if (bytes.length === 0) throw refusalFor("file_empty");
  if (bytes.toString("latin1", 8, 12) === ".FIT") return (await import("./read-fit")).readFit(bytes);

  const root = XML_ROOT.exec(bytes.toString("latin1", 0, PIECE_BYTES))?.[1];
  if (!root) throw refusalFor("unknown_format");
  if (root === TCX_ROOT) return readTcx(textOf(bytes));
  const reader = createGpxReader();
  for (const piece of textOf(bytes)) reader.write(piece);
  return outingsOfGpx(reader.close());
}

function gunzipped(bytes: Buffer): Buffer {
  if (bytes.toString("hex", 0, 2) !== "1f8b") return bytes;
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_TRACK_BYTES, chunkSize: PIECE_BYTES });
  } catch (error) {
    throw refusalFor(error instanceof RangeError ? "track_too_large" : "file_damaged");
  }
}

function* textOf(bytes: Buffer): Generator<string> {
  const decoder = new StringDecoder();
  for (let from = 0; from < bytes.length; from += PIECE_BYTES)
    yield decoder.write(bytes.subarray(from, from + PIECE_BYTES));
}
