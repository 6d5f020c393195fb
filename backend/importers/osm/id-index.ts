export const IDS_PER_PAGE = 2 ** 16;

/**
 * Numbers hundreds of millions of ids from 0, in two bytes each, so that facts about them fit in typed arrays. The ids
 * of a page agree in all but their low 16 bits.
 */
export class IdIndex {
  readonly size: number;
  // The page and the index that were last asked for.
  private highId = NaN;
  private start = 0;
  private end = 0;
  private index = 0;

  constructor(
    private readonly pagesByHighId: Map<number, number>,
    /** Each page's first index, and then the end of the last. */
    private readonly pageStarts: Uint32Array,
    /** Ascending within each page. */
    private readonly lowIds: Uint16Array,
  ) {
    this.size = lowIds.length;
  }

  /** From 0 to `size`, or -1. */
  indexOf(id: number): number {
    const highId = Math.floor(id / IDS_PER_PAGE);
    if (highId !== this.highId) this.turnTo(highId);
    const { lowIds, start, end } = this;
    const lowId = id - highId * IDS_PER_PAGE;
    // Files list ids in order, and a way's nodes were mostly made one after the other.
    if (this.index + 1 < end && lowIds[this.index + 1] === lowId) return ++this.index;
    let index = start;
    for (let count = end - start; count > 1; count -= count >> 1) {
      if (lowIds[index + (count >> 1)]! <= lowId) index += count >> 1;
    }
    return index < end && lowIds[index] === lowId ? (this.index = index) : -1;
  }

  private turnTo(highId: number): void {
    const page = this.pagesByHighId.get(highId);
    this.highId = highId;
    this.index = this.start = page === undefined ? 0 : this.pageStarts[page]!;
    this.end = page === undefined ? 0 : this.pageStarts[page + 1]!;
  }
}
