import { settingsEdit } from "../account/settings-sync";
import { activityEdit } from "../activities/activity-edit";
import type { EditKind } from "./edit-kind";
import { routeEdit } from "../saved-routes/route-edit";
import { visitBatchEdit, visitEdit } from "../visit-edit";
import { watchRouteEdit } from "../watch-route-edit";
import { recordingEdit } from "../guidance/recording-edit";

/** Every kind of edit, so that the outbox can send those that it finds after a restart. */
export const EDIT_KINDS: EditKind<unknown>[] = [
  settingsEdit,
  routeEdit,
  watchRouteEdit,
  visitEdit,
  visitBatchEdit,
  activityEdit,
  recordingEdit,
];
