import { notFound } from "@gratweg/core/contract/refusal";
import { findTourHuts } from "@gratweg/core/contract/stages";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { loadPlaceDetails } from "../places/load-places";
import { withSettingsOf } from "../routing/routing-service";
import { tourHutsTask } from "./tour-huts-task";

export function stagesRouter({ db, workers, services }: ServerContext): Handler[] {
  return [
    handle(findTourHuts, async ({ input, user, response }) => {
      const now = services.clock.now();
      const tour = await workers.run(tourHutsTask, { request: withSettingsOf(user, input), now }, { caller: response });
      const ids = tour.huts.map(({ placeId }) => placeId);
      const places = await loadPlaceDetails(db, ids, new Date(input.startAt ?? now));
      // An import may have replaced the places meanwhile, and the table of days has a row for each.
      if (places.length < ids.length) throw notFound("hut");
      return {
        ...tour,
        huts: tour.huts.map(({ placeId, point, ...hut }, index) => ({ place: places[index]!, ...hut })),
      };
    }),
  ];
}
