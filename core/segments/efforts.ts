import { range } from "d3-array";
import { secondsInHour } from "date-fns/constants";
import { heartFigures } from "../activities/figures";
import type { Track } from "../activities/track";
import type { Sport } from "../contract/activities";
import type { Segment } from "../contract/efforts";
import type { SplitAttempt } from "../contract/segments";
import { clamp, interpolate } from "../math/interpolate";
import type { PlaceIndex } from "../places/place-index";
import type { Graph } from "../routing/graph/graph";
import { describeSegment } from "./describe-segment";
import { isLong } from "./listing";
import type { Match, MatchedTrack } from "./match";
import { isHumanlyPossible } from "./own-power";
import { fixAt, secondsWithin } from "./track-position";

const SPLITS = 10;

export interface TimedEffort extends Omit<SplitAttempt, "id" | "activityId"> {
  segment: Segment;
  isBeside: boolean;
}

export function findEfforts(
  parts: readonly MatchedTrack[],
  sport: Sport,
  graph: Graph,
  places?: PlaceIndex,
): TimedEffort[] {
  return parts
    .flatMap(({ track, matches }) =>
      matches.map((match) => timeEffort(track, match, describeSegment(graph, match.chain, places))),
    )
    .filter(({ segment: { lengthM, gainM, lossM }, seconds }) => {
      return seconds > 0 && isHumanlyPossible(sport, lengthM, gainM - lossM, seconds);
    });
}

export function climbEfficiency(gainM: number, seconds: number, avgHr: number | null): number | null {
  return avgHr ? Math.round((100 * gainM * secondsInHour) / seconds / avgHr) / 100 : null;
}

function timeEffort(track: Track, match: Match, segment: Segment): TimedEffort {
  const startMs = fixAt(track, match.from).time;
  const seconds = Math.round(secondsWithin(track, match));
  const { avgHr } = heartFigures(track.slice(Math.floor(match.from), Math.ceil(match.to) + 1));
  const shares = match.times.map((_, index) => index / (match.times.length - 1));
  const between = range(1, isLong(segment) ? SPLITS : 1).map((split) =>
    clamp(Math.round((interpolate(shares, match.times, split / SPLITS) - startMs) / 1000), 0, seconds),
  );
  return {
    segment,
    startedAt: new Date(startMs).toISOString(),
    seconds,
    avgHr,
    climbEfficiency: climbEfficiency(segment.gainM, seconds, avgHr),
    splits: [0, ...between, seconds],
    isBeside: match.isBeside,
  };
}
