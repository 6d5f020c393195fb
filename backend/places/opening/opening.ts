import { tz } from "@date-fns/tz";
import {
  OPENING_DAYS_AHEAD,
  type Opening,
  type OpeningInterval,
  type OpeningStatus,
  type StatusOverride,
} from "@gratweg/core/contract/places";
import { clamp } from "@gratweg/core/math/interpolate";
import { ALPINE_TIME_ZONE } from "@gratweg/core/time/clock";
import { addDays } from "date-fns/addDays";
import { millisecondsInMinute } from "date-fns/constants";
import { startOfDay } from "date-fns/startOfDay";
import { parseLocalHours, type Site } from "./holidays";
import { always, combine, unknown, type Schedule } from "./schedule";

const DAYS_SEARCHED_FOR_REOPENING = 366;
const MAX_STEPS = 4_000;

/** What an operator's hut list says about opening. */
export interface ListedHours {
  season: string | null;
  hours: string | null;
  statusOverride: StatusOverride | null;
  comment: string | null;
  importedAt: Date;
}

export interface OpeningFacts extends Site {
  openingHours: string | null;
  unstaffed: boolean;
  dataAt: Date | null;
}

/** In epoch milliseconds. */
export interface OpeningWindow {
  from: number;
  to: number;
  reopeningBy: number;
}

export function openingWindow(at: Date): OpeningWindow {
  const day = startOfDay(at, { in: tz(ALPINE_TIME_ZONE) });
  return {
    from: day.getTime(),
    to: addDays(day, OPENING_DAYS_AHEAD).getTime(),
    reopeningBy: addDays(day, DAYS_SEARCHED_FOR_REOPENING).getTime(),
  };
}

export function openingOf(facts: OpeningFacts, listed: ListedHours | undefined, window: OpeningWindow): Opening {
  const source = sourceOf(facts, listed);
  const sourceAt = source === "override" || source === "hutList" ? listed?.importedAt : facts.dataAt;
  let intervals: OpeningInterval[];
  try {
    intervals = listIntervals(scheduleOf(facts, listed), window);
  } catch {
    // The library throws both while it reads and while it evaluates.
    intervals = listIntervals(always(unknown("unreadable")), window);
  }
  if (listed?.comment) for (const interval of intervals) interval.comment ??= listed.comment;
  return { source, sourceAt: sourceAt?.toISOString() ?? null, intervals };
}

export function isReadable(hours: string): boolean {
  try {
    return Boolean(parseLocalHours(hours, { lat: 0, lon: 0, country: null }));
  } catch {
    return false;
  }
}

function sourceOf({ openingHours }: OpeningFacts, listed?: ListedHours): Opening["source"] {
  if (listed?.statusOverride) return "override";
  if (listed?.season || listed?.hours) return "hutList";
  return openingHours ? "map" : "none";
}

function scheduleOf(facts: OpeningFacts, listed?: ListedHours): Schedule {
  if (listed?.statusOverride) return always({ state: listed.statusOverride });
  if (listed?.season && listed.hours) {
    const inSeason = isReadable(listed.hours) ? parseLocalHours(listed.hours, facts) : always(unknown("inSeason"));
    return combine([parseLocalHours(listed.season, facts), inSeason], (season, hours) =>
      season.state === "closed" || season.reason === "pastSeason" ? season : hours,
    );
  }
  const text = listed?.season ?? listed?.hours ?? facts.openingHours;
  return text ? parseLocalHours(text, facts) : always(unknown(facts.unstaffed ? "unstaffed" : "noHours"));
}

function listIntervals(schedule: Schedule, window: OpeningWindow): OpeningInterval[] {
  const spans: (OpeningStatus & { from: number; to: number })[] = [];
  for (let time = window.from, step = 0; time < window.reopeningBy && step < MAX_STEPS; step++) {
    const last = spans.at(-1);
    if (time >= window.to && last?.state !== "closed") break;
    const { status, until } = schedule(time);
    const limit = status.state === "closed" || time >= window.to ? window.reopeningBy : window.to;
    const to = clamp(until, time + millisecondsInMinute, limit);
    if (last && isSame(last, status)) last.to = to;
    else spans.push({ ...status, from: time, to });
    time = to;
  }
  return spans.map((span) => ({
    ...span,
    from: new Date(span.from).toISOString(),
    to: new Date(span.to).toISOString(),
  }));
}

function isSame(one: OpeningStatus, other: OpeningStatus): boolean {
  return one.state === other.state && one.reason === other.reason && one.comment === other.comment;
}
