import { randomUUID } from "node:crypto";
import type { Account } from "@gratweg/backend/account/user-repository";
import type { ServerContext } from "@gratweg/backend/context";
import { regionPack } from "@gratweg/backend/map/region-pack";
import { graphPack } from "@gratweg/backend/routing/graph-pack";
import { editRoute } from "@gratweg/backend/saved-routes/route-edits";
import { listSummaries } from "@gratweg/backend/saved-routes/route-repository";
import { planOnGraph } from "@gratweg/core/routing/plan/plan-route";
import { SUMMITS } from "../sample-valley/landmarks/summits";
import { GRAVEL_ONLY, HUT_TOUR } from "../sample-valley/landmarks/tours";
import { VILLAGES } from "../sample-valley/landmarks/villages";

const TOURS = [
  { name: "Gravel to Gafrein (sample)", profile: "gravel", stops: [GRAVEL_ONLY.from, GRAVEL_ONLY.to] },
  { name: "Hut to hut (sample)", profile: "hike", stops: HUT_TOUR },
  { name: "Sonnwarte (sample)", profile: "hike", stops: [VILLAGES.valdrun, SUMMITS.sonnwarte] },
] as const;

/** In the sample valley, gives an account without routes a few to look at. */
export async function seedDemoRoutes(context: ServerContext, account: Account): Promise<void> {
  if (!context.packs.find(regionPack)?.isSample) return;
  if ((await listSummaries(context.db, account, { limit: 1 })).items.length > 0) return;
  for (const { name, profile, stops } of TOURS) {
    const plan = planOnGraph(
      context.packs.require(graphPack),
      { profile, waypoints: stops.map(({ point }) => point) },
      { now: context.services.clock.now() },
    );
    await editRoute(context, account, { id: randomUUID(), name }, plan);
  }
}
