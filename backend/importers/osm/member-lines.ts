import { Column } from "@gratweg/core/routing/build/column";
import type { IdIndex } from "./id-index";

const WANTED = -1;

/** Keeps the node ids of the multipolygons' ways until the relations are read again, outside the JavaScript heap. */
export class MemberLineStore {
  /** For each way, the place after its number of lines in `numbers`; or `WANTED`, or 0. */
  private readonly starts: Int32Array;
  /** For each way its number of lines, and for each of those its length and its ids. */
  private readonly numbers = new Column(Float64Array);

  constructor(private readonly ways: IdIndex) {
    this.starts = new Int32Array(ways.size);
  }

  want(wayId: number): void {
    const way = this.ways.indexOf(wayId);
    if (way >= 0) this.starts[way] = WANTED;
  }

  keepIfWanted(wayId: number, lines: number[][]): void {
    const way = this.ways.indexOf(wayId);
    if (this.starts[way] !== WANTED) return;
    this.starts[way] = this.numbers.push(lines.length) + 1;
    for (const line of lines) {
      this.numbers.push(line.length);
      for (const id of line) this.numbers.push(id);
    }
  }

  /** None for a way that the extracts lack. */
  linesOf(wayId: number): number[][] {
    let at = this.starts[this.ways.indexOf(wayId)] ?? 0;
    if (at <= 0) return [];
    const numbers = this.numbers.values();
    return Array.from({ length: numbers[at - 1]! }, () =>
      Array.from(numbers.subarray(at + 1, (at += numbers[at]! + 1))),
    );
  }
}
