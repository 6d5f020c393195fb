import type { Region } from "@gratweg/core/contract/map";
import type { FeatureCollection } from "geojson";

const WORLD = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

/** The world, with a hole for each part of the region. */
export function outsideOf(region: Region | undefined): FeatureCollection {
  const coordinates = [WORLD, ...(region?.outline.coordinates.map(([outer]) => outer!) ?? [])];
  return {
    type: "FeatureCollection",
    features: [{ type: "Feature", properties: {}, geometry: { type: "Polygon", coordinates } }],
  };
}
