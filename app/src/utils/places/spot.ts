import type { Point } from "@gratweg/core/geo/point";
import { fromLngLat } from "@/utils/map/geojson";
import type { MapTap } from "@/utils/map/map-types";
import type { Waypoint } from "@/utils/routes/draft";

/** A point that the user picked: a place, or bare coordinates. */
export interface Spot extends Waypoint {
  placeId?: string;
  isOwnPosition?: boolean;
}

export function spotOfPlace({ id, name, lat, lon }: Point & { id: string; name: string }): Spot {
  return { placeId: id, name: name || undefined, lat, lon };
}

/** From a map feature with the properties `placeId` and `name`. */
export function spotOfTap({ point, features }: MapTap): Spot {
  const { geometry, properties } = features[0]!;
  const position = geometry.type === "Point" ? fromLngLat(geometry.coordinates) : point;
  return spotOfPlace({ ...position, id: String(properties?.placeId), name: String(properties?.name ?? "") });
}

export function waypointAt({ lat, lon, name }: Spot): Waypoint {
  return { lat, lon, name };
}

/** To about a metre, and with a decimal point in every language, as rescue services and other apps take it. */
export function degreesText(degrees: number): string {
  return degrees.toFixed(5);
}

export function coordinatesText({ lat, lon }: Point): string {
  return `${degreesText(lat)}, ${degreesText(lon)}`;
}
