import {
  linkWatch,
  listWatches,
  listWatchRoutes,
  removeFromWatch,
  requestLinkCode,
  sendToWatch,
  unlinkWatch,
} from "@gratweg/core/contract/watch";
import { callerAllowance, spendAllowances } from "../account/allowances";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { issueLinkCode, redeemLinkCode } from "./link-codes";
import { addSentRoute, loadSentRoutes, removeSentRoute } from "./sent-routes";
import { loadWatches, removeWatch } from "./watch-repository";

// A share of RATE_LIMIT_PER_MINUTE: by default 60 codes and 60 tries in 15 minutes.
const USES_PER_CALLER = 0.05;
const TRIES_PER_USER = { name: "watch tries", uses: 10, windowMin: 15 };

export function watchRouter(context: ServerContext): Handler[] {
  const { db, services } = context;
  return [
    handle(requestLinkCode, async ({ input, request }) => {
      await spendAllowances(context, [callerAllowance(context, request, "watch codes", USES_PER_CALLER)]);
      return issueLinkCode(context, input.name);
    }),
    handle(linkWatch, async ({ input, user, request }) => {
      await spendAllowances(context, [
        { ...TRIES_PER_USER, subjectHash: user.vault.hash("allowance", TRIES_PER_USER.name) },
        callerAllowance(context, request, TRIES_PER_USER.name, USES_PER_CALLER),
      ]);
      return redeemLinkCode(context, user, input.code);
    }),
    handle(listWatches, async ({ user }) => ({ items: await loadWatches(db, user) })),
    handle(unlinkWatch, ({ input, user }) => removeWatch(db, user, input.id)),
    handle(listWatchRoutes, async ({ user }) => ({ items: await loadSentRoutes(db, user) })),
    handle(sendToWatch, ({ input, user }) => addSentRoute(db, user, input.id, services.clock.now())),
    handle(removeFromWatch, ({ input, user }) => removeSentRoute(db, user, input.id)),
  ];
}
