import { CLIMB_RATE_MH, FLAT_SPEED_KMH, RUN_FACTOR, type Pace, type Profile } from "../contract/planning";

export type FootProfile = "hike" | "run";
export type BikeProfile = Exclude<Profile, FootProfile>;

export function isOnFoot(profile: Profile): profile is FootProfile {
  return profile === "hike" || profile === "run";
}

export const DEFAULT_PACE: Pace = {
  flatSpeedKmh: FLAT_SPEED_KMH.default,
  climbRateMh: CLIMB_RATE_MH.default,
  runFactor: RUN_FACTOR.default,
  bikeLevel: "hobby",
};

/** Takes the pace out of a request or a user, and fills what it leaves open. */
export function paceOf(given: Partial<Pace>, fallback: Pace = DEFAULT_PACE): Pace {
  return {
    flatSpeedKmh: given.flatSpeedKmh ?? fallback.flatSpeedKmh,
    climbRateMh: given.climbRateMh ?? fallback.climbRateMh,
    runFactor: given.runFactor ?? fallback.runFactor,
    bikeLevel: given.bikeLevel ?? fallback.bikeLevel,
  };
}
