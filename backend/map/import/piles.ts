import { appendFile, open, rm } from "node:fs/promises";
import { PbfReader, PbfWriter } from "pbf";

const MAX_BYTES_IN_MEMORY = 64 * 1024 * 1024;

interface Pile {
  unwritten: PbfWriter;
  written: { start: number; length: number }[];
}

/** Sorts more records than fit in memory onto a few thousand piles in a scratch file, to be read one at a time. */
export class Piles {
  private readonly piles = new Map<number, Pile>();
  private unwrittenBytes = 0;
  private writtenBytes = 0;

  constructor(
    private readonly path: string,
    private readonly maxBytesInMemory: number = MAX_BYTES_IN_MEMORY,
  ) {}

  add(key: number, writeRecord: (writer: PbfWriter) => void): void {
    if (!this.piles.has(key)) this.piles.set(key, { unwritten: new PbfWriter(), written: [] });
    const { unwritten } = this.piles.get(key)!;
    const start = unwritten.pos;
    writeRecord(unwritten);
    this.unwrittenBytes += unwritten.pos - start;
  }

  async writeIfFull(): Promise<void> {
    if (this.unwrittenBytes >= this.maxBytesInMemory) await this.write();
  }

  /** Each pile's records in the order in which they were added, and the share of all bytes that came before. */
  async *drain(): AsyncGenerator<{ records: PbfReader; shareDone: number }> {
    await this.write();
    const file = await open(this.path);
    try {
      let bytesDone = 0;
      for (const { written } of this.piles.values()) {
        const parts = await Promise.all(
          written.map(({ start, length }) => file.read(Buffer.alloc(length), 0, length, start)),
        );
        const records = new PbfReader(Buffer.concat(parts.map(({ buffer }) => buffer)));
        yield { records, shareDone: bytesDone / this.writtenBytes };
        bytesDone += records.length;
      }
    } finally {
      this.piles.clear();
      await file.close();
      await rm(this.path);
    }
  }

  private async write(): Promise<void> {
    const parts: Uint8Array[] = [];
    for (const pile of this.piles.values()) {
      const part = pile.unwritten.finish();
      if (part.length === 0) continue;
      parts.push(part);
      pile.written.push({ start: this.writtenBytes, length: part.length });
      pile.unwritten = new PbfWriter();
      this.writtenBytes += part.length;
    }
    this.unwrittenBytes = 0;
    await appendFile(this.path, Buffer.concat(parts));
  }
}
