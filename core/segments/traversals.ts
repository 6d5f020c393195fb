import { range } from "d3-array";
import { distancesAlong, pointAlong } from "../geo/line";
import type { Point3 } from "../geo/point";
import { lastIndexAtMost } from "../math/interpolate";
import { fitToPath, type Fit } from "./follow";
import type { Pass } from "./passes";
import { overlapOf, type TrackSpan } from "./track-position";
import { lengthWithin, SAMPLE_EVERY_M, samplesWithin, type Trail } from "./trail";

/** Sparse fixes cut corners, but a track that is shorter than this has gone straight through tight switchbacks. */
const MIN_SHARE_OF_LENGTH = 0.7;
/** A winding path may come by its own end before it gets there. */
const MAX_PASSES_OF_THE_END = 4;

export interface Traversal extends TrackSpan, Fit {
  /** The line in even steps. */
  path: Point3[];
  lengthM: number;
}

/** Each time that the track follows the line from one of its passes of the start to one of the end. */
export function findTraversals(trail: Trail, line: readonly Point3[], starts: Pass[], ends: Pass[]): Traversal[] {
  const distancesM = distancesAlong(line);
  const lengthM = distancesM[line.length - 1]!;
  const steps = Math.ceil(lengthM / SAMPLE_EVERY_M) || 1;
  const arrivals = ends.map(({ arrival }) => arrival);
  let path: Point3[] | undefined;

  const found: (Traversal & { endsOffM: number })[] = [];
  for (const start of starts) {
    const next = lastIndexAtMost(arrivals, start.departure) + 1;
    for (const end of ends.slice(next, next + MAX_PASSES_OF_THE_END)) {
      const span = { from: start.departure, to: end.arrival };
      const endsOffM = start.offM + end.offM;
      const twin = found.length > 0 && overlapOf(found.at(-1)!, span) > 0 ? found.at(-1) : undefined;
      if ((twin && twin.endsOffM <= endsOffM) || lengthWithin(trail, span) < lengthM * MIN_SHARE_OF_LENGTH) continue;

      path ??= range(steps + 1).map((step) => pointAlong(line, distancesM, (lengthM * step) / steps));
      const fit = fitToPath(samplesWithin(trail, span), path);
      if (!fit) continue;
      if (twin) found.pop();
      found.push({ ...span, ...fit, path, lengthM, endsOffM });
    }
  }
  return found;
}
