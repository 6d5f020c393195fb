import { findLiftsNear, getLift } from "@gratweg/core/contract/lifts";
import { liftsNear } from "@gratweg/core/lifts/lifts-near";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { liftWithHours } from "./lift-service";
import { liftsPack } from "./lifts-pack";

export function liftsRouter({ packs, services }: ServerContext): Handler[] {
  return [
    handle(findLiftsNear, ({ input: { course, profile } }) => ({
      items: liftsNear(packs.require(liftsPack).all, course, profile).map(({ country, ...lift }) => lift),
    })),
    handle(getLift, ({ input: { id, at } }) => liftWithHours(packs, id, new Date(at ?? services.clock.now()))),
  ];
}
