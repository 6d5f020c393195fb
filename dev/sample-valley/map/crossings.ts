import { pairs, splitLine } from "../lines";
import type { Way } from "../ways/way";
import { Segments } from "./segments";

/** Gives ways a common point wherever they cross. */
export function joinAtCrossings(ways: Way[]): Way[] {
  const segments = new Segments(ways);
  return ways.map((way) => ({
    ...way,
    line: [way.line[0]!, ...pairs(way.line).flatMap(([from, to]) => [...segments.crossings(from, to), to])],
  }));
}

export function addBridges(ways: Way[], rivers: Segments): Way[] {
  return ways.flatMap((way) =>
    splitLine(way.line, (from, to) => rivers.crossings(from, to).length > 0).map(({ kind: isBridge, line }) => ({
      ...way,
      line,
      tags: isBridge ? { ...way.tags, bridge: "yes", layer: "1" } : way.tags,
    })),
  );
}
