import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point3 } from "@gratweg/core/geo/point";
import { mercatorX, mercatorY } from "@gratweg/core/map/tile";
import Flatbush from "flatbush";
import { zoomToSpan, type MapFeature } from "./map-feature";

/** A summit shows once the nearest higher one is this far from it on the screen. */
const CLEAR_PIXELS = 36;
const FIRST_ZOOM = 6;
const RANKS_PER_ZOOM = 10_000;

export interface PlacedFeature {
  feature: MapFeature;
  point: Point3;
}

/** Ranks by isolation, which puts a lone 2,000 m peak before the shoulder of a 4,000 m one. */
export function rankSummits(summits: PlacedFeature[]): PlacedFeature[] {
  if (summits.length === 0) return [];
  const index = new Flatbush(summits.length);
  for (const { point } of summits) index.add(mercatorX(point.lon), mercatorY(point.lat));
  index.finish();

  return summits.map(({ feature, point }, own) => {
    const isHigher = (other: number): boolean => (summits[other]!.point.ele - point.ele || own - other) > 0;
    const [higher] = index.neighbors(mercatorX(point.lon), mercatorY(point.lat), 1, Infinity, isHigher);
    const isolationM = higher === undefined ? Infinity : planeDistanceM(point, summits[higher]!.point);
    const minZoom = Math.max(FIRST_ZOOM, zoomToSpan(isolationM, CLEAR_PIXELS, point.lat));
    const rank = minZoom * RANKS_PER_ZOOM - Math.round(point.ele);
    return { point, feature: { ...feature, minZoom, properties: { ...feature.properties, rank } } };
  });
}
