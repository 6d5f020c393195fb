import { getMe } from "@gratweg/core/contract/account";
import { getActivity, getActivityTotals, listActivities } from "@gratweg/core/contract/activities";
import type { Endpoint } from "@gratweg/core/contract/endpoint";
import { listPastPredictions } from "@gratweg/core/contract/learned-pace";
import { findSegmentsAlong, getSegment, listRivals, listSegmentEfforts } from "@gratweg/core/contract/segments";

/** The calls whose answers go stale when an activity comes, goes or changes. */
export const ACTIVITY_CALLS: Endpoint[] = [
  listActivities,
  getActivityTotals,
  getActivity,
  getMe,
  listPastPredictions,
  getSegment,
  listSegmentEfforts,
  findSegmentsAlong,
  listRivals,
];
