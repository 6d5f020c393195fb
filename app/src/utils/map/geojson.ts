import type { Point } from "@gratweg/core/geo/point";
import type { Feature, FeatureCollection, GeoJsonProperties } from "geojson";

export function toLngLat({ lat, lon }: Point): [number, number] {
  return [lon, lat];
}

export function fromLngLat([lon, lat]: readonly number[]): Point {
  return { lat: lat!, lon: lon! };
}

export function pointFeature(point: Point, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", properties, geometry: { type: "Point", coordinates: toLngLat(point) } };
}

export function lineFeature(line: readonly Point[], properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", properties, geometry: { type: "LineString", coordinates: line.map(toLngLat) } };
}

export function featureCollection(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}
