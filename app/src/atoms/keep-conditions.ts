import { findConditionsAlong } from "@gratweg/core/contract/conditions";
import { conditionsKey } from "@/api/conditions";
import { keepRouteAnswers } from "./saved-routes/keep-answers";
import type { Store } from "./store";

export function keepConditions(store: Store): () => void {
  return keepRouteAnswers(store, {
    folder: "conditions",
    endpoint: findConditionsAlong,
    inputOf: ({ geometry }) => ({ geometry }),
    keysOf: (plan) => [conditionsKey(plan)],
  });
}
