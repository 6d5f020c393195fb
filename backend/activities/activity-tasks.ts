import { summaryOf, type ActivityRecord } from "@gratweg/core/activities/activity-record";
import { writeActivityGpx } from "@gratweg/core/activities/gpx-outings";
import { publicViewOf } from "@gratweg/core/activities/public-view";
import { toTrackPoints, type Outing } from "@gratweg/core/activities/track";
import type { Activity, PublicActivity, Sport } from "@gratweg/core/contract/activities";
import type { Effort } from "@gratweg/core/contract/efforts";
import type { Task } from "../workers/task";
import { importTasks } from "./import/import-tasks";
import { unpackTrack } from "./packed-track";
import { prepareOuting, type PreparedOuting } from "./prepare-outing";
import { surveyTrack, type Survey } from "./survey-track";

export const prepareOutingTask: Task<Outing, PreparedOuting> = { name: "prepare-outing", run: prepareOuting };

export const surveyTask: Task<{ packedTrack: Uint8Array; sport: Sport }, Survey> = {
  name: "survey-track",
  run: ({ packedTrack, sport }, packs) => surveyTrack(unpackTrack(packedTrack), sport, packs),
};

export type ActivityFormat = "json" | "gpx";

interface WriteOrder {
  record: ActivityRecord;
  packedTrack: Uint8Array;
  efforts: Effort[];
  twins: ActivityRecord[];
  isOwner: boolean;
  format: ActivityFormat;
  baseUrl: string;
}

export const writeActivityTask: Task<WriteOrder, Uint8Array> = {
  name: "write-activity",
  run({ record, packedTrack, efforts, twins, isOwner, format, baseUrl }) {
    const track = unpackTrack(packedTrack);
    const view: Activity | PublicActivity = isOwner
      ? {
          ...summaryOf(record, baseUrl),
          twins: twins.map((twin) => summaryOf(twin, baseUrl)),
          efforts,
          track: toTrackPoints(track),
        }
      : publicViewOf(record, track, efforts, baseUrl);
    return new TextEncoder().encode(format === "gpx" ? writeActivityGpx(view) : JSON.stringify(view));
  },
};

export const activityTasks = [prepareOutingTask, surveyTask, writeActivityTask, ...importTasks];
