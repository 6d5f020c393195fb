import type { Lift } from "../../contract/lifts";
import type { NoRouteCause, Profile, RouteWaypoint, Station, Stretch } from "../../contract/planning";
import { distancesAlong } from "../../geo/line";
import { planeDistanceM } from "../../geo/plane";
import type { Point3 } from "../../geo/point";
import { isRideBetween } from "../../lifts/rides";
import { stationOf, takes } from "../../lifts/stations";
import { lerp } from "../../math/interpolate";
import { roundTo } from "../../math/round";
import type { Path } from "../graph/position";
import type { Failure } from "./find-legs";
import { MAX_SNAP_M } from "./snap";
import { isSamePoint } from "./splice";

export interface LiftLeg {
  lift: Lift;
  from: Station;
}

export type FindLift = (id: string) => Lift | undefined;

/** The legs that are ridden, by their index. */
export function findLiftLegs(
  waypoints: readonly RouteWaypoint[],
  profile: Profile,
  findLift?: FindLift,
): Map<number, LiftLeg> | Failure {
  const legs = new Map<number, LiftLeg>();
  for (let legIdx = 0; legIdx < waypoints.length - 1; legIdx++) {
    const [on, off] = [waypoints[legIdx]!, waypoints[legIdx + 1]!];
    if (!isRideBetween(on, off)) continue;
    const failure = (cause: NoRouteCause): Failure => ({ cause, waypointIdx: null, legIdx });
    const { id, station } = on.lift!;
    const lift = findLift?.(id);
    if (!lift || [on, off].some((end) => planeDistanceM(end, stationOf(lift, end.lift!.station)) > MAX_SNAP_M)) {
      return failure("noLift");
    }
    if (!lift.boardsAt.includes(station)) return failure("liftOneway");
    if (!takes(lift, profile)) return failure("liftBikeBan");
    legs.set(legIdx, { lift, from: station });
  }
  return legs;
}

/** The points after `fromIdx` and the stretch of a ride. It rises evenly from the way at one station to that at the other. */
export function traceRide(
  { lift, from }: LiftLeg,
  path: Path,
  fromIdx: number,
): { points: Point3[]; stretch: Stretch } {
  const [start, end] = [path.from.point, path.to.point];
  const cable = from === "bottom" ? lift.line : [...lift.line].reverse();
  const line = [start, ...cable.filter((point) => !isSamePoint(point, start) && !isSamePoint(point, end)), end];
  const distances = distancesAlong(line);
  const points = line.slice(1).map(({ lat, lon }, index) => {
    const ele = lerp(start.ele, end.ele, distances[index + 1]! / distances[line.length - 1]!);
    return { lat, lon, ele: roundTo(ele, 1) };
  });
  const stretch: Stretch = {
    fromIdx,
    toIdx: fromIdx + points.length,
    lengthM: 0,
    grade: null,
    surface: "unknown",
    wayType: "lift",
    marked: false,
    name: lift.name,
    warnings: [],
    ride: { liftId: lift.id, kind: lift.kind, from, durationMin: lift.durationMin },
  };
  return { points, stretch };
}
