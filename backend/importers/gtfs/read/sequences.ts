import { Column } from "@gratweg/core/routing/build/column";

const FNV_PRIME = 0x01000193;

/** Lists of integers, each held once, one after another. A text as each one's key would take several times the room. */
export class Sequences {
  readonly values = new Column(Int32Array);
  /** Where each list starts in `values`, and then their length. */
  readonly firsts = [0];
  private readonly byHash = new Map<number, number>();

  numberOf(list: readonly number[]): number {
    let hash = list.length;
    for (const value of list) hash = Math.imul(hash ^ value, FNV_PRIME);
    for (; this.byHash.has(hash); hash++) {
      const known = this.byHash.get(hash)!;
      const held = this.values.values().subarray(this.firsts[known], this.firsts[known + 1]);
      if (held.length === list.length && list.every((value, index) => value === held[index])) return known;
    }
    for (const value of list) this.values.push(value);
    this.firsts.push(this.values.length);
    return this.byHash.set(hash, this.byHash.size).size - 1;
  }
}
