export const IDS_PER_PAGE = 2 ** 16;

const MAX_COPIES = 255;
const NO_VERSIONS = new Uint16Array(0);
// Shared by all pages, which are sealed one at a time.
const winnerOf = new Int32Array(IDS_PER_PAGE);
const copiesOf = new Uint8Array(IDS_PER_PAGE);
const winningCopyOf = new Uint8Array(IDS_PER_PAGE);

/** The entries whose ids agree in all but their low 16 bits. */
export class IdPage {
  count = 0;
  /** The table's index of this page's first entry. */
  firstIndex = 0;
  readonly lowIds: Uint16Array;
  /** Two for each entry. */
  readonly values: Int32Array;
  /** Where an id came more than once: for each entry, which of its copies won, counted from 1. */
  winningCopies: Uint8Array | undefined;
  private versions: Uint16Array;

  constructor(capacity: number) {
    this.lowIds = new Uint16Array(capacity);
    this.versions = new Uint16Array(capacity);
    this.values = new Int32Array(2 * capacity);
  }

  push(lowId: number, version: number, first: number, second: number): void {
    this.lowIds[this.count] = lowId;
    this.versions[this.count] = version;
    this.values[2 * this.count] = first;
    this.values[2 * this.count++ + 1] = second;
  }

  /** Returns a page with the entries of both, which is this one if it has room. */
  joinedWith(other: IdPage): IdPage {
    const needed = this.count + other.count;
    if (needed > this.lowIds.length) {
      return new IdPage(Math.max(needed, Math.ceil(this.count * 1.25))).joinedWith(this).joinedWith(other);
    }
    this.lowIds.set(other.lowIds.subarray(0, other.count), this.count);
    this.versions.set(other.versions.subarray(0, other.count), this.count);
    this.values.set(other.values.subarray(0, 2 * other.count), 2 * this.count);
    this.count = needed;
    return this;
  }

  /** Returns the page in order of id and with each id once. */
  sealed(): IdPage {
    let ascending = 1;
    while (ascending < this.count && this.lowIds[ascending - 1]! < this.lowIds[ascending]!) ascending++;
    const page = ascending < this.count ? this.winners() : this;
    page.versions = NO_VERSIONS;
    return page;
  }

  /** The place of an id in a sealed page, or -1. */
  slotOf(lowId: number): number {
    const { lowIds } = this;
    let slot = 0;
    for (let size = this.count; size > 1; size -= size >> 1) {
      if (lowIds[slot + (size >> 1)]! <= lowId) slot += size >> 1;
    }
    return lowIds[slot] === lowId ? slot : -1;
  }

  /** Of an id's copies the last wins, unless versions show that it is the older. */
  private winners(): IdPage {
    const distinct: number[] = [];
    for (let slot = 0; slot < this.count; slot++) {
      const lowId = this.lowIds[slot]!;
      const version = this.versions[slot]!;
      if (copiesOf[lowId] === MAX_COPIES) continue;
      const copy = ++copiesOf[lowId]!;
      if (copy === 1) distinct.push(lowId);
      else if (version > 0 && version < this.versions[winnerOf[lowId]!]!) continue;
      winnerOf[lowId] = slot;
      winningCopyOf[lowId] = copy;
    }
    const page = new IdPage(distinct.length);
    const winningCopies = new Uint8Array(distinct.length);
    for (const lowId of new Uint16Array(distinct).sort()) {
      const slot = winnerOf[lowId]!;
      winningCopies[page.count] = winningCopyOf[lowId]!;
      page.push(lowId, 0, this.values[2 * slot]!, this.values[2 * slot + 1]!);
      copiesOf[lowId] = 0;
    }
    if (page.count < this.count) page.winningCopies = winningCopies;
    return page;
  }
}
