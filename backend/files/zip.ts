import { posix } from "node:path";
import { PassThrough, pipeline, type Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { crc32 } from "node:zlib";
import yauzl from "yauzl";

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

/** Opens a zip archive, from a path or from memory, for as long as `use` runs. */
export async function withZip<Result>(
  source: string | Buffer,
  use: (members: ZipMember[]) => Result | Promise<Result>,
): Promise<Result> {
  const opening =
    typeof source === "string" ? yauzl.openPromise(source, { autoClose: false }) : yauzl.fromBufferPromise(source);
  const zip = await opening.catch((cause: Error) => {
    throw "syscall" in cause ? cause : new Error("is cut off, or is not a zip archive.", { cause });
  });
  try {
    const members: ZipMember[] = [];
    for await (const entry of zip.eachEntry()) {
      if (!NOT_CONTENT.test(entry.fileName)) members.push(memberOf(zip, entry));
    }
    return await use(members);
  } finally {
    zip.close();
  }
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
