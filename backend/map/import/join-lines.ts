import type { Position } from "./sheet";

/** Far more than the steps along a sheet, so that two positions never share a key. */
const ROW_LENGTH = 2 ** 25;

/** Joins lines end to end wherever they meet, turning them round where needed. Long lines carry names, and simplify well. */
export function joinLines(lines: Position[][]): Position[][] {
  const unused = new Set(lines);
  const linesByEnd = new Map<number, Position[][]>();
  for (const line of lines) {
    for (const key of [keyOf(line[0]!), keyOf(line.at(-1)!)]) {
      if (!linesByEnd.has(key)) linesByEnd.set(key, []);
      linesByEnd.get(key)!.push(line);
    }
  }

  function extend(joined: Position[]): Position[] {
    for (;;) {
      const end = keyOf(joined.at(-1)!);
      const next = linesByEnd.get(end)!.pop();
      if (!next) return joined;
      if (!unused.delete(next)) continue;
      joined.pop();
      for (const position of keyOf(next[0]!) === end ? next : next.toReversed()) joined.push(position);
    }
  }

  return lines.flatMap((line) => (unused.delete(line) ? [extend(extend(line.toReversed()).reverse())] : []));
}

function keyOf(position: Position): number {
  return position[1] * ROW_LENGTH + position[0];
}
