import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import yauzl from "yauzl";

const WINDOW_BYTES = 1 << 16;

/** Content that can be read from the middle, such as a sealed file. */
export interface Ranges {
  size(): Promise<number>;
  stream(start: number, end: number): Readable;
}

/** yauzl reads a directory in two tiny pieces for each member, so the bytes round the last piece are kept. */
export class RangeReader extends yauzl.RandomAccessReader {
  private window = { start: 0, bytes: Buffer.alloc(0) };

  constructor(private readonly ranges: Ranges) {
    super();
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return this.ranges.stream(start, end);
  }

  override read(
    target: Buffer,
    offset: number,
    length: number,
    start: number,
    done: (error: Error | null, bytesRead?: number) => void,
  ): void {
    this.bytesAt(start, length).then((bytes) => done(null, bytes.copy(target, offset)), done);
  }

  private async bytesAt(start: number, length: number): Promise<Buffer> {
    if (start < this.window.start || start + length > this.window.start + this.window.bytes.length) {
      this.window = { start, bytes: await buffer(this.ranges.stream(start, start + Math.max(length, WINDOW_BYTES))) };
    }
    const from = start - this.window.start;
    return this.window.bytes.subarray(from, from + length);
  }
}
