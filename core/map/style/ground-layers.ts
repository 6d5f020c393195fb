import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { CONTOUR_LAYER } from "../tile-layers";
import { byZoom, features, type FeatureChoice } from "./expressions";
import { CONTOUR_SOURCE, RELIEF_SOURCE } from "./layer-ids";
import { fill, line, type Stroke } from "./layer-makers";
import type { MapPalette } from "./palette";

const LAND_FROM_BELOW = ["builtUp", "orchard", "scrub", "forest", "scree", "rock", "glacier"] as const;
const PATTERNED_LAND = ["scree", "rock", "wetland"] as const;

export function contours(isIndex: boolean): FeatureChoice {
  return { source: CONTOUR_SOURCE, "source-layer": CONTOUR_LAYER, filter: ["==", ["get", "isIndex"], isIndex] };
}

type GroundLine = "contour" | "indexContour" | "shore" | "stream" | "river" | "border";

export function groundStrokes(palette: MapPalette): Record<GroundLine, Stroke> {
  return {
    contour: { color: palette.contour, width: { 10: 0.35, 13: 0.5, 16: 0.8 }, opacity: 0.5 },
    indexContour: { color: palette.contour, width: { 10: 0.5, 13: 0.9, 16: 1.4 }, opacity: 0.65 },
    shore: { color: palette.waterLine, width: { 8: 0.2, 13: 0.6, 16: 1 } },
    stream: { color: palette.waterLine, width: { 11: 0.4, 13: 0.8, 15: 1.2, 18: 2.5 } },
    river: { color: palette.waterLine, width: { 6: 0.5, 11: 1.1, 14: 2, 18: 5 } },
    border: { color: palette.border, width: { 5: 1.5, 10: 3, 14: 7 }, opacity: 0.22 },
  };
}

/** Land cover, relief, contours and water. */
export function groundLayers(palette: MapPalette): LayerSpecification[] {
  const strokes = groundStrokes(palette);
  return [
    ...LAND_FROM_BELOW.map((kind) => fill(`land-${kind}`, features("land", [kind]), { "fill-color": palette[kind] })),
    {
      id: "relief",
      type: "raster",
      source: RELIEF_SOURCE,
      paint: {
        // Close up, the terrain model is coarser than the ways, and contours tell more than shade.
        "raster-opacity": byZoom({ 12: 1, 15: 0.85, 17: 0.5 }),
        "raster-brightness-max": palette.reliefBrightness,
        "raster-contrast": palette.reliefContrast,
        "raster-saturation": palette.reliefSaturation,
        // A fade would lay two translucent tiles over each other, and darken the map for a moment.
        "raster-fade-duration": 0,
      },
    },
    ...PATTERNED_LAND.map((kind) => ({
      ...fill(`pattern-${kind}`, features("land", [kind]), {
        "fill-pattern": kind,
        "fill-opacity": byZoom({ 11: 0, 13: 0.8, 15: 1 }),
      }),
      minzoom: 11,
    })),
    line("contour", contours(false), strokes.contour),
    line("contour-index", contours(true), strokes.indexContour),
    // Tints the brown contours on ice towards blue.
    fill("glacier-tint", features("land", ["glacier"]), { "fill-color": palette.glacier, "fill-opacity": 0.4 }),
    line("glacier-edge", features("land", ["glacier"]), { ...strokes.shore, opacity: 0.7 }),
    {
      id: "cliff",
      type: "line",
      ...features("edge", ["cliff"]),
      paint: { "line-pattern": "cliff", "line-width": byZoom({ 12: 5, 16: 11 }), "line-opacity": 0.75 },
    },
    line("stream-seasonal", features("waterway", ["seasonal"]), { ...strokes.stream, dash: [5, 2.5], opacity: 0.8 }),
    line("stream", features("waterway", ["stream"]), strokes.stream),
    line("river", features("waterway", ["river"]), strokes.river),
    fill("water", features("water", ["water"]), { "fill-color": palette.water }),
    line("shore", features("water", ["water"]), strokes.shore),
    line("border", features("edge", ["border"]), strokes.border),
  ];
}
