import { createWriteStream } from "node:fs";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { ZipFile } from "yazl";

export type GtfsRow = Record<string, string | number | undefined>;
/** By table, without ".txt". A generator streams, and its first row must then name every column. */
export type GtfsTables = Record<string, Iterable<GtfsRow>>;

const CHUNK_LENGTH = 1 << 16;
const NEEDS_QUOTES = /[",\n]/;

export async function writeGtfs(path: string, tables: GtfsTables): Promise<void> {
  const zip = new ZipFile();
  for (const [name, rows] of Object.entries(tables)) {
    zip.addReadStream(Readable.from(csvOf(rows), { objectMode: false }), `${name}.txt`, { compressionLevel: 1 });
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(path));
}

/** Minutes into the service day, such as 1480 for "24:40:00". */
export function gtfsTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60, 0].map((part) => String(part).padStart(2, "0")).join(":");
}

function* csvOf(rows: Iterable<GtfsRow>): Generator<string> {
  const quote = (cell: GtfsRow[string]): GtfsRow[string] =>
    typeof cell === "string" && NEEDS_QUOTES.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  let columns: string[] | undefined;
  let chunk = "";
  for (const row of rows) {
    if (!columns) {
      columns = [...new Set((Array.isArray(rows) ? rows : [row]).flatMap(Object.keys))];
      chunk = `${columns.join()}\n`;
    }
    chunk += `${columns.map((column) => quote(row[column])).join()}\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = "";
  }
  yield chunk;
}
