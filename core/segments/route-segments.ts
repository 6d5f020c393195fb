import type { RouteSegment } from "../contract/segments";
import { distancesAlong } from "../geo/line";
import type { Point } from "../geo/point";
import type { PlaceIndex } from "../places/place-index";
import type { Graph } from "../routing/graph/graph";
import { describeSegment } from "./describe-segment";
import { isListed } from "./listing";
import { matchSegments } from "./match";
import { partsUnderOwnPower } from "./own-power";
import { fixAt } from "./track-position";

export type SegmentOnRoute = Omit<RouteSegment, "best">;

/** The line is matched as a track whose clock counts metres. */
export function segmentsAlong(line: readonly Point[], graph: Graph, places?: PlaceIndex): SegmentOnRoute[] {
  const distancesM = distancesAlong(line);
  const track = line.map(({ lat, lon }, index) => ({ lat, lon, ele: 0, time: distancesM[index]!, hr: null }));
  return partsUnderOwnPower(track, []).flatMap((part) =>
    matchSegments(graph, part).flatMap(({ chain, from, to, isBeside }) => {
      const segment = describeSegment(graph, chain, places);
      return isListed({ segment, isBeside })
        ? { segment, fromM: fixAt(part, from).time, toM: fixAt(part, to).time }
        : [];
    }),
  );
}
