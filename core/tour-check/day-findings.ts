import { discomfortOf } from "../conditions/best-window";
import { hasHazard, HAZARDS } from "../conditions/condition";
import type { Verdict } from "../contract/places";
import type { RideCheck } from "../lifts/ride-check";
import { judgeArrival } from "../places/reach-in-time";
import { closureOn } from "../stages/season";
import type { DayCheck } from "./check-day";
import { asPlanned } from "./day-walk";
import { marginsTo, urgencyOf, type DeadlineKind, type Margin } from "./deadline";
import type { Finding, Level } from "./finding";

/** No forecast times a thunderstorm better than this. */
const THUNDER_NEAR_MIN = 120;
const LEVEL_OF_VERDICT: Record<Verdict, Level> = { red: "danger", amber: "caution", unknown: "unknown", green: "ok" };

export function marginsOf({ deadlines, walk }: DayCheck): Margin[] {
  return marginsTo(deadlines, asPlanned(walk).timeAt);
}

function marginTo(kind: DeadlineKind, day: DayCheck): Margin | undefined {
  return marginsOf(day).find(({ deadline }) => deadline.kind === kind);
}

export function daylightFinding(day: DayCheck): Finding<"daylight"> {
  const about = { topic: "daylight", day } as const;
  const toDusk = marginTo("dusk", day);
  if (!toDusk) return { ...about, level: "danger", state: "inTheDark" };
  const urgency = urgencyOf(toDusk.marginMin);
  if (urgency === "gone") return { ...about, level: "danger", state: "afterDusk" };
  if (urgency === "tight") return { ...about, level: "caution", state: "nearDusk" };
  if (day.walk.timeline.startAt < day.daylight.dawn) return { ...about, level: "caution", state: "beforeDawn" };
  return { ...about, level: "ok", state: "light" };
}

export function weatherFinding(day: DayCheck): Finding<"weather"> {
  const about = { topic: "weather", day } as const;
  if (!day.weather) return { ...about, level: "unknown" };
  const { changes, passings, status, thunder } = day.weather;
  const [hazard] = HAZARDS.flatMap((worst) => changes.find((change) => change.hazard === worst) ?? []);
  const unfit = passings.flatMap(({ weather }) => (weather && discomfortOf(weather) === Infinity ? weather : []));
  if (thunder || unfit.some((weather) => hasHazard(weather, "gusts"))) return { ...about, level: "danger", hazard };

  const thunderSoon = marginTo("thunder", day);
  if (thunderSoon && thunderSoon.marginMin < THUNDER_NEAR_MIN) return { ...about, level: "caution", thunderSoon };
  if (hazard) return { ...about, level: "caution", hazard };
  const hasGaps = unfit.some(({ rainMm, gustKmh, windKmh }) => rainMm === null || (gustKmh ?? windKmh) === null);
  if (status !== "current" || hasGaps) return { ...about, level: "unknown" };
  return { ...about, level: unfit.length > 0 ? "caution" : "ok" };
}

export function liftFinding(ride: RideCheck): Finding<"lift"> {
  return { topic: "lift", level: LEVEL_OF_VERDICT[ride.reach.verdict], ride };
}

export function shelterFindings(day: DayCheck): Finding<"shelter">[] {
  const { shelter } = day;
  if (!shelter) return [];
  const { startAt, endAt } = day.walk.timeline;
  const closure = closureOn(shelter.opening, startAt);
  const reach = shelter.opening && judgeArrival(shelter.opening, endAt);
  // A hut whose kitchen has closed still has its beds.
  const level = closure
    ? "danger"
    : LEVEL_OF_VERDICT[reach?.verdict === "red" ? "amber" : (reach?.verdict ?? "unknown")];
  return [{ topic: "shelter", level, day, shelter, closure, reach }];
}
