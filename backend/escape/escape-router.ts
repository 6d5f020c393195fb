import { getEscapeKit } from "@gratweg/core/contract/escape";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { loadPlaceDetails } from "../places/load-places";
import { escapeTask } from "./escape-task";
import { kitConditions } from "./kit-conditions";

export function escapeRouter({ db, workers, services }: ServerContext): Handler[] {
  return [
    handle(getEscapeKit, async ({ input, response }) => {
      const now = services.clock.now();
      const { hutIds, ground, ...kit } = await workers.run(escapeTask, { line: input, now }, { caller: response });
      const [huts, conditions] = await Promise.all([loadPlaceDetails(db, hutIds, now), kitConditions(db, ground, now)]);
      return { ...kit, madeAt: now.toISOString(), huts, conditions };
    }),
  ];
}
