import { MAP_FONTS } from "@gratweg/core/map/fonts";
import { byZoom } from "@gratweg/core/map/style/expressions";
import { line, type Stroke } from "@gratweg/core/map/style/layer-makers";
import { WINTER_CASING, WINTER_STROKES } from "@gratweg/core/map/style/winter-strokes";
import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { OverlayLayer } from "@/components/map/map-props";
import { BRAND } from "@/constants/theme";

const COLOR: ExpressionSpecification = ["get", "color"];
const HALO = { "text-halo-color": "#ffffff", "text-halo-width": 1.8 };

function stroked(id: string, filter: ExpressionSpecification, stroke: Stroke): OverlayLayer {
  const { layout, paint } = line(id, { source: "", "source-layer": "", filter }, stroke);
  return { id, type: "line", filter, layout, paint };
}

export const WINTER_LAYERS: OverlayLayer[] = [
  {
    id: "winter-slope",
    type: "fill",
    filter: ["has", "isSlope"],
    paint: { "fill-color": COLOR, "fill-opacity": 0.16 },
  },
  stroked("winter-casing", ["has", "look"], WINTER_CASING),
  ...Object.entries(WINTER_STROKES).map(([look, stroke]) =>
    stroked(`winter-${look}`, ["==", ["get", "look"], look], stroke),
  ),
  {
    id: "winter-station",
    type: "circle",
    minzoom: 11,
    filter: ["has", "isStation"],
    paint: {
      "circle-color": COLOR,
      "circle-radius": byZoom({ 11: 2, 14: 4.5, 17: 7 }),
      "circle-stroke-color": "#ffffff",
      "circle-stroke-width": 1.5,
    },
  },
  {
    id: "winter-name",
    type: "symbol",
    minzoom: 13,
    filter: ["has", "look"],
    layout: {
      "symbol-placement": "line",
      "text-field": ["get", "label"],
      "text-font": [MAP_FONTS.bold],
      "text-size": 11,
      "text-offset": [0, -1],
    },
    paint: { "text-color": COLOR, ...HALO },
  },
];

export const DANGER_LAYERS: OverlayLayer[] = [
  // Close up, one region fills the screen, so its colour gives way to the map and the key names its level.
  {
    id: "danger-fill",
    type: "fill",
    paint: { "fill-color": COLOR, "fill-opacity": byZoom({ 9: 0.55, 11: 0.3, 13: 0.02 }) },
  },
  {
    id: "danger-edge",
    type: "line",
    paint: { "line-color": BRAND.ink, "line-opacity": 0.4, "line-width": byZoom({ 7: 0.5, 12: 1.5 }) },
  },
  {
    id: "danger-level",
    type: "symbol",
    minzoom: 7,
    layout: {
      "text-field": ["get", "label"],
      "text-font": [MAP_FONTS.bold],
      "text-size": byZoom({ 7: 13, 11: 22 }),
      "text-padding": 24,
      "text-allow-overlap": true,
    },
    paint: { "text-color": BRAND.ink, ...HALO },
  },
];
