import { getMe, signOut } from "@gratweg/core/contract/account";
import { saveRecording } from "@gratweg/core/contract/activities";
import type { Endpoint } from "@gratweg/core/contract/endpoint";
import { searchJourneys } from "@gratweg/core/contract/journeys";
import { startLiveShare } from "@gratweg/core/contract/live";
import { findPlacesAlong } from "@gratweg/core/contract/places";
import { notFound, Refusal } from "@gratweg/core/contract/refusal";
import { changeRoute, getRoute } from "@gratweg/core/contract/saved-routes";
import { findSegmentsAlong } from "@gratweg/core/contract/segments";
import { listWatchRoutes } from "@gratweg/core/contract/watch";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import { loadSentRoutes } from "./sent-routes";

/** Besides the public calls. Any other, and so any new one, is closed to a watch. */
const WATCH_CALLS = new Set<Endpoint>([
  getMe,
  signOut,
  listWatchRoutes,
  getRoute,
  changeRoute,
  findPlacesAlong,
  findSegmentsAlong,
  searchJourneys,
  saveRecording,
  startLiveShare,
]);

function notForWatch(): Refusal {
  return new Refusal(403, "not_for_watch", "A watch cannot do this. Use the app on your phone.");
}

export function requireWatchCall(endpoint: Endpoint): void {
  if (!WATCH_CALLS.has(endpoint)) throw notForWatch();
}

/** A watch signs out only itself, knows only the routes that were sent to it, and changes only their state. */
export async function requireWatchInput(
  db: Db,
  owner: Account,
  endpoint: Endpoint,
  { id, everywhere, name, visibility }: Record<string, unknown>,
): Promise<void> {
  if (endpoint === signOut && everywhere) throw notForWatch();
  if (endpoint !== getRoute && endpoint !== changeRoute) return;
  if (name !== undefined || visibility !== undefined) throw notForWatch();
  if (!(await loadSentRoutes(db, owner)).some((route) => route.id === id)) throw notFound("route");
}
