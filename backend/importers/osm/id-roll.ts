import { clamp } from "@gratweg/core/math/interpolate";
import { Column } from "@gratweg/core/routing/build/column";
import { IdIndex, IDS_PER_PAGE } from "./id-index";

const MAX_VERSION = 0xffff;
const LOW_BITS = IDS_PER_PAGE - 1;

/**
 * Takes down the ids of one type of element: of any size or sign, in any order, and repeated. Each mention of an id is
 * a copy, and copies are numbered in the order of reading.
 */
export class IdRoll {
  /** For each copy, its version above the low bits of its id. */
  private readonly entries = new Column(Int32Array);
  // A run is a row of copies on one page.
  private readonly runPages = new Column(Uint32Array);
  private readonly runStarts = new Column(Uint32Array);
  private readonly pagesByHighId = new Map<number, number>();
  private highId = NaN;

  get copies(): number {
    return this.entries.length;
  }

  /** A version below 1 is unknown. */
  add(id: number, version: number): void {
    const highId = Math.floor(id / IDS_PER_PAGE);
    const copy = this.entries.push((clamp(version, 0, MAX_VERSION) << 16) | (id - highId * IDS_PER_PAGE));
    if (highId === this.highId) return;
    this.highId = highId;
    if (!this.pagesByHighId.has(highId)) this.pagesByHighId.set(highId, this.pagesByHighId.size);
    this.runPages.push(this.pagesByHighId.get(highId)!);
    this.runStarts.push(copy);
  }

  /** Of an id's copies the last wins, unless versions show that it is the older. Each of the others is reported. */
  sorted(onLoser: (loser: number, winner: number) => void): IdIndex {
    const entries = this.entries.values();
    const { copies, pageEnds } = this.copiesByPage();
    const pageStarts = new Uint32Array(pageEnds.length + 1);
    const lowIds = new Uint16Array(entries.length);
    const winnerOf = new Int32Array(IDS_PER_PAGE).fill(-1);
    for (let page = 0, first = 0, size = 0; page < pageEnds.length; first = pageEnds[page++]!) {
      for (let at = first; at < pageEnds[page]!; at++) {
        const copy = copies[at]!;
        const lowId = entries[copy]! & LOW_BITS;
        const version = entries[copy]! >>> 16;
        const rival = winnerOf[lowId]!;
        if (rival < 0) lowIds[size++] = lowId;
        if (rival < 0 || version === 0 || version >= entries[rival]! >>> 16) winnerOf[lowId] = copy;
      }
      for (let at = first; at < pageEnds[page]!; at++) {
        const winner = winnerOf[entries[copies[at]!]! & LOW_BITS]!;
        if (copies[at] !== winner) onLoser(copies[at]!, winner);
      }
      for (let index = pageStarts[page]!; index < size; index++) winnerOf[lowIds[index]!] = -1;
      lowIds.subarray(pageStarts[page], size).sort();
      pageStarts[page + 1] = size;
    }
    return new IdIndex(this.pagesByHighId, pageStarts, lowIds.subarray(0, pageStarts.at(-1)));
  }

  /** A counting sort, which keeps each page's copies in the order of reading. */
  private copiesByPage(): { copies: Uint32Array; pageEnds: Uint32Array } {
    const [pages, starts] = [this.runPages.values(), this.runStarts.values()];
    const copies = new Uint32Array(this.entries.length);
    const endOf = (run: number): number => starts[run + 1] ?? copies.length;
    const cursors = new Uint32Array(this.pagesByHighId.size + 1);
    pages.forEach((page, run) => (cursors[page + 1]! += endOf(run) - starts[run]!));
    for (let page = 1; page < cursors.length; page++) cursors[page]! += cursors[page - 1]!;
    pages.forEach((page, run) => {
      for (let copy = starts[run]!, end = endOf(run); copy < end; copy++) copies[cursors[page]!++] = copy;
    });
    return { copies, pageEnds: cursors.subarray(0, -1) };
  }
}
