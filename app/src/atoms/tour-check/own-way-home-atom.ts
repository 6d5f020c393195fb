import type { RouteContent } from "@gratweg/core/contract/saved-routes";
import { z } from "zod";
import { lineKey } from "@/api/line-key";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { persistedAtom } from "../persisted-atom";

/** The lines after which this user needs no connection. It is no part of a route, which others may open by its link. */
export const ownWayHomeAtom = persistedAtom(`${ACCOUNT_PREFIX}own-way-home`, z.array(z.string()), []);

/** Choosing a journey takes it back. */
export function hasOwnWayHome(lines: readonly string[], plan: RouteContent): boolean {
  return !plan.journeys?.length && lines.includes(lineKey(plan));
}
