import { dangerAlong } from "../conditions/avalanche";
import type { RouteSpot } from "../conditions/route-weather";
import { snowAlong } from "../conditions/snow";
import type { RouteConditions } from "../contract/conditions";
import type { JourneyOptions } from "../contract/journeys";
import type { HutAlong } from "../contract/places";
import type { RouteContent } from "../contract/saved-routes";
import type { GradientCurve } from "../pace/gradient-curve";
import type { Timeline } from "../pace/timeline";
import { hutVisits } from "../places/hut-visits";
import { atAlpineHour } from "../time/alpine-day";
import { meetsRoute } from "../transit/journey/chosen";
import { walkEndSeenAt } from "../transit/way-home";
import { checkDay, type DayCheck, type DayFacts } from "./check-day";
import { daylightFinding, liftFinding, shelterFindings, weatherFinding } from "./day-findings";
import { dayWalks } from "./day-walk";
import { worstFirst, type Finding } from "./finding";
import { avalancheFinding, hutsFinding, snowFinding, wayHomeFinding, waysFinding } from "./route-findings";

export interface TourFacts extends DayFacts {
  conditions?: RouteConditions;
  huts?: readonly HutAlong[];
  /** Null for someone who needs no connection. The turn-back time then still says that none is counted. */
  wayHome?: JourneyOptions | null;
  curve?: GradientCurve;
  endsOnSummit?: boolean;
}

export interface TourCheck {
  days: DayCheck[];
  /** Worst first. Daylight and weather are those of the worst day. */
  findings: Finding[];
}

export function checkTour(plan: RouteContent, timeline: Timeline, facts: TourFacts, now: Date): TourCheck {
  const { conditions, huts, wayHome } = facts;
  const days = dayWalks(plan, timeline, facts.curve).map((walk, index, { length }) => {
    const spots = facts.spots && spotsOfDay(facts.spots, plan, timeline, index);
    return checkDay(walk, { ...facts, spots, wayHome: index === length - 1 ? (wayHome ?? undefined) : null }, now);
  });
  const toCome = daysToCome(days, now);
  const misfit = plan.options.startAt && plan.journeys?.find((journey) => !meetsRoute(journey, plan, timeline));

  // Within a level, what can kill comes before what can strand, and that before what is only unpleasant.
  const findings: Finding[] = [
    avalancheFinding(conditions && dangerAlong(conditions, timeline, now)),
    snowFinding(conditions && snowAlong(conditions, now, timeline.rides)),
    worstFirst(toCome.map(weatherFinding))[0]!,
    waysFinding(plan, facts.endsOnSummit ?? false),
    ...toCome.flatMap(shelterFindings),
    ...toCome.flatMap(({ rides }) => rides.map(liftFinding)),
    worstFirst(toCome.map(daylightFinding))[0]!,
    ...(wayHome === null ? [] : [wayHomeFinding(wayHome, walkEndSeenAt(timeline.endAt, now))]),
    ...(misfit ? [{ topic: "journey", level: "caution", direction: misfit.direction } as const] : []),
    hutsFinding(huts && hutVisits(huts, timeline)),
  ];
  return { days, findings: worstFirst(findings) };
}

/** Of a tour that has begun, today and the days after it. The last day always counts. */
export function daysToCome(days: readonly DayCheck[], now: Date): DayCheck[] {
  const midnight = atAlpineHour(now, 0);
  return days.filter(({ walk }, index) => walk.timeline.endAt >= midnight || index === days.length - 1);
}

function spotsOfDay(
  spots: readonly RouteSpot[],
  { stages }: RouteContent,
  { distancesM }: Timeline,
  dayIndex: number,
): readonly RouteSpot[] {
  const stage = stages[dayIndex];
  if (!stage) return spots;
  const [fromM, toM] = [distancesM[stage.fromIdx]!, distancesM[stage.toIdx]!];
  return spots.filter(({ atM }) => atM >= fromM && atM <= toM).map((spot) => ({ ...spot, atM: spot.atM - fromM }));
}
