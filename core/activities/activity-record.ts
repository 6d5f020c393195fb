import { MAX_ACTIVITY_NAME_LENGTH, type ActivitySummary, type TrackFigures } from "../contract/activities";
import { photoAddress } from "../contract/photos";
import { thinLine } from "../geo/thin-line";
import { oneLine } from "../text/one-line";
import { measureTrack } from "./figures";
import { nameOf } from "./names";
import { sportBySpeed } from "./sports";
import type { Outing, Track } from "./track";

const OUTLINE_POINTS = 96;

/** What is stored of an activity beside its track. */
export interface ActivityRecord extends Omit<ActivitySummary, "name" | "isUnnamed" | "summitIds" | "photoUrls"> {
  /** By the user or the file. */
  givenName: string | null;
}

export type OutingFacts = TrackFigures & Pick<ActivityRecord, "givenName" | "sport" | "device" | "outline">;

export function factsOf({ name, sport, device }: Outing, track: Track): OutingFacts {
  const figures = measureTrack(track);
  return {
    ...figures,
    givenName: oneLine(name ?? "", MAX_ACTIVITY_NAME_LENGTH) || null,
    device: oneLine(device ?? "", MAX_ACTIVITY_NAME_LENGTH) || null,
    sport: sport ?? sportBySpeed(figures),
    outline: thinLine(track, OUTLINE_POINTS),
  };
}

/** For its owner. */
export function summaryOf(record: ActivityRecord, baseUrl: string): ActivitySummary {
  const { givenName, ...facts } = record;
  return {
    ...facts,
    ...nameOf(record),
    summitIds: record.summits.map(({ id }) => id),
    photoUrls: record.photoIds.map((id) => photoAddress(baseUrl, id)),
  };
}
