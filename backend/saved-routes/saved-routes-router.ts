import {
  changeRoute,
  deleteRoute,
  findHeights,
  getRoute,
  getRouteGpx,
  getRouteRevisions,
  getSharedRoute,
  listRoutes,
  listRouteSummaries,
  saveRoute,
} from "@gratweg/core/contract/saved-routes";
import type { AnswerOf } from "@gratweg/core/contract/endpoint";
import { findWays } from "@gratweg/core/contract/ways";
import { writeGpx } from "@gratweg/core/gpx/write-gpx";
import { paceOf } from "@gratweg/core/pace/pace";
import { completeContent } from "@gratweg/core/saved-routes/complete-content";
import { sharedViewOf, summaryOf } from "@gratweg/core/saved-routes/views";
import { fileNameFor } from "@gratweg/core/text/file-name";
import type { Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import { hashToken } from "../encryption/tokens";
import { handle, type Handler } from "../http/handler";
import { requireHuts } from "../stages/require-huts";
import { heightsTask } from "./heights-task";
import { editRoute, removeRoute } from "./route-edits";
import { findOwnRoute, listRevisions, listSummaries, listWholeRoutes, requirePublicRoute } from "./route-repository";
import { waysTask } from "./ways-task";

export function savedRoutesRouter(context: ServerContext): Handler[] {
  const { db, packs, workers } = context;

  async function routeAsSeenBy(user: Account | null, id: string): Promise<AnswerOf<typeof getRoute>> {
    const own = user && (await findOwnRoute(db, user, id));
    return own ?? { id, visibility: "public", ...sharedViewOf(await requirePublicRoute(context, { id })) };
  }

  return [
    handle(saveRoute, async ({ input, user }) => {
      if (input.waypoints.some(({ night }) => night)) {
        requireHuts(packs, input.waypoints, (await findOwnRoute(db, user, input.id))?.waypoints);
      }
      return editRoute(context, user, input, completeContent(input, paceOf(user.settings)));
    }),
    handle(changeRoute, async ({ input, user }) => summaryOf(await editRoute(context, user, input))),
    handle(deleteRoute, ({ input, user }) => removeRoute(db, user, input.id)),
    handle(listRoutes, ({ input, user }) => listWholeRoutes(db, user, input)),
    handle(listRouteSummaries, ({ input, user }) => listSummaries(db, user, input)),
    handle(getRouteRevisions, ({ user }) => listRevisions(db, user)),
    handle(getRoute, ({ input, user }) => routeAsSeenBy(user, input.id)),
    handle(getRouteGpx, async ({ input, user, response }) => {
      const route = await routeAsSeenBy(user, input.id);
      response.attachment(fileNameFor(route.name, "gpx"));
      return Buffer.from(writeGpx(route));
    }),
    handle(getSharedRoute, async ({ input, response }) => {
      response.set("X-Robots-Tag", "noindex");
      return sharedViewOf(await requirePublicRoute(context, { shareTokenHash: hashToken(input.token) }));
    }),
    handle(findHeights, async ({ input }) => ({ heights: await workers.run(heightsTask, input.points) })),
    handle(findWays, async ({ input, response }) => ({
      stretches: await workers.run(waysTask, input, { caller: response }),
    })),
  ];
}
