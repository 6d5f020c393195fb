import type { PlanRequest, RoutePlan } from "@gratweg/core/contract/planning";
import { AllowanceSpent } from "@gratweg/core/routing/search/allowance";
import type { SignedInUser } from "../account/sessions";
import type { ServerContext } from "../context";
import { planTask, planWithPacks } from "./plan-task";

/** A few milliseconds of searching: enough for a day's tour, which a hand-over to a worker would only slow down. */
const REQUEST_THREAD_JUNCTIONS = 15_000;

type Personal = Partial<Pick<PlanRequest, "gradeLimit" | "flatSpeedKmh" | "climbRateMh" | "bikeLevel">>;

/** Fills what a request leaves open of limit and pace from the user's settings. */
export function withSettingsOf<Request extends Personal>(user: SignedInUser | null, request: Request): Request {
  if (!user) return request;
  const { settings } = user;
  return {
    ...request,
    gradeLimit: request.gradeLimit ?? settings.gradeLimit,
    flatSpeedKmh: request.flatSpeedKmh ?? settings.flatSpeedKmh,
    climbRateMh: request.climbRateMh ?? settings.climbRateMh,
    bikeLevel: request.bikeLevel ?? settings.bikeLevel,
  };
}

export async function plan({ packs, workers, services }: ServerContext, request: PlanRequest): Promise<RoutePlan> {
  const now = services.clock.now();
  try {
    return planWithPacks({ request, now, allowance: { junctions: REQUEST_THREAD_JUNCTIONS } }, packs);
  } catch (error) {
    if (error instanceof AllowanceSpent) return workers.run(planTask, { request, now });
    throw error;
  }
}
