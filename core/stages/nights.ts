import type { RouteWaypoint } from "../contract/planning";
import type { TourHut } from "../contract/stages";

type Waypoint = RouteWaypoint & { name?: string };

function isOnlyForTheNight({ night }: Waypoint, index: number, all: readonly Waypoint[]): boolean {
  return night?.isAdded === true && index > 0 && index < all.length - 1;
}

/** The tour as the user drew it. */
export function withoutNights(waypoints: readonly Waypoint[]): Waypoint[] {
  return waypoints.filter((...entry) => !isOnlyForTheNight(...entry)).map(({ night, ...waypoint }) => waypoint);
}

/** Replaces the nights. A hut that is no waypoint yet becomes one, which reroutes the tour through it. */
export function withNights(waypoints: readonly Waypoint[], huts: readonly TourHut[]): Waypoint[] {
  return withoutNights(waypoints).flatMap((waypoint, index) => {
    const stops = [waypoint];
    for (const { place, afterWaypoint, beforeWaypoint } of huts) {
      if (afterWaypoint !== index) continue;
      const { id: placeId, name, lat, lon } = place;
      if (beforeWaypoint === index) stops[0] = { ...waypoint, night: { placeId, name } };
      else stops.push({ lat, lon, name: name || undefined, night: { placeId, name, isAdded: true } });
    }
    return stops;
  });
}

/** The index among `huts` of each night's hut, or -1 for one that later edits have left far from the tour. */
export function nightIndexes(waypoints: readonly Waypoint[], huts: readonly TourHut[]): number[] {
  const indexes: number[] = [];
  let drawn = 0;
  for (const { night } of waypoints.slice(1, -1)) {
    if (!night?.isAdded) drawn++;
    if (!night) continue;
    const isIt = ({ place, beforeWaypoint }: TourHut, index: number): boolean =>
      place.id === night.placeId && beforeWaypoint >= drawn + Number(night.isAdded ?? 0) && !indexes.includes(index);
    indexes.push(huts.findIndex(isIt));
  }
  return indexes;
}
