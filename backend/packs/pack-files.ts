import { open, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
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
const MANIFEST_FILE = "pack.json";
const MANIFEST_CHECKSUM_FILE = "pack.crc32";
// One read or write takes under 2 GiB.
const CHUNK_BYTES = 1 << 26;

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

/** `data` is JSON in which any value may be a typed array. */
export async function writePackFiles(directory: string, format: number, data: unknown): Promise<void> {
  const files = new Map<string, Uint8Array[]>();
  const manifest = JSON.stringify({ format, data }, (key, value: unknown) => {
    if (!ArrayBuffer.isView(value)) return value;
    const chunks = chunksOf(value);
    const file = `${files.size}-${encodeURIComponent(key)}.bin`;
    files.set(file, chunks);
    return { $array: value.constructor.name, file, bytes: value.byteLength, checksum: checksumOf(chunks) };
  });
  for (const [file, chunks] of files) await writeFile(join(directory, file), chunks, { flush: true });
  await writeFile(join(directory, MANIFEST_FILE), manifest, { flush: true });
  await writeFile(join(directory, MANIFEST_CHECKSUM_FILE), String(crc32(manifest)), { flush: true });
}

/** Reads the arrays into shared memory, so that worker threads use them without a copy. */
export async function readPackFiles(directory: string): Promise<Manifest> {
  const arrays = new Map<ArrayEntry, ArrayBufferView>();
  const manifest = JSON.parse(await readManifestText(directory), (_, value: unknown) => {
    if (!isArrayEntry(value)) return value;
    const ArrayType: new (buffer: SharedArrayBuffer) => ArrayBufferView = ARRAY_TYPES[value.$array];
    const array = new ArrayType(new SharedArrayBuffer(value.bytes));
    arrays.set(value, array);
    return array;
  }) as Manifest;
  for (const [entry, array] of arrays) await fillArray(join(directory, entry.file), array, entry.checksum);
  return manifest;
}

async function readManifestText(directory: string): Promise<string> {
  const path = join(directory, MANIFEST_FILE);
  const text = await readFile(path, "utf8");
  const checksum = await readFile(join(directory, MANIFEST_CHECKSUM_FILE), "utf8");
  if (String(crc32(text)) !== checksum) throw new Error(`${path} is damaged`);
  return text;
}

async function fillArray(path: string, array: ArrayBufferView, expectedChecksum: number): Promise<void> {
  const file = await open(path);
  try {
    let checksum = 0;
    for (const chunk of chunksOf(array)) {
      const { bytesRead } = await file.read(chunk, 0, chunk.length, null);
      checksum = crc32(chunk.subarray(0, bytesRead), checksum);
    }
    if (checksum !== expectedChecksum) throw new Error(`${path} is damaged`);
  } finally {
    await file.close();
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
