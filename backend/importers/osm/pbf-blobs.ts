import { open, type FileHandle } from "node:fs/promises";
import { promisify } from "node:util";
import { constants, inflate } from "node:zlib";
import { PbfReader } from "pbf";
import { BadFile, type InputFile } from "../importer";

/** Where one compressed block lies in its file. */
export interface BlobPlace {
  isHeader: boolean;
  offset: number;
  bytes: number;
}

// The limits of the format.
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const LENGTH_BYTES = 4;
const OTHER_COMPRESSIONS: Record<number, string> = { 4: "LZMA", 5: "bzip2", 6: "LZ4", 7: "Zstandard" };
/** Blocks that are inflated on other threads while this one decodes. */
const READ_AHEAD = 4;
const NOT_PBF = "is not an OpenStreetMap PBF file.";

export function cutOff(file: InputFile, sign: string): BadFile {
  return new BadFile(file, `is cut off: ${sign}. Download it again.`);
}

/** Walks the file's frame alone, so that a cut-off download is refused at once. */
export async function listBlobs(file: InputFile): Promise<BlobPlace[]> {
  const handle = await open(file.path);
  try {
    const first = await readPlace(file, handle, 0).catch(() => undefined);
    if (!first?.isHeader) throw new BadFile(file, file.bytes === 0 ? "is empty." : NOT_PBF);
    const places = [first];
    for (let end = first.offset + first.bytes; end !== file.bytes;) {
      const place = await blamingDamage(file, end, () => readPlace(file, handle, end));
      places.push(place);
      end = place.offset + place.bytes;
    }
    return places;
  } finally {
    await handle.close();
  }
}

export async function* readBlobs<Block>(
  file: InputFile,
  places: BlobPlace[],
  decode: (bytes: Uint8Array) => Block,
): AsyncGenerator<[Block, BlobPlace]> {
  const handle = await open(file.path);
  const pending: Promise<Uint8Array>[] = [];
  try {
    for (const [index, place] of places.entries()) {
      for (const { offset, bytes } of places.slice(index + pending.length, index + READ_AHEAD)) {
        const unpacked = readExactly(file, handle, offset, bytes).then((blob) => unpack(file, blob));
        // A failure is raised when its block's turn comes.
        unpacked.catch(() => undefined);
        pending.push(unpacked);
      }
      yield [await blamingDamage(file, place.offset, async () => decode(await pending.shift()!)), place];
    }
  } finally {
    await Promise.allSettled(pending);
    await handle.close();
  }
}

async function readPlace(file: InputFile, handle: FileHandle, start: number): Promise<BlobPlace> {
  const headerBytes = (await readExactly(file, handle, start, LENGTH_BYTES)).readUInt32BE();
  if (headerBytes > MAX_BLOB_HEADER_BYTES) throw new Error("a block's header is too long");
  const pbf = new PbfReader(await readExactly(file, handle, start + LENGTH_BYTES, headerBytes));
  let [type, bytes] = ["", 0];
  for (let field; (field = pbf.nextField());) {
    if (field === 1) type = pbf.readString();
    else if (field === 3) bytes = pbf.readVarint();
  }
  // No checksum covers the type, so passing over an unknown one could lose a damaged block without a word.
  if (type !== "OSMHeader" && type !== "OSMData") throw new Error("a block is of an unknown type");
  if (bytes > MAX_BLOB_BYTES) throw new Error("a block is too long");
  return { isHeader: type === "OSMHeader", offset: start + LENGTH_BYTES + headerBytes, bytes };
}

async function unpack(file: InputFile, blob: Buffer): Promise<Uint8Array> {
  const pbf = new PbfReader(blob);
  let deflated: Uint8Array | undefined;
  let rawBytes = 0;
  for (let field; (field = pbf.nextField());) {
    if (field === 1) return pbf.readBytes();
    if (field === 2) rawBytes = pbf.readVarint();
    else if (field === 3) deflated = pbf.readBytes();
    else if (field in OTHER_COMPRESSIONS) {
      const cause = `is compressed with ${OTHER_COMPRESSIONS[field]}, and only zlib is supported.`;
      throw new BadFile(file, `${cause} Convert it with: osmium cat in.osm.pbf -o out.osm.pbf`);
    }
  }
  if (!deflated) throw new Error("a block has no readable data");
  if (rawBytes > MAX_BLOB_BYTES) throw new Error("a block is too long");
  // One chunk holds it all, so the other thread never waits for this one.
  const chunkSize = rawBytes + constants.Z_DEFAULT_CHUNK;
  return promisify(inflate)(deflated, { chunkSize, maxOutputLength: MAX_BLOB_BYTES });
}

async function readExactly(file: InputFile, handle: FileHandle, offset: number, bytes: number): Promise<Buffer> {
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(bytes), 0, bytes, offset);
  if (bytesRead < bytes) throw cutOff(file, "it ends in the middle of a block");
  return buffer;
}

async function blamingDamage<Result>(file: InputFile, offset: number, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof BadFile || !(error instanceof Error)) throw error;
    throw new BadFile(file, `is damaged near byte ${offset} (${error.message}). Download it again.`);
  }
}
