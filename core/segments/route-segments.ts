import { Refusal } from "../contract/refusal";
import type { RouteSegment } from "../contract/segments";
import { distancesAlong } from "../geo/line";
import type { Point } from "../geo/point";
import type { PlaceIndex } from "../places/place-index";
import type { Graph } from "../routing/graph/graph";
import { describeSegment } from "./describe-segment";
import { isListed } from "./listing";
import { matchParts } from "./match";
import { partsUnderOwnPower } from "./own-power";
import { fixAt } from "./track-position";

const MAX_LINE_KM = 1000;

export type SegmentOnRoute = Omit<RouteSegment, "best">;

/** The line is matched as a track whose clock counts metres. */
export function segmentsAlong(line: readonly Point[], graph: Graph, places?: PlaceIndex): SegmentOnRoute[] {
  const distancesM = distancesAlong(line);
  if (distancesM[line.length - 1]! > MAX_LINE_KM * 1000) {
    throw new Refusal(422, "line_too_long", `Segments are found along routes of up to ${MAX_LINE_KM} km.`);
  }
  const track = line.map(({ lat, lon }, index) => ({ lat, lon, ele: 0, time: distancesM[index]!, hr: null }));
  return matchParts(partsUnderOwnPower(track, []), graph).flatMap(({ track: part, matches }) =>
    matches.flatMap(({ chain, from, to, isBeside }) => {
      const segment = describeSegment(graph, chain, places);
      return isListed({ segment, isBeside })
        ? { segment, fromM: fixAt(part, from).time, toM: fixAt(part, to).time }
        : [];
    }),
  );
}
