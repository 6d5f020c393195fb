import { listArcs } from "@gratweg/core/routing/build/index-network";

export interface Groups {
  /** Where each key's indexes start in `indexes`, and then their count. */
  firsts: Uint32Array;
  indexes: Uint32Array;
  of(key: number): Uint32Array;
}

/** The indexes of an array by the key that stands there: the sort that also lists a trail junction's arcs. */
export function groupIndexes(keys: Uint32Array, keyCount: number): Groups {
  const { firstArcs: firsts, arcs: indexes } = listArcs(keys, keyCount);
  return { firsts, indexes, of: (key) => indexes.subarray(firsts[key], firsts[key + 1]) };
}
