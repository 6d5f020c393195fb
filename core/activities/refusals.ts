import { MAX_ACTIVITIES, MAX_ACTIVITY_PHOTOS } from "../contract/activities";
import { IMPORT_LIMITS as LIMITS } from "../contract/imports";
import { Refusal } from "../contract/refusal";

const CAUSES = {
  no_positions: "It holds no positions, as with an indoor workout.",
  no_times: "It holds a planned route with no recorded times. You can open it as a route.",
  no_heights: "It lacks heights, and lies outside the map that could supply them.",
  too_short: "Its track has too few usable points.",
  not_activity: "This FIT file holds no activity, but other data such as sleep or settings.",
  unknown_format: "This is not a GPX, TCX or FIT file, nor a zip archive. Text must be in UTF-8.",
  file_empty: "The file is empty.",
  file_damaged: "The file is damaged or cut off.",
  track_too_large: `It is larger than ${LIMITS.trackMb} MB when unpacked.`,
  too_many_points: "It holds more records than can be read at once.",
  archive_damaged: "The zip archive is damaged, cut off or protected by a password.",
  list_unreadable:
    "The list of activities cannot be read, so names and sports come from the track files. Its columns are unknown, or it is not in UTF-8.",
  archive_empty: "The archive holds no GPX, TCX or FIT file.",
  archive_too_large: `The archive holds more than ${LIMITS.archiveGb} GB of tracks. Split it and import the parts.`,
  too_many_files: `The archive holds more than ${LIMITS.files.toLocaleString("en")} files. Split it and import the parts.`,
  nested_too_deep: `Archives nested more than ${LIMITS.depth} deep are not opened.`,
  source_unavailable: "The service did not answer. Try again later.",
  import_failed: "The import could not be finished. Try again: nothing will be doubled.",
  too_many_imports: "Too many imports are waiting. Try again when they are done.",
  too_many_activities: `An account holds up to ${MAX_ACTIVITIES.toLocaleString("en")} activities.`,
  too_many_activity_photos: `An activity holds up to ${MAX_ACTIVITY_PHOTOS} photos.`,
};

export type ActivityCause = keyof typeof CAUSES;

export function refusalFor(cause: ActivityCause): Refusal {
  return new Refusal(422, cause, CAUSES[cause], { ...LIMITS, activities: MAX_ACTIVITIES, photos: MAX_ACTIVITY_PHOTOS });
}

export function activityDeleted(): Refusal {
  return new Refusal(410, "activity_deleted", "This activity was deleted.");
}
