import { closeSync, existsSync, openSync, readFileSync, readSync } from "node:fs";
import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import { crc32 } from "node:zlib";
import type { PackRecord } from "./pack-repository";

const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};
const ARRAY_SUFFIX = ".bin";
const MANIFEST_FILE = "pack.json";
const MANIFEST_CHECKSUM_FILE = "pack.crc32";
/** Read and checked in a few milliseconds. */
const CHUNK_BYTES = 1 << 21;

/** Stands in the manifest for a typed array, whose bytes are a file of their own. */
interface ArrayEntry {
  $array: keyof typeof ARRAY_TYPES;
  file: string;
  bytes: number;
  checksum: number;
}

interface Manifest {
  format: number;
  data: unknown;
}

export function packsDirectory(dataDir: string): string {
  return join(dataDir, "packs");
}

export function packDirectory(dataDir: string, { name, version }: PackRecord): string {
  return join(packsDirectory(dataDir), `${name}-${version}`);
}

/** Whether its importer has put files into a pack's directory, beside the manifest and the arrays. */
export async function hasOwnFiles(directory: string): Promise<boolean> {
  const files = existsSync(directory) ? await readdir(directory) : [];
  return files.some(
    (file) => !file.endsWith(ARRAY_SUFFIX) && file !== MANIFEST_FILE && file !== MANIFEST_CHECKSUM_FILE,
  );
}

/** `data` is JSON in which any value may be a typed array. */
export async function writePackFiles(directory: string, format: number, data: unknown): Promise<void> {
  const files = new Map<string, Uint8Array[]>();
  const manifest = JSON.stringify({ format, data }, (key, value: unknown) => {
    if (!ArrayBuffer.isView(value)) return value;
    const chunks = chunksOf(value);
    const file = `${files.size}-${encodeURIComponent(key)}${ARRAY_SUFFIX}`;
    files.set(file, chunks);
    return { $array: value.constructor.name, file, bytes: value.byteLength, checksum: checksumOf(chunks) };
  });
  for (const [file, chunks] of files) await writeFile(join(directory, file), chunks, { flush: true });
  await writeFile(join(directory, MANIFEST_FILE), manifest, { flush: true });
  await writeFile(join(directory, MANIFEST_CHECKSUM_FILE), String(crc32(manifest)), { flush: true });
}

/** Lets a server answer calls between the chunks. */
export async function readPackFiles(directory: string): Promise<Manifest> {
  const reading = readInChunks(directory);
  for (let step = reading.next(); ; step = reading.next()) {
    if (step.done) return step.value;
    await nextTurn();
  }
}

export function readPackFilesSync(directory: string): Manifest {
  const reading = readInChunks(directory);
  for (let step = reading.next(); ; step = reading.next()) if (step.done) return step.value;
}

export function unreadable({ name }: PackRecord, error: unknown): string {
  return `The ${name} pack cannot be read (${String(error)}). Restore it, or import it again.`;
}

/** Reads the arrays into shared memory, so that worker threads use them without a copy. */
function* readInChunks(directory: string): Generator<void, Manifest> {
  const arrays = new Map<ArrayEntry, ArrayBufferView>();
  const manifest = JSON.parse(readManifestText(directory), (_, value: unknown) => {
    if (!isArrayEntry(value)) return value;
    const ArrayType: new (buffer: SharedArrayBuffer) => ArrayBufferView = ARRAY_TYPES[value.$array];
    const array = new ArrayType(new SharedArrayBuffer(value.bytes));
    arrays.set(value, array);
    return array;
  }) as Manifest;
  for (const [entry, array] of arrays) yield* fillArray(join(directory, entry.file), array, entry.checksum);
  return manifest;
}

function readManifestText(directory: string): string {
  const path = join(directory, MANIFEST_FILE);
  const text = readFileSync(path, "utf8");
  const checksum = readFileSync(join(directory, MANIFEST_CHECKSUM_FILE), "utf8");
  if (String(crc32(text)) !== checksum) throw new Error(`${path} is damaged`);
  return text;
}

function* fillArray(path: string, array: ArrayBufferView, expectedChecksum: number): Generator<void> {
  const file = openSync(path, "r");
  try {
    let checksum = 0;
    for (const chunk of chunksOf(array)) {
      checksum = crc32(chunk.subarray(0, readSync(file, chunk)), checksum);
      yield;
    }
    if (checksum !== expectedChecksum) throw new Error(`${path} is damaged`);
  } finally {
    closeSync(file);
  }
}

function chunksOf({ buffer, byteOffset, byteLength }: ArrayBufferView): Uint8Array[] {
  return Array.from({ length: Math.ceil(byteLength / CHUNK_BYTES) }, (_, index) => {
    const start = index * CHUNK_BYTES;
    return new Uint8Array(buffer, byteOffset + start, Math.min(CHUNK_BYTES, byteLength - start));
  });
}

function checksumOf(chunks: Uint8Array[]): number {
  return chunks.reduce((checksum, chunk) => crc32(chunk, checksum), 0);
}

function isArrayEntry(value: unknown): value is ArrayEntry {
  return typeof value === "object" && value !== null && "$array" in value;
}
