import { planRoute } from "@gratweg/core/contract/planning";
import { AllowanceSpent } from "@gratweg/core/routing/search/allowance";
import type { ServerContext } from "../context";
import { handle, WrittenJson, type Handler } from "../http/handler";
import { planAsJson, planTask } from "./plan-task";
import { withSettingsOf } from "./routing-service";

/** A few milliseconds of work: enough for a day's tour, which a hand-over to a worker would only slow down. */
const REQUEST_THREAD_STEPS = 20_000;

export function routingRouter({ packs, workers, services }: ServerContext): Handler[] {
  return [
    handle(planRoute, async ({ input, user, response }) => {
      const order = { request: withSettingsOf(user, input), now: services.clock.now() };
      try {
        return new WrittenJson(planAsJson({ ...order, allowance: { steps: REQUEST_THREAD_STEPS } }, packs));
      } catch (error) {
        if (error instanceof AllowanceSpent)
          return new WrittenJson(await workers.run(planTask, order, { caller: response }));
        throw error;
      }
    }),
  ];
}
