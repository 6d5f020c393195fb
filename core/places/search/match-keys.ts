import type { NameIndex } from "./name-index";

/** A run of the index's keys that begin with a term. */
export interface KeyRange {
  from: number;
  to: number;
  typos: number;
  /** The term is all of these keys, not only their beginning. */
  isWhole: boolean;
}

/**
 * The keys that begin with `term`, give or take typos: a letter added, lost, changed, or swapped with the next.
 * It walks the keys as a trie with one row of the edit-distance table per letter, and leaves a branch once no cell is
 * within reach. The ranges do not overlap.
 */
export function matchKeys({ units, keyStarts }: NameIndex, term: string, maxTypos: number): KeyRange[] {
  const ranges: KeyRange[] = [];
  const length = term.length;
  const rows = Array.from({ length: length + maxTypos + 2 }, () => new Uint16Array(length + 1));
  rows[0]!.forEach((_, column, row) => (row[column] = column));

  const unitAt = (key: number, depth: number): number => units[keyStarts[key]! + depth]!;

  function endOfBranch(from: number, to: number, depth: number, unit: number): number {
    while (from < to) {
      const middle = (from + to) >>> 1;
      if (unitAt(middle, depth) <= unit) from = middle + 1;
      else to = middle;
    }
    return from;
  }

  /** Returns the row's least cell. */
  function fillRow(depth: number, unit: number, unitBefore: number): number {
    const row = rows[depth]!;
    const above = rows[depth - 1]!;
    let least = (row[0] = depth);
    for (let column = 1; column <= length; column++) {
      const wanted = term.charCodeAt(column - 1);
      let typos = Math.min(above[column]! + 1, row[column - 1]! + 1, above[column - 1]! + (wanted === unit ? 0 : 1));
      if (column > 1 && wanted === unitBefore && term.charCodeAt(column - 2) === unit) {
        typos = Math.min(typos, rows[depth - 2]![column - 2]! + 1);
      }
      row[column] = typos;
      if (typos < least) least = typos;
    }
    return least;
  }

  /** Once every typo is spent, only these letters can follow, and the other branches are skipped unseen. */
  function lettersThatKeepUp(depth: number): number[] | undefined {
    const row = rows[depth]!;
    const letters: number[] = [];
    for (let column = 0; column < length; column++) {
      if (row[column]! < maxTypos) return undefined;
      if (row[column] === maxTypos) letters.push(term.charCodeAt(column));
    }
    return letters;
  }

  /** `typosSoFar` is the best match of the whole term against any shorter beginning of these keys. */
  function walk(from: number, end: number, depth: number, unitBefore: number, typosSoFar: number): void {
    const typosHere = rows[depth]![length]!;
    const typos = Math.min(typosSoFar, typosHere);
    const wanted = typos > maxTypos ? lettersThatKeepUp(depth) : undefined;
    while (from < end) {
      const unit = unitAt(from, depth);
      if (wanted && !wanted.includes(unit)) {
        const next = Math.min(...wanted.filter((letter) => letter > unit));
        from = next === Infinity ? end : endOfBranch(from, end, depth, next - 1);
        continue;
      }
      const to = endOfBranch(from, end, depth, unit);
      if (unit !== 0 && fillRow(depth + 1, unit, unitBefore) <= Math.min(typos, maxTypos)) {
        walk(from, to, depth + 1, unit, typos);
      } else if (typos <= maxTypos) {
        ranges.push({ from, to, typos, isWhole: unit === 0 && typosHere === typos });
      }
      from = to;
    }
  }

  walk(0, keyStarts.length, 0, 0, Infinity);
  return ranges;
}
