import { createWriteStream } from "node:fs";
import { mkdir, open, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import type { Vault } from "./vault";

const CHUNK_BYTES = 256 * 1024;

export interface FileOwner {
  id: string;
  vault: Vault;
}

export function userPath(dataDir: string, ownerId: string, name = ""): string {
  return join(dataDir, "users", ownerId, name);
}

/** Removes one file or folder of a user, or without a name all that they have. */
export function removeUserFiles(dataDir: string, ownerId: string, name?: string): Promise<void> {
  return rm(userPath(dataDir, ownerId, name), { recursive: true, force: true, maxRetries: 3 });
}

/**
 * A user's file under DATA_DIR. It is sealed in chunks, so that one of any size streams and can be read from the
 * middle, as a zip archive needs. Each chunk's label holds its number and marks the last, so none can be moved or cut.
 */
export class SealedFile {
  private readonly path: string;
  private readonly vault: Vault;

  /** `name` is ours, such as `photos/<id>/full`, and never a user's text. */
  constructor(
    dataDir: string,
    owner: FileOwner,
    readonly name: string,
  ) {
    this.path = userPath(dataDir, owner.id, name);
    this.vault = owner.vault;
  }

  async write(source: Iterable<Buffer> | AsyncIterable<Buffer>): Promise<void> {
    await mkdir(dirname(this.path), { recursive: true });
    const target = createWriteStream(this.path, { flush: true });
    const closed = new Promise<void>((resolve) => target.once("close", resolve));
    try {
      await pipeline(this.sealChunks(source), target);
    } catch (error) {
      await closed;
      await this.remove();
      throw error;
    }
  }

  /** Of the content. */
  async size(): Promise<number> {
    return this.layout((await stat(this.path)).size).contentBytes;
  }

  /** The content from `start` up to, and not including, `end`. */
  stream(start = 0, end = Infinity): Readable {
    return Readable.from(this.openChunks(start, end), { objectMode: false });
  }

  read(): Promise<Buffer> {
    return buffer(this.stream());
  }

  remove(): Promise<void> {
    return rm(this.path, { force: true });
  }

  private label(index: number, isLast: boolean): string {
    return `file ${this.name} ${index}${isLast ? " last" : ""}`;
  }

  private layout(fileBytes: number): { stride: number; count: number; contentBytes: number } {
    const overhead = this.vault.sealBytes("", new Uint8Array()).length;
    const stride = CHUNK_BYTES + overhead;
    const count = Math.max(1, Math.ceil(fileBytes / stride));
    return { stride, count, contentBytes: fileBytes - count * overhead };
  }

  private async *sealChunks(source: Iterable<Buffer> | AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    const chunk = Buffer.alloc(CHUNK_BYTES);
    let [index, filled] = [0, 0];
    for await (const piece of source) {
      for (let taken = 0; taken < piece.length;) {
        if (filled === CHUNK_BYTES) {
          yield this.vault.sealBytes(this.label(index++, false), chunk);
          filled = 0;
        }
        const copied = piece.copy(chunk, filled, taken);
        filled += copied;
        taken += copied;
      }
    }
    yield this.vault.sealBytes(this.label(index, true), chunk.subarray(0, filled));
  }

  private async *openChunks(start: number, end: number): AsyncGenerator<Buffer> {
    const file = await open(this.path);
    try {
      const { stride, count } = this.layout((await file.stat()).size);
      const sealed = Buffer.alloc(stride);
      for (let index = Math.floor(start / CHUNK_BYTES); index < count && index * CHUNK_BYTES < end; index++) {
        const { bytesRead } = await file.read(sealed, 0, stride, index * stride);
        const chunk = this.vault.openBytes(this.label(index, index === count - 1), sealed.subarray(0, bytesRead));
        yield chunk.subarray(Math.max(0, start - index * CHUNK_BYTES), end - index * CHUNK_BYTES);
      }
    } finally {
      await file.close();
    }
  }
}
