import { nearestFraction } from "@gratweg/core/geo/line";
import Flatbush from "flatbush";
import { between, pairs } from "../lines";
import { distance, type Spot } from "../sheet";
import type { Way } from "../ways/way";

export interface Segment {
  way: Way;
  from: Spot;
  to: Spot;
}

/** Finds the straight pieces of some ways by position. */
export class Segments {
  private readonly all: Segment[];
  private readonly index: Flatbush;

  constructor(ways: Way[]) {
    this.all = ways.flatMap((way) => pairs(way.line).map(([from, to]) => ({ way, from, to })));
    this.index = new Flatbush(this.all.length);
    for (const { from, to } of this.all) this.index.add(...boxOf(from, to));
    this.index.finish();
  }

  anyWithin(radiusM: number, spot: Spot): boolean {
    const { x, y } = spot;
    return this.index.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM).some((found) => {
      const { from, to } = this.all[found]!;
      return distance(between(from, to, nearestFraction(from.x - x, from.y - y, to.x - x, to.y - y)), spot) < radiusM;
    });
  }

  /** Where the straight line crosses them, in its order. Meeting at an end is no crossing. */
  crossings(from: Spot, to: Spot): Spot[] {
    const shares = this.index.search(...boxOf(from, to)).flatMap((found) => {
      const other = this.all[found]!;
      const [before, after] = [sideOf(other.from, other.to, from), sideOf(other.from, other.to, to)];
      const crosses = before * after < 0 && sideOf(from, to, other.from) * sideOf(from, to, other.to) < 0;
      return crosses ? [before / (before - after)] : [];
    });
    return shares.sort((a, b) => a - b).map((share) => between(from, to, share));
  }
}

function boxOf(from: Spot, to: Spot): [number, number, number, number] {
  return [Math.min(from.x, to.x), Math.min(from.y, to.y), Math.max(from.x, to.x), Math.max(from.y, to.y)];
}

function sideOf(from: Spot, to: Spot, spot: Spot): number {
  return (to.x - from.x) * (spot.y - from.y) - (to.y - from.y) * (spot.x - from.x);
}
