import { publicActivitySchema, type PublicActivity, type TrackFigures } from "../contract/activities";
import { publicEffortSchema, type Effort } from "../contract/efforts";
import { alpineDayOf, middayOf } from "../time/day";
import { summaryOf, type ActivityRecord } from "./activity-record";
import { measureTrack } from "./figures";
import { hideEnds } from "./hidden-ends";
import { partsBetweenPauses, toTrackPoints, type Track } from "./track";

const publicFactsSchema = publicActivitySchema.omit({ track: true, efforts: true });
const NO_PLACE = { locality: null, timeZone: undefined, weather: null };

/**
 * All that anyone but the owner gets of an activity. Full totals would give the hidden start away, so every figure is
 * measured anew, and the schemas drop any field that they do not name.
 */
export function publicViewOf(record: ActivityRecord, track: Track, efforts: Effort[], baseUrl: string): PublicActivity {
  const ends = hideEnds(track);
  const shown = ends.shown.map((fix) => ({ ...fix, hr: null }));
  const parts = partsBetweenPauses(shown);
  const isShown = (from: string, seconds: number = 0): boolean =>
    parts.some((part) => part[0]!.time <= Date.parse(from) && Date.parse(from) + seconds * 1000 <= part.at(-1)!.time);

  const summits = record.summits.filter((summit) => isShown(summit.reachedAt) && !ends.hides(summit));
  const facts = shown.length > 0 ? measureTrack(shown) : { ...noFigures(record), ...NO_PLACE };
  return {
    ...publicFactsSchema.parse(summaryOf({ ...record, ...facts, summits }, baseUrl)),
    track: toTrackPoints(shown),
    efforts: efforts
      .filter(({ startedAt, seconds }) => isShown(startedAt, seconds))
      .filter(({ segment }) => !ends.hides(segment.fromJunction) && !ends.hides(segment.toJunction))
      .map((effort) => publicEffortSchema.parse({ ...effort, avgHr: null, climbEfficiency: null })),
  };
}

function noFigures({ startedAt }: TrackFigures): TrackFigures {
  return {
    startedAt: middayOf(alpineDayOf(new Date(startedAt))).toISOString(),
    distanceM: 0,
    ascentM: 0,
    descentM: 0,
    movingSeconds: 0,
    elapsedSeconds: 0,
    highestM: null,
    avgHr: null,
    maxHr: null,
  };
}
