import { IdPage, IDS_PER_PAGE } from "./id-page";

/**
 * Two 32-bit values for each of hundreds of millions of ids, in ten bytes each. Ids may be of any size or sign, in any
 * order, and repeated. Add them all, seal the table, and then look them up.
 */
export class IdTable {
  /** The number of different ids, once sealed. */
  size = 0;
  private readonly pages = new Map<number, IdPage>();
  /** Gathers a run of ids of one page, so that a sorted file allocates each page once and at its exact size. */
  private readonly run = new IdPage(IDS_PER_PAGE);
  private hasCopies = false;
  private pageNumber = NaN;
  private page: IdPage | undefined;
  private slot = 0;

  /** A version below 1 is unknown. */
  add(id: number, version: number, first: number, second: number): void {
    const pageNumber = Math.floor(id / IDS_PER_PAGE);
    if (pageNumber !== this.pageNumber || this.run.count === IDS_PER_PAGE) this.startRun(pageNumber);
    this.run.push(id - pageNumber * IDS_PER_PAGE, Math.max(0, version), first, second);
  }

  seal(): void {
    this.startRun(NaN);
    for (const [pageNumber, unsealed] of this.pages) {
      const page = unsealed.sealed();
      page.firstIndex = this.size;
      this.size += page.count;
      this.hasCopies ||= page.winningCopies !== undefined;
      this.pages.set(pageNumber, page);
    }
  }

  /** The id's index from 0 to `size`, or -1. `first` and `second` are then its values. */
  seek(id: number): number {
    const pageNumber = Math.floor(id / IDS_PER_PAGE);
    if (pageNumber !== this.pageNumber) {
      this.pageNumber = pageNumber;
      this.page = this.pages.get(pageNumber);
    }
    const { page } = this;
    if (!page) return -1;
    const lowId = id - pageNumber * IDS_PER_PAGE;
    // A way's nodes were mostly made one after the other.
    const next = this.slot + 1;
    this.slot = next < page.count && page.lowIds[next] === lowId ? next : page.slotOf(lowId);
    return this.slot < 0 ? -1 : page.firstIndex + this.slot;
  }

  get first(): number {
    return this.page!.values[2 * this.slot]!;
  }

  get second(): number {
    return this.page!.values[2 * this.slot + 1]!;
  }

  /** Asked once for each copy of an id, in the order in which they were added, it is true for the one that was kept. */
  isWinningCopy(id: number): boolean {
    if (!this.hasCopies || this.seek(id) < 0) return true;
    const countdown = this.page!.winningCopies;
    return !countdown || (countdown[this.slot]! > 0 && --countdown[this.slot]! === 0);
  }

  private startRun(pageNumber: number): void {
    if (this.run.count > 0) {
      const page = this.pages.get(this.pageNumber) ?? new IdPage(this.run.count);
      this.pages.set(this.pageNumber, page.joinedWith(this.run));
    }
    this.run.count = 0;
    this.pageNumber = pageNumber;
  }
}
