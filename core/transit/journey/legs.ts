import type { Call, Journey, JourneyRequest, Leg, RideLeg, WalkLeg } from "../../contract/journeys";
import { planeDistanceM } from "../../geo/plane";
import { DEFAULT_PACE } from "../../pace/pace";
import { walkingMinutes } from "../../pace/walking-time";
import { ruleForChange, STAY_ON_BOARD } from "../change-rules";
import { serviceOf, type Ride, type Run } from "../run";
import { instantOf, secondsOf, type Seconds } from "../transit-day";
import { estimatedFigures, type Walk, type Walks } from "./walks";

/** The walks that one end of a journey may use. */
export interface Approach {
  walks: Walks;
  usable: readonly Walk[];
}

export function journeyOf(
  rides: readonly Ride[],
  start: Approach | undefined,
  end: Approach | undefined,
  { direction = "out", routeId }: Pick<JourneyRequest, "direction" | "routeId"> = {},
): Journey {
  const [first, last] = [rides[0]!, rides.at(-1)!];
  const legs: Leg[] = [
    ...walkLeg(start, first.run, first.from, (seconds, stopId) => span(null, stopId, first.depart - seconds, seconds)),
    ...rides.flatMap((ride, index) => [...changeLeg(rides[index - 1], ride), rideLeg(rides[index - 1], ride)]),
    ...walkLeg(end, last.run, last.to, (seconds, stopId) => span(stopId, null, last.arrive, seconds)),
  ];
  const [depart, arrive] = [legs[0]!.depart, legs.at(-1)!.arrive];
  return {
    id: [direction, secondsOf(depart), secondsOf(arrive), rides.length].join("-"),
    routeId: routeId ?? null,
    direction,
    depart,
    arrive,
    legs,
    rideMin: Math.round(rides.reduce((sum, ride) => sum + ride.arrive - ride.depart, 0) / 60),
    changes: legs.filter((leg) => leg.type === "ride" && !leg.staysOnBoard).length - 1,
    timetables: first.run.timetable.notesAt(rides.map(({ run, from }) => run.stopAt(from))),
  };
}

type Span = Pick<WalkLeg, "fromStopId" | "toStopId" | "depart" | "arrive">;

function span(fromStopId: string | null, toStopId: string | null, depart: Seconds, seconds: number): Span {
  return { fromStopId, toStopId, depart: instantOf(depart), arrive: instantOf(depart + seconds) };
}

function walkLeg(
  approach: Approach | undefined,
  run: Run,
  position: number,
  spanOf: (seconds: number, stopId: string) => Span,
): WalkLeg[] {
  const walk = approach?.usable.find(({ stop }) => stop === run.stopAt(position));
  if (!approach || !walk?.seconds) return [];
  const geometry = approach.walks.lineOf(walk);
  return [{ type: "walk", ...spanOf(walk.seconds, stopIdAt(run, position)), ...walk.figures, geometry }];
}

function changeLeg(before: Ride | undefined, { run, from, depart }: Ride): WalkLeg[] {
  if (!before || before.run.stationAt(before.to) === run.stationAt(from)) return [];
  const [left, boarded] = [
    run.timetable.pointOf(before.run.stopAt(before.to)),
    run.timetable.pointOf(run.stopAt(from)),
  ];
  const figures = estimatedFigures(planeDistanceM(left, boarded));
  const seconds = Math.min(depart - before.arrive, 60 * Math.ceil(walkingMinutes(figures, DEFAULT_PACE)));
  const between = span(stopIdAt(before.run, before.to), stopIdAt(run, from), before.arrive, seconds);
  return [{ type: "walk", ...between, ...figures, geometry: [left, boarded] }];
}

function rideLeg(before: Ride | undefined, { run, from, to, depart, arrive }: Ride): RideLeg {
  const calls = [
    callAt(run, from, depart),
    ...run.exitsAfter(from).flatMap((exit) => (exit < to ? callAt(run, exit, run.arrivalAt(exit)) : [])),
    callAt(run, to, arrive),
  ];
  const [entry, exit] = [calls[0]!, calls.at(-1)!];
  return {
    type: "ride",
    fromStopId: entry.stopId,
    toStopId: exit.stopId,
    depart: entry.time,
    arrive: exit.time,
    ...serviceOf(run, from, to),
    operator: run.text(run.feed.lines.operators[run.line]!),
    phone: run.text(run.feed.lines.phones[run.line]!),
    staysOnBoard: before !== undefined && ruleForChange(before.run, before.to, run, from) === STAY_ON_BOARD,
    calls,
  };
}

function callAt(run: Run, position: number, time: Seconds): Call {
  const { lat, lon } = run.timetable.pointOf(run.stopAt(position));
  const name = run.timetable.nameOf(run.stationAt(position));
  return { stopId: stopIdAt(run, position), name, lat, lon, platform: run.platformAt(position), time: instantOf(time) };
}

function stopIdAt(run: Run, position: number): string {
  return run.timetable.stations.idAt(run.stationAt(position));
}
