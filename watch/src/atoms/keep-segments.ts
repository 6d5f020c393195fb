import { guidedDay } from "@gratweg/core/guidance/course/guided-route";
import { segmentsQuery } from "@/api/segments";
import { workOnChange } from "@/atoms/background-work";
import { isOnlineAtom } from "@/atoms/offline/connection-atom";
import { loadContent } from "@/atoms/saved-routes/load-content";
import { savedRoutesAtom } from "@/atoms/saved-routes/saved-routes-atom";
import { queryClientAtom, servicesAtom } from "@/atoms/services-atom";
import type { Store } from "@/atoms/store";

/** Puts the segments and best times of each day of each route among the kept answers. */
export function keepSegments(store: Store): () => void {
  const { api } = store.get(servicesAtom);
  return workOnChange(store, [savedRoutesAtom, isOnlineAtom], async () => {
    for (const route of store.get(savedRoutesAtom)) {
      if (!store.get(isOnlineAtom)) return;
      const tour = { plan: await loadContent(store, route), guide: null };
      for (let day = 0; day < Math.max(1, tour.plan.stages.length); day++) {
        await store.get(queryClientAtom).prefetchQuery(segmentsQuery(api, guidedDay(tour, day).plan));
      }
    }
  });
}
