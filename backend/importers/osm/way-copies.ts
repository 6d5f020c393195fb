import { millisecondsInMinute } from "date-fns/constants";
import type { Extract } from "./extract";
import { IdTable } from "./id-table";
import type { PbfElement } from "./pbf-elements";

/** Equal for two copies of an element in the same state: its version, or else the date of its file, as a negative. */
export function editionOf({ version }: PbfElement, { header }: Extract): number {
  return version > 0 ? version : -((header.dataAt?.getTime() ?? 0) / millisecondsInMinute) | 0;
}

/** Makes one way of the copies that several extracts hold. */
export class WayCopies {
  /** The edition and the nodes' checksum of the winning copy. */
  private readonly table = new IdTable();
  private readonly clippedCopies = new Map<number, number[][]>();

  get size(): number {
    return this.table.size;
  }

  add({ id, version, refs }: PbfElement, edition: number): void {
    this.table.add(id, version, edition, checksumOf(refs));
  }

  seal(): void {
    this.table.seal();
  }

  /**
   * Asked for each copy in the order of adding, it gives the way's lines of node ids for the winner, and none for the
   * others. There are several lines only where a tool has clipped the way differently for each extract.
   */
  linesOf({ id, refs }: PbfElement, edition: number): number[][] {
    const clipped = this.clippedCopies.get(id);
    if (this.table.isWinningCopy(id)) return clipped ? withoutRepeatedSteps([refs, ...clipped]) : [refs];
    this.table.seek(id);
    if (this.table.first === edition && this.table.second !== checksumOf(refs)) {
      this.clippedCopies.set(id, [...(clipped ?? []), refs]);
    }
    return [];
  }
}

function checksumOf(ids: number[]): number {
  let checksum = ids.length;
  for (let index = 0; index < ids.length; index++) checksum = Math.imul(checksum, 0x01000193) ^ ids[index]!;
  return checksum;
}

function withoutRepeatedSteps(copies: number[][]): number[][] {
  const seen = new Set<string>();
  const lines: number[][] = [];
  for (const ids of copies.sort((a, b) => b.length - a.length)) {
    let line: number[] | undefined;
    for (let index = 1; index < ids.length; index++) {
      const step = `${ids[index - 1]} ${ids[index]}`;
      if (seen.has(step)) line = undefined;
      else if (line) line.push(ids[index]!);
      else lines.push((line = ids.slice(index - 1, index + 1)));
      seen.add(step);
    }
  }
  return lines;
}
