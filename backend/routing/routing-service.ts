import type { PlanRequest } from "@gratweg/core/contract/planning";
import type { SignedInUser } from "../account/sessions";

type Personal = Partial<Pick<PlanRequest, "gradeLimit" | "flatSpeedKmh" | "climbRateMh" | "runFactor" | "bikeLevel">>;

/** Fills what a request leaves open of limit and pace from the user's settings. */
export function withSettingsOf<Request extends Personal>(user: SignedInUser | null, request: Request): Request {
  if (!user) return request;
  const { settings } = user;
  return {
    ...request,
    gradeLimit: request.gradeLimit ?? settings.gradeLimit,
    flatSpeedKmh: request.flatSpeedKmh ?? settings.flatSpeedKmh,
    climbRateMh: request.climbRateMh ?? settings.climbRateMh,
    runFactor: request.runFactor ?? settings.runFactor,
    bikeLevel: request.bikeLevel ?? settings.bikeLevel,
  };
}
