import { getEscapeKit } from "@gratweg/core/contract/escape";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { loadPlaceDetails } from "../places/load-places";
import { escapeTask } from "./escape-task";

export function escapeRouter({ db, workers, services }: ServerContext): Handler[] {
  return [
    handle(getEscapeKit, async ({ input }) => {
      const now = services.clock.now();
      const { hutIds, ...kit } = await workers.run(escapeTask, { line: input, now });
      return { ...kit, madeAt: now.toISOString(), huts: await loadPlaceDetails(db, hutIds, now) };
    }),
  ];
}
