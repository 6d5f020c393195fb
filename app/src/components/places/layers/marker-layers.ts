import type { PlaceSummary } from "@gratweg/core/contract/places";
import { MAP_FONTS } from "@gratweg/core/map/fonts";
import { MAP_PALETTES } from "@gratweg/core/map/style/palette";
import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { FeatureCollection } from "geojson";
import type { OverlayLayer } from "@/components/map/map-props";
import { featureCollection, pointFeature } from "@/utils/map/geojson";

export const MARKER_CLUSTER = { radius: 40, maxZoom: 15 };

const IS_CLUSTER: ExpressionSpecification = ["has", "point_count"];

export interface MarkerLook {
  color: string | ExpressionSpecification;
  halo: string;
  /** From the map's sprite sheet. */
  icon: string | ExpressionSpecification;
}

/** For features made by `placeFeatures`. */
export function placeLook(isDark: boolean): MarkerLook {
  const { halo, hut, waterText, softText } = MAP_PALETTES[isDark ? "dark" : "light"];
  return {
    halo,
    icon: ["get", "kind"],
    // Nested, since MapLibre on iOS can crash on a "case" with several conditions.
    color: [
      "case",
      ["==", ["get", "kind"], "hut"],
      hut,
      ["case", ["==", ["get", "untested"], true], softText, waterText],
    ],
  };
}

export function placeFeatures(places: readonly PlaceSummary[]): FeatureCollection {
  return featureCollection(
    places.map((place) =>
      pointFeature(place, { placeId: place.id, name: place.name, kind: place.type, untested: place.untested }),
    ),
  );
}

/** A ringed icon with the feature's `name` beneath it. */
export function markerLayers(id: string, { color, halo, icon }: MarkerLook): OverlayLayer[] {
  return [
    {
      id: `${id}-ring`,
      type: "circle",
      filter: ["!", IS_CLUSTER],
      paint: { "circle-radius": 11, "circle-color": halo, "circle-stroke-width": 2, "circle-stroke-color": color },
    },
    {
      id: `${id}-icon`,
      type: "symbol",
      filter: ["!", IS_CLUSTER],
      layout: {
        "icon-image": icon,
        "icon-size": 0.8,
        "icon-allow-overlap": true,
        "text-field": ["get", "name"],
        "text-font": [MAP_FONTS.bold],
        "text-size": 12,
        "text-variable-anchor": ["top", "bottom", "left", "right"],
        "text-radial-offset": 1.3,
        "text-optional": true,
      },
      paint: { "text-color": color, "text-halo-color": halo, "text-halo-width": 1.5 },
    },
  ];
}

export function clusterLayers(id: string, color: string, halo: string): OverlayLayer[] {
  return [
    {
      id: `${id}-cluster`,
      type: "circle",
      filter: IS_CLUSTER,
      paint: {
        "circle-radius": ["step", ["get", "point_count"], 13, 10, 16, 100, 19],
        "circle-color": color,
        "circle-stroke-width": 2,
        "circle-stroke-color": halo,
      },
    },
    {
      id: `${id}-count`,
      type: "symbol",
      filter: IS_CLUSTER,
      layout: {
        "text-field": ["get", "point_count_abbreviated"],
        "text-font": [MAP_FONTS.bold],
        "text-size": 12,
        "text-allow-overlap": true,
      },
      paint: { "text-color": halo },
    },
  ];
}
