import { getLive, getLiveRoute, reportLive, startLiveShare, stopLiveShare } from "@gratweg/core/contract/live";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { createShare, deleteShare, findShare, routeOf, statusOf, storeReport } from "./live-repository";

export function liveRouter(context: ServerContext): Handler[] {
  return [
    handle(startLiveShare, ({ user }) => createShare(context, user)),
    handle(reportLive, ({ input }) => storeReport(context, input)),
    handle(stopLiveShare, ({ input }) => deleteShare(context, input.key)),
    handle(getLive, async ({ input }) => {
      const share = await findShare(context, "tokenHash", input.token);
      return { ...statusOf(share), routeRevision: share.revision, at: context.services.clock.now().toISOString() };
    }),
    handle(getLiveRoute, async ({ input }) => ({ route: routeOf(await findShare(context, "tokenHash", input.token)) })),
  ];
}
