import { least, rollup } from "d3-array";
import type { Board, Coverage, Departure, TimetableKind } from "../../contract/transit";
import { planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { atAlpineHour } from "../../time/alpine-day";
import { NIGHT_ENDS_AT_HOUR, secondsOf, travelDayOf, travelDayStart } from "../transit-day";
import { isCurrent, minutesUntil, readBoard } from "./read-board";

/** One line in one direction. */
export interface GlanceRow {
  next: Departure;
  /** Until `next`. */
  minutes: number;
  /** The one after it, if that still leaves tonight. */
  following: Departure | null;
  /** Tonight's last, which may be `next`. Null where a later one of the line goes further the same way. */
  last: Departure | null;
  /** Tonight's last has left, and `next` is the first of the next day with a service. */
  isNextDay: boolean;
}

/** A stop at a glance, as the widgets and the watch show it. */
export interface Glance {
  stop: Pick<Board, "id" | "name">;
  /** Soonest first. */
  rows: GlanceRow[];
  /** Only `over` means that nothing more leaves tonight. */
  state: "running" | "over" | "usedUp" | "unknown";
  coverage: Coverage;
  /** Anything but `published` must be labelled. */
  kind: TimetableKind;
}

const directionOf = ({ line, headsign }: Departure): string => `${line}\n${headsign}`;

export function glanceAt(board: Board, now: Date): Glance {
  const { upcoming, last, firstNextDay, isUsedUp, coverage } = readBoard(board, now);
  const kind = board.timetables.find((timetable) => timetable.kind !== "published")?.kind ?? "published";
  const facts = { stop: { id: board.id, name: board.name }, coverage, kind };
  if (isUsedUp) return { ...facts, rows: [], state: "usedUp" };

  const nightEnd = travelDayStart(travelDayOf(secondsOf(now)) + 1);
  const tonight = upcoming.filter(({ time }) => secondsOf(time) < nightEnd);
  const running = new Set([...tonight, ...last].map(directionOf));
  const resting = firstNextDay.filter((departure) => !running.has(directionOf(departure)));
  return {
    ...facts,
    rows: [...rowsOf(tonight, now, false), ...rowsOf(resting, now, true)],
    state: running.size > 0 ? "running" : coverage === "covered" ? "over" : "unknown",
  };
}

function rowsOf(departures: Departure[], now: Date, isNextDay: boolean): GlanceRow[] {
  const toRow = (same: Departure[]): GlanceRow => ({
    next: same[0]!,
    minutes: minutesUntil(same[0]!.time, now),
    following: isNextDay ? null : (same[1] ?? null),
    // Where a line has two ways to one destination, the earlier last is the one that nobody may miss.
    last: isNextDay ? null : (same.find(({ isLast }) => isLast) ?? null),
    isNextDay,
  });
  return [...rollup(departures, toRow, directionOf).values()];
}

/** The moments after `now` at which more changes than the minutes. At the last, the board is used up. */
export function glanceChanges(board: Board, now: Date): Date[] {
  const end = secondsOf(board.completeUntil);
  const moments = new Set([end]);
  for (const { time } of board.departures) {
    const minute = Math.floor(secondsOf(time) / 60) * 60;
    moments.add(minute).add(minute + 60);
  }
  for (let daysOn = 0; secondsOf(atAlpineHour(now, 0, daysOn)) < end; daysOn++) {
    for (const hour of [0, NIGHT_ENDS_AT_HOUR]) moments.add(secondsOf(atAlpineHour(now, hour, daysOn)));
  }
  return [...moments]
    .filter((moment) => secondsOf(now) < moment && moment <= end)
    .sort((a, b) => a - b)
    .map((moment) => new Date(moment * 1000));
}

/** Of boards that are kept on a device, the nearest that is not used up. */
export function nearestKept<Kept extends { board: Board }>(kept: Kept[], point: Point, now: Date): Kept | undefined {
  const current = kept.filter(({ board }) => isCurrent(board, now));
  return least(current, ({ board }) => planeDistanceM(point, board));
}
