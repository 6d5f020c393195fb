import type { Lift } from "../contract/lifts";
import type { RoutePlan, RouteWaypoint, Station } from "../contract/planning";
import { planeDistanceM } from "../geo/plane";
import type { Point3 } from "../geo/point";
import { climbAlong } from "../pace/climb";
import { walkingMinutes } from "../pace/walking-time";
import { isRideBetween } from "./rides";
import { otherStation, stationOf } from "./stations";

type Waypoint = RouteWaypoint & { name?: string };

/**
 * Puts a lift's two stations among the waypoints of `plan`, where they leave the least walking as the crow flies:
 * within a leg, before the start or after the end. The user's own waypoints all stay.
 */
export function withRide(waypoints: readonly Waypoint[], plan: RoutePlan, lift: Lift, from: Station): Waypoint[] {
  const stations = [from, otherStation(from)];
  const [on, off] = stations.map((station) => stationOf(lift, station));
  const points = plan.waypointIdx.map((index) => plan.geometry[index]);
  const minutes = (a?: Point3, b?: Point3): number =>
    a && b ? walkingMinutes({ distanceM: planeDistanceM(a, b), ...climbAlong([a, b]) }, plan.pace) : 0;

  const addedMin = Array.from({ length: waypoints.length + 1 }, (_, at) => {
    const [before, after] = [points[at - 1], points[at]];
    if (before && after && isRideBetween(waypoints[at - 1]!, waypoints[at]!)) return Infinity;
    return minutes(before, on) + minutes(off, after) - minutes(before, after);
  });
  const at = addedMin.indexOf(Math.min(...addedMin));
  const ride = stations.map((station) => {
    const { lat, lon } = stationOf(lift, station);
    return { lat, lon, name: lift.name ?? undefined, lift: { id: lift.id, station } };
  });
  return [...waypoints.slice(0, at), ...ride, ...waypoints.slice(at)];
}

/** Takes out the stations of a ride, counted from 0. One that the route cannot do without stays as a plain waypoint. */
export function withoutRide(waypoints: readonly Waypoint[], rideIndex: number): Waypoint[] {
  const leg = waypoints.slice(1).flatMap((to, at) => (isRideBetween(waypoints[at]!, to) ? at : []))[rideIndex];
  return waypoints.flatMap((waypoint, at) => {
    if (at !== leg && at - 1 !== leg) return waypoint;
    const { lift, ...plain } = waypoint;
    return plain.night || waypoints.length < 4 ? plain : [];
  });
}
