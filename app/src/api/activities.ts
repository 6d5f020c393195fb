import { getMe } from "@gratweg/core/contract/account";
import { getActivity, getActivityTotals, listActivities } from "@gratweg/core/contract/activities";
import type { Endpoint } from "@gratweg/core/contract/endpoint";

/** The calls whose answers go stale when an activity comes, goes or changes. */
export const ACTIVITY_CALLS: Endpoint[] = [listActivities, getActivityTotals, getActivity, getMe];
