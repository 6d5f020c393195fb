import { groups, least, mean, range, sum } from "d3-array";
import { minutesInDay } from "date-fns/constants";
import { discomfortOf, FORECAST_DAYS } from "../conditions/best-window";
import type { Journey, JourneyOptions } from "../contract/journeys";
import type { RoutePlan } from "../contract/planning";
import { buildTimeline, type Timeline } from "../pace/timeline";
import { atAlpineHour } from "../time/alpine-day";
import { middayOf } from "../time/day";
import { calendarDayOf, dateOf, secondsOf, type Day } from "../transit/transit-day";
import { returnDayOf } from "../transit/way-home";
import { checkTour, type TourCheck, type TourFacts } from "./check-tour";
import { marginsOf } from "./day-findings";
import type { Margin } from "./deadline";
import type { Finding, Level } from "./finding";
import { isOpenOnPassing } from "./route-findings";

const OWN_START_HOURS = range(6, 19);
/** More margin than this makes a start no better. */
const RELAXED_MARGIN_MIN = 120;
/** On the scale of `discomfortOf`, where a point is as bad as one degree too cold. */
const POINTS = { worstWeather: 100, perCaution: 10, noHutOpen: 5, perMinuteShort: 0.1 };
const WEIGHTS: Partial<Record<Level, number>> = { caution: 1, danger: 5 };

export interface Start {
  day: Day;
  startAt: Date;
  /** Null for a start that the user gets to by their own means. */
  journey: Journey | null;
}

export interface RatedStart extends Start, TourCheck {
  timeline: Timeline;
  /** Only `ok` and `caution` can be recommended. */
  level: Level;
  /** The tightest of the whole tour. */
  margin: Margin | undefined;
  /** Lower is better. */
  points: number;
}

export function comingDays(now: Date): Day[] {
  return range(FORECAST_DAYS).map((ahead) => calendarDayOf(secondsOf(now)) + ahead);
}

/** A day's journeys to the route that have not left. Where none are known, every full hour. */
export function startsOn(day: Day, out: JourneyOptions | undefined, now: Date): Start[] {
  const journeys = out?.journeys ?? [];
  if (journeys.length > 0 || (out?.coverage === "covered" && out.problem !== "withinWalk")) {
    return journeys
      .filter(({ depart, arrive }) => new Date(depart) >= now && calendarDayOf(secondsOf(arrive)) === day)
      .map((journey) => ({ day, startAt: new Date(journey.arrive), journey }));
  }
  return OWN_START_HOURS.map((hour) => atAlpineHour(middayOf(dateOf(day)), hour))
    .filter((startAt) => startAt >= now)
    .map((startAt) => ({ day, startAt, journey: null }));
}

/** Each day's best start, best day first. Every start gets the tour check that it would get in the planner. */
export function rankDays(
  plan: RoutePlan,
  starts: readonly Start[],
  facts: TourFacts,
  wayHomeOn: (day: Day) => TourFacts["wayHome"],
  now: Date,
): RatedStart[] {
  const rated = starts.map((start): RatedStart => {
    const { startAt } = start;
    const timeline = buildTimeline(plan, { startAt, breaksMin: plan.options.breaksMin, curve: facts.curve });
    const wayHome = wayHomeOn(returnDayOf(timeline.endAt));
    const check = checkTour({ ...plan, journeys: [] }, timeline, { ...facts, wayHome }, now);
    // These two are the same on every day, so only their warnings are repeated.
    const findings = check.findings.filter(
      ({ topic, level }) => level === "caution" || (topic !== "ways" && topic !== "snow"),
    );
    const margin = least(check.days.flatMap(marginsOf), ({ marginMin }) => marginMin);
    return {
      ...start,
      ...check,
      findings,
      timeline,
      margin,
      level: levelOf(check),
      points: pointsOf(check, margin),
    };
  });
  rated.sort((a, b) => tierOf(a) - tierOf(b) || a.points - b.points || a.startAt.getTime() - b.startAt.getTime());
  return groups(rated, ({ day }) => day).map(([, [best]]) => best!);
}

function levelOf({ findings, days }: TourCheck): Level {
  if (findings.some(({ level }) => level === "danger")) return "danger";
  if (findings.some(isOpenQuestion) || days.some(({ weather }) => weather?.status !== "current")) return "unknown";
  return findings.some(({ level }) => level === "caution") ? "caution" : "ok";
}

/** A day must not win because no forecast, or no successor to an alarming bulletin, reaches it. */
function isOpenQuestion(finding: Finding): boolean {
  if (finding.topic === "avalanche") return finding.level === "caution" && !finding.avalanche?.level;
  return finding.topic === "weather" && finding.level === "unknown";
}

function tierOf({ level }: RatedStart): number {
  return { ok: 0, caution: 0, unknown: 1, danger: 2 }[level];
}

function pointsOf({ days, findings }: TourCheck, margin: Margin | undefined): number {
  const passings = days.flatMap(({ weather }) => weather?.passings ?? []);
  const discomfort = mean(passings, ({ weather }) => Math.min(discomfortOf(weather), POINTS.worstWeather));
  const visits = findings.find((finding) => finding.topic === "huts")?.visits ?? [];
  // A bulletin reaches a day ahead at most. Counting it would favour the days of which nothing is known.
  const warnings = findings.filter(({ topic }) => topic !== "avalanche");
  const isNight = findings.some((finding) => finding.topic === "daylight" && finding.state === "inTheDark");
  return (
    (discomfort ?? POINTS.worstWeather) +
    POINTS.perCaution * sum(warnings, ({ level }) => WEIGHTS[level]) +
    POINTS.noHutOpen * (mean(visits, (visit) => Number(!isOpenOnPassing(visit))) ?? 0) +
    POINTS.perMinuteShort * (isNight ? minutesInDay : Math.max(0, RELAXED_MARGIN_MIN - (margin?.marginMin ?? 0)))
  );
}
