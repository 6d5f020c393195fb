import { changeActivity, deleteActivity } from "@gratweg/core/contract/activities";
import { Refusal } from "@gratweg/core/contract/refusal";
import { ACTIVITY_CALLS } from "@/api/activities";
import type { ActivityChange } from "@/utils/activities/activity-changes";
import type { EditKind } from "../offline/edit-kind";

export const activityEdit: EditKind<ActivityChange> = {
  name: "activity",
  describe: ({ title }) => title,
  invalidates: ACTIVITY_CALLS,
  async send({ id, labels }, { call }) {
    try {
      await (labels ? call(changeActivity, { id, ...labels }) : call(deleteActivity, { id }));
    } catch (error) {
      // Another device has deleted it.
      if (!(error instanceof Refusal && error.status === 404)) throw error;
    }
  },
};
