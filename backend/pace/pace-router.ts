import { listPastPredictions } from "@gratweg/core/contract/learned-pace";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { checkPredictions } from "./pace-service";

export function paceRouter({ db }: ServerContext): Handler[] {
  return [handle(listPastPredictions, async ({ user }) => ({ items: await checkPredictions(db, user) }))];
}
