import { planRoute } from "@gratweg/core/contract/planning";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { plan, withSettingsOf } from "./routing-service";

export function routingRouter(context: ServerContext): Handler[] {
  return [handle(planRoute, ({ input, user }) => plan(context, withSettingsOf(user, input)))];
}
