import Flatbush from "flatbush";
import { boundsOf, type Bounds } from "../../geo/bounds";

/** An outer ring and its holes. In degrees, as lon, lat, lon, lat, … A ring that is cut open is closed straight across. */
export type Outline = readonly ArrayLike<number>[];

/** Paths over ice carry no tag that says so: only the glacier's outline tells. */
export class Glaciers {
  private readonly tree: Flatbush | undefined;

  constructor(private readonly outlines: readonly Outline[]) {
    if (outlines.length === 0) return;
    this.tree = new Flatbush(outlines.length);
    for (const [outer] of outlines) this.tree.add(...boundsOfRing(outer!));
    this.tree.finish();
  }

  /** Whether any part of the step from a to b lies on ice. */
  touch(ax: number, ay: number, bx: number, by: number): boolean {
    if (!this.tree) return false;
    return this.tree.collides(Math.min(ax, bx), Math.min(ay, by), Math.max(ax, bx), Math.max(ay, by), (outline) =>
      touches(this.outlines[outline]!, ax, ay, bx, by),
    );
  }
}

/** The step's middle is inside, or the step crosses the rim. One that only ends on the rim does not count. */
function touches(outline: Outline, ax: number, ay: number, bx: number, by: number): boolean {
  const x = (ax + bx) / 2;
  const y = (ay + by) / 2;
  let isInside = false;
  for (const ring of outline) {
    for (let index = 0; index < ring.length; index += 2) {
      const px = ring[index]!;
      const py = ring[index + 1]!;
      const qx = ring[(index + 2) % ring.length]!;
      const qy = ring[(index + 3) % ring.length]!;
      if (py > y !== qy > y && x < px + ((qx - px) * (y - py)) / (qy - py)) isInside = !isInside;
      const partsRim = side(ax, ay, bx, by, px, py) * side(ax, ay, bx, by, qx, qy) < 0;
      if (partsRim && side(px, py, qx, qy, ax, ay) * side(px, py, qx, qy, bx, by) < 0) return true;
    }
  }
  return isInside;
}

function side(ax: number, ay: number, bx: number, by: number, x: number, y: number): number {
  return (bx - ax) * (y - ay) - (by - ay) * (x - ax);
}

function boundsOfRing(ring: ArrayLike<number>): Bounds {
  return boundsOf(Array.from({ length: ring.length / 2 }, (_, at) => ({ lon: ring[2 * at]!, lat: ring[2 * at + 1]! })));
}
