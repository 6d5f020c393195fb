import { findLiftsNear, getLift } from "@gratweg/core/contract/lifts";
import { liftsNear } from "@gratweg/core/lifts/lifts-near";
import { withReportedClosure } from "../conditions/winter/lift-closure";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { liftWithHours } from "./lift-service";
import { liftsPack } from "./lifts-pack";

export function liftsRouter({ db, packs, services }: ServerContext): Handler[] {
  return [
    handle(findLiftsNear, ({ input: { course, profile } }) => ({
      items: liftsNear(packs.require(liftsPack).all, course, profile).map(({ country, ...lift }) => lift),
    })),
    handle(getLift, async ({ input: { id, at } }) =>
      withReportedClosure(db, await liftWithHours(packs, id, new Date(at ?? services.clock.now()))),
    ),
  ];
}
