import { getRouteGuide } from "@gratweg/core/contract/guidance";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { guideTask } from "./guide-task";

export function guidanceRouter({ workers }: ServerContext): Handler[] {
  return [handle(getRouteGuide, ({ input: { geometry, rides } }) => workers.run(guideTask, { geometry, rides }))];
}
