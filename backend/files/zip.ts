import { posix } from "node:path";
import { PassThrough, pipeline, type Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { crc32 } from "node:zlib";
import yauzl from "yauzl";
import { RangeReader, type Ranges } from "./range-reader";

export interface ZipMember {
  path: string;
  /** Without its folders. */
  name: string;
  /** Unpacked. Reading fails if the member turns out larger, so a limit can be checked against this. */
  bytes: number;
  /** Fails at its end if the checksum does not match. */
  stream(): Promise<Readable>;
  read(): Promise<Buffer>;
}

/** Folders, and the shadow files that macOS adds. */
const NOT_CONTENT = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

export class BadZip extends Error {
  /** Only a fault of the disk is not the archive's. */
  static rethrow(this: void, cause: Error): never {
    throw "syscall" in cause ? cause : new BadZip("is cut off, or is not a zip archive.", { cause });
  }
}

/** Opens a zip archive for as long as `use` runs. Members past `maxMembers` are not listed. */
export async function withZip<Result>(
  source: string | Buffer | Ranges,
  use: (members: ZipMember[]) => Result | Promise<Result>,
  { maxMembers = Infinity }: { maxMembers?: number } = {},
): Promise<Result> {
  const zip = await openZip(source).catch(BadZip.rethrow);
  try {
    return await use(await listMembers(zip, maxMembers).catch(BadZip.rethrow));
  } finally {
    zip.close();
  }
}

async function openZip(source: string | Buffer | Ranges): Promise<yauzl.ZipFile> {
  if (typeof source === "string") return yauzl.openPromise(source, { autoClose: false });
  if (Buffer.isBuffer(source)) return yauzl.fromBufferPromise(source);
  return yauzl.fromRandomAccessReaderPromise(new RangeReader(source), await source.size(), { autoClose: false });
}

async function listMembers(zip: yauzl.ZipFile, maxMembers: number): Promise<ZipMember[]> {
  const members: ZipMember[] = [];
  for await (const entry of zip.eachEntry()) {
    if (!NOT_CONTENT.test(entry.fileName) && members.push(memberOf(zip, entry)) === maxMembers) break;
  }
  return members;
}

function memberOf(zip: yauzl.ZipFile, entry: yauzl.Entry): ZipMember {
  // yauzl leaves the checksum to its caller.
  async function* verify(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let checksum = 0;
    for await (const chunk of chunks) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} in the archive is damaged.`);
  }
  // A failure destroys the returned stream, which is how it reaches the reader.
  const stream = async (): Promise<Readable> =>
    pipeline(await zip.openReadStreamPromise(entry), verify, new PassThrough(), () => undefined);
  return {
    path: entry.fileName,
    name: posix.basename(entry.fileName),
    bytes: entry.uncompressedSize,
    stream,
    read: async () => buffer(await stream()),
  };
}
