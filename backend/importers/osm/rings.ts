import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import type { Coordinates } from "./osm-consumer";

const MIN_RING_POINTS = 4;

/** Joins lines that share an end, in any order and direction, into rings and the chains that are left open. */
export function joinLines(lines: Coordinates[]): { rings: Coordinates[]; chains: Coordinates[] } {
  const unused = new Set(lines.filter((line) => !isClosed(line)));
  const byEnd = new Map<string, Coordinates[]>();
  for (const line of unused) {
    for (const key of [keyOf(startOf(line)), keyOf(endOf(line))]) byEnd.set(key, [...(byEnd.get(key) ?? []), line]);
  }
  const extend = (line: Coordinates): Coordinates => {
    const parts = [line];
    const startKey = keyOf(startOf(line));
    for (let key = keyOf(endOf(line)); key !== startKey; key = keyOf(endOf(parts.at(-1)!))) {
      const next = byEnd.get(key)?.find((candidate) => unused.has(candidate));
      if (!next) break;
      unused.delete(next);
      parts.push((keyOf(startOf(next)) === key ? next : reversed(next)).subarray(2));
    }
    return concatenated(parts);
  };
  const joined = lines.filter(isClosed);
  for (const line of unused) {
    unused.delete(line);
    const forwards = extend(line);
    joined.push(isClosed(forwards) ? forwards : extend(reversed(forwards)));
  }
  return { rings: joined.filter(isClosed).filter(enclosesArea), chains: joined.filter((line) => !isClosed(line)) };
}

/** Makes rings of an outline that the edge of an extract has cut, by going from each loose end to the nearest other. */
export function closeChains(chains: Coordinates[]): Coordinates[] {
  const unused = new Set(chains);
  const rings: Coordinates[] = [];
  for (const first of unused) {
    unused.delete(first);
    const parts = [first];
    for (;;) {
      const end = endOf(parts.at(-1)!);
      const next = nearestChain(end, unused, planeDistanceM(end, startOf(first)));
      if (!next) break;
      unused.delete(next.chain);
      parts.push(next.isBackwards ? reversed(next.chain) : next.chain);
    }
    rings.push(concatenated([...parts, first.subarray(0, 2)]));
  }
  return rings.filter(enclosesArea);
}

interface Continuation {
  chain: Coordinates;
  isBackwards: boolean;
}

function nearestChain(from: Point, chains: Iterable<Coordinates>, withinM: number): Continuation | undefined {
  let nearest: Continuation | undefined;
  for (const chain of chains) {
    const [toStartM, toEndM] = [planeDistanceM(from, startOf(chain)), planeDistanceM(from, endOf(chain))];
    if (Math.min(toStartM, toEndM) >= withinM) continue;
    withinM = Math.min(toStartM, toEndM);
    nearest = { chain, isBackwards: toEndM < toStartM };
  }
  return nearest;
}

function startOf(line: Coordinates): Point {
  return { lon: line[0]!, lat: line[1]! };
}

function endOf(line: Coordinates): Point {
  return { lon: line.at(-2)!, lat: line.at(-1)! };
}

function keyOf({ lat, lon }: Point): string {
  return `${lon} ${lat}`;
}

function isClosed(line: Coordinates): boolean {
  return line[0] === line.at(-2) && line[1] === line.at(-1);
}

function enclosesArea(ring: Coordinates): boolean {
  return ring.length >= 2 * MIN_RING_POINTS;
}

function reversed(line: Coordinates): Coordinates {
  return line.map((_, index) => line[(line.length - 1 - index) ^ 1]!);
}

function concatenated(parts: Coordinates[]): Coordinates {
  const line = new Float64Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    line.set(part, offset);
    offset += part.length;
  }
  return line;
}
