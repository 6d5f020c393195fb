import { liftQuery } from "@/api/lifts";
import { startingNow } from "@/api/places";
import { workOnChange } from "./background-work";
import { isOnlineAtom } from "./offline/connection-atom";
import { loadContent } from "./saved-routes/load-content";
import { newestRoutesAtom, savedRoutesAtom } from "./saved-routes/saved-routes-atom";
import { queryClientAtom, servicesAtom } from "./services-atom";
import type { Store } from "./store";

/** Puts the hours of the newest saved routes' lifts among the kept answers, whether or not a route is opened. */
export function keepLiftHours(store: Store): () => void {
  const { api } = store.get(servicesAtom);
  return workOnChange(store, [savedRoutesAtom, isOnlineAtom], async () => {
    for (const route of store.get(newestRoutesAtom)) {
      if (!store.get(isOnlineAtom)) return;
      const plan = await loadContent(store, route);
      const queries = plan.liftLegIds.flatMap((id) => [plan, startingNow(plan)].map((day) => liftQuery(api, id, day)));
      await Promise.all(queries.map((query) => store.get(queryClientAtom).prefetchQuery(query)));
    }
  });
}
