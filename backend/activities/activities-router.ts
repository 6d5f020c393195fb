import { summaryOf } from "@gratweg/core/activities/activity-record";
import { activityDeleted } from "@gratweg/core/activities/refusals";
import { recordedParts } from "@gratweg/core/activities/track";
import {
  addActivityPhoto,
  changeActivity,
  deleteActivity,
  deleteActivityPhoto,
  getActivity,
  getActivityGpx,
  getActivityTotals,
  listActivities,
  saveRecording,
  separateActivity,
} from "@gratweg/core/contract/activities";
import type { ServerContext } from "../context";
import { handle, WrittenJson, type Handler } from "../http/handler";
import { relabel, removeActivity, separate } from "./activity-edits";
import { attachPhoto, detachPhoto } from "./activity-photos";
import { relearn } from "./derived-records";
import { addUpFeed, listFeed } from "./feed-service";
import { saveOuting } from "./store-activity";
import { writeActivity } from "./write-activity";

export function activitiesRouter(context: ServerContext): Handler[] {
  const { db, config } = context;
  return [
    handle(listActivities, async ({ input, user }) => {
      const page = await listFeed(db, user, input);
      return { ...page, items: page.items.map((record) => summaryOf(record, config.PUBLIC_URL)) };
    }),
    handle(getActivityTotals, ({ input, user }) => addUpFeed(db, user, input)),
    handle(getActivity, async ({ input, user, response }) => {
      response.set("X-Robots-Tag", "noindex");
      return new WrittenJson(await writeActivity(context, user, input.id, "json"));
    }),
    handle(getActivityGpx, ({ input, user, response }) => {
      response.attachment(`${input.id}.gpx`);
      return writeActivity(context, user, input.id, "gpx");
    }),
    handle(changeActivity, async ({ input: { id, ...labels }, user }) => {
      await relabel(context, user, id, labels);
      return new WrittenJson(await writeActivity(context, user, id, "json"));
    }),
    handle(deleteActivity, ({ input, user }) => removeActivity(context, user, input.id)),
    handle(separateActivity, async ({ input, user }) =>
      summaryOf(await separate(context, user, input.id), config.PUBLIC_URL),
    ),
    handle(saveRecording, async ({ input: { id, sport, name = null, device = null, track }, user }) => {
      const outing = { name, sport, device, parts: recordedParts(track) };
      const stored = await saveOuting(context, user, outing, { source: "recorded", provider: "gratweg", id });
      if (stored.outcome === "deleted") throw activityDeleted();
      await relearn(context, user);
      return user.watchId ? undefined : summaryOf(stored.record, config.PUBLIC_URL);
    }),
    handle(addActivityPhoto, async ({ input, user, upload }) => ({
      photoId: await attachPhoto(context, user, input.id, await upload!.file.read()),
    })),
    handle(deleteActivityPhoto, ({ input, user }) => detachPhoto(context, user, input.id, input.photoId)),
  ];
}
