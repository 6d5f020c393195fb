import type { RouteDanger } from "../conditions/avalanche";
import type { RouteSnow } from "../conditions/snow";
import type { WeatherChange } from "../conditions/weather-changes";
import type { Direction, JourneyOptions } from "../contract/journeys";
import type { RideCheck } from "../lifts/ride-check";
import type { HutVisit } from "../places/hut-visits";
import type { CurrentStatus } from "../places/opening-status";
import type { Reach } from "../places/reach-in-time";
import type { ReturnVerdict } from "../transit/way-home";
import type { DayCheck, Shelter } from "./check-day";
import type { Margin } from "./deadline";

/** Worst first. `ok` says only that this data shows nothing against the tour. */
export const LEVELS = ["danger", "caution", "unknown", "ok"] as const;
export type Level = (typeof LEVELS)[number];

/** What each topic's level rests on. Undefined stands for data that the device lacks. */
interface Reasons {
  daylight: { day: DayCheck; state: "inTheDark" | "afterDusk" | "nearDusk" | "beforeDawn" | "light" };
  weather: { day: DayCheck; hazard?: WeatherChange; thunderSoon?: Margin };
  snow: { snow?: RouteSnow };
  avalanche: { avalanche?: RouteDanger };
  ways: { endsOnSummit: boolean };
  lift: { ride: RideCheck };
  shelter: { day: DayCheck; shelter: Shelter; closure: CurrentStatus | null; reach: Reach | null };
  huts: { visits?: HutVisit[] };
  wayHome: { options?: JourneyOptions; verdict?: ReturnVerdict };
  journey: { direction: Direction };
}

export type Topic = keyof Reasons;
export type Finding<T extends Topic = Topic> = { [K in T]: { topic: K; level: Level } & Reasons[K] }[T];

/** Those of one level keep their order. */
export function worstFirst<F extends { level: Level }>(findings: readonly F[]): F[] {
  return LEVELS.flatMap((level) => findings.filter((finding) => finding.level === level));
}
