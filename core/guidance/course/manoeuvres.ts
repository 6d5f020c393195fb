import { bisector, least } from "d3-array";
import type { Landmark } from "../../contract/guidance";
import type { Stretch } from "../../contract/planning";
import { bearingDeg } from "../../geo/bearing";
import { pointAlong } from "../../geo/line";
import { planeDistanceM } from "../../geo/plane";
import type { Point3 } from "../../geo/point";
import { ridesIn } from "../../lifts/rides";
import type { Timeline } from "../../pace/timeline";
import { turnDegrees } from "../../terrain/sight";
import { IDLE_SPUR_M, SIGHT_M } from "../guide/junction-view";
import type { Manoeuvre, WayOn } from "./cue";
import type { GuidedRoute } from "./guided-route";

/** A place this near along the route is where one is, and not where the way leads. */
const AT_PLACE_M = 100;
const SAME_GROUND_M = 0.5;
const REVERSAL_DEG = 170;

export interface MeasuredRoute extends GuidedRoute {
  timeline: Timeline;
  lengthM: number;
}

export function pointAt({ plan, timeline }: MeasuredRoute, atM: number): Point3 {
  return pointAlong(plan.geometry, timeline.distancesM, atM);
}

/** The direction in which the route leaves a point. */
export function headingAt(route: MeasuredRoute, atM: number): number {
  const fromM = Math.min(atM, route.lengthM - SIGHT_M);
  return bearingDeg(pointAt(route, fromM), pointAt(route, fromM + SIGHT_M));
}

export function wayOnAt(route: MeasuredRoute, atM: number): WayOn {
  const stretch = stretchAt(route, atM);
  const next = signposted(route).find((landmark) => landmark.atM > atM + AT_PLACE_M);
  // What the route reaches after turning round lies behind whoever is still on the way out.
  const [farEndM] = turningPoints(route, atM, next?.atM);
  const towards = farEndM === undefined ? (next?.name ?? null) : placeAt(route, farEndM);
  return { name: stretch?.name ?? null, wayType: stretch?.wayType ?? "unknown", towards };
}

export function destinationOf(route: MeasuredRoute): string | null {
  return route.plan.waypoints.at(-1)?.night?.name || placeAt(route, route.lengthM);
}

/** In order. The last is the finish. */
export function findManoeuvres(route: MeasuredRoute): Manoeuvre[] {
  const finish: Manoeuvre = { kind: "finish", atM: route.lengthM, place: destinationOf(route) };
  return [...turns(route), ...turnArounds(route), ...liftStations(route), finish].sort((a, b) => a.atM - b.atM);
}

function turns(route: MeasuredRoute): Manoeuvre[] {
  const { distancesM } = route.timeline;
  return (route.guide?.choices ?? []).map(({ fromIdx, toIdx, ...choice }) => {
    const atM = distancesM[fromIdx]!;
    const before = stretchAt(route, atM - SAME_GROUND_M);
    const wayOn = wayOnAt(route, distancesM[toIdx]!);
    const staysOnWay = before?.name === wayOn.name && before.wayType === wayOn.wayType;
    return { kind: "turn", atM, staysOnWay, ...choice, ...wayOn };
  });
}

function turnArounds(route: MeasuredRoute): Manoeuvre[] {
  return turningPoints(route).map((atM) => ({ kind: "turnAround", atM, place: placeAt(route, atM) }));
}

/** Only at a waypoint does a route go back the way it came. A switchback, however tight, covers new ground. */
function turningPoints(route: MeasuredRoute, fromM = 0, toM = route.lengthM): number[] {
  const reachM = IDLE_SPUR_M / 2;
  const waypointsM = [...new Set(route.plan.waypointIdx)].map((idx) => route.timeline.distancesM[idx]!);
  return waypointsM.filter((atM) => {
    if (atM <= fromM || atM > toM || atM < reachM || atM > route.lengthM - reachM) return false;
    const [before, here, after] = [pointAt(route, atM - reachM), pointAt(route, atM), pointAt(route, atM + reachM)];
    const reverses = Math.abs(turnDegrees(bearingDeg(before, here), bearingDeg(here, after))) > REVERSAL_DEG;
    return reverses && planeDistanceM(before, after) <= SAME_GROUND_M;
  });
}

function liftStations(route: MeasuredRoute): Manoeuvre[] {
  const { distancesM } = route.timeline;
  return ridesIn(route.plan.stretches).flatMap(({ fromIdx, toIdx, name, ride }): Manoeuvre[] => {
    const board: Manoeuvre = { kind: "board", atM: distancesM[fromIdx]!, lift: ride.kind, name };
    const atM = distancesM[toIdx]!;
    if (atM > route.lengthM - SIGHT_M) return [board];
    return [board, { kind: "alight", atM, headingDeg: headingAt(route, atM), ...wayOnAt(route, atM) }];
  });
}

function stretchAt({ plan, timeline }: MeasuredRoute, atM: number): Stretch | undefined {
  const byEnd = bisector(({ toIdx }: Stretch) => timeline.distancesM[toIdx]!);
  return plan.stretches[byEnd.right(plan.stretches, atM)];
}

function signposted({ guide }: MeasuredRoute): Landmark[] {
  return guide?.landmarks.filter(({ type, name }) => name && type !== "water") ?? [];
}

function placeAt(route: MeasuredRoute, atM: number): string | null {
  const near = signposted(route).filter((landmark) => Math.abs(landmark.atM - atM) <= AT_PLACE_M);
  return least(near, (landmark) => Math.abs(landmark.atM - atM))?.name ?? null;
}
