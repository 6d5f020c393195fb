import { findPlacesAlong } from "@gratweg/core/contract/places";
import { placesAlongInput, placesAlongKey, startingNow } from "@/api/places";
import { keepRouteAnswers } from "./saved-routes/keep-answers";
import type { Store } from "./store";

export function keepHutStatus(store: Store): () => void {
  return keepRouteAnswers(store, {
    folder: "huts",
    endpoint: findPlacesAlong,
    inputOf(plan, now) {
      const { startAt } = plan.options;
      return placesAlongInput(startAt !== undefined && new Date(startAt) > now ? plan : startingNow(plan));
    },
    // For the route's own day, and for the days after it, on which it starts now.
    keysOf: (plan) => [placesAlongKey(plan), placesAlongKey(startingNow(plan))],
  });
}
