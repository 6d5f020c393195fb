import type {
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { MAP_FONTS } from "../fonts";
import { byZoom, type FeatureChoice, type ZoomStops } from "./expressions";
import type { MapPalette } from "./palette";

/** How a line is drawn. The map and its legend read the same ones. */
export interface Stroke {
  color: string;
  width: ZoomStops;
  /** In widths of the line. Phones cannot vary it within a layer, so each dash takes a layer of its own. */
  dash?: number[];
  opacity?: number;
}

export function line(id: string, choice: FeatureChoice, stroke: Stroke): LineLayerSpecification {
  const { color, width, dash, opacity = 1 } = stroke;
  return {
    id,
    type: "line",
    ...choice,
    // Round ends would close a dash's gaps, and show as blots where translucent lines meet.
    layout: { "line-join": "round", "line-cap": dash || opacity < 1 ? "butt" : "round" },
    paint: {
      "line-color": color,
      "line-width": byZoom(width),
      "line-opacity": opacity,
      ...(dash && { "line-dasharray": dash }),
    },
  };
}

export function fill(
  id: string,
  choice: FeatureChoice,
  paint: FillLayerSpecification["paint"],
): FillLayerSpecification {
  return { id, type: "fill", ...choice, paint };
}

export type SymbolLayout = SymbolLayerSpecification["layout"];

interface Lettering {
  font: keyof typeof MAP_FONTS;
  color: string;
  size: Parameters<typeof byZoom>[0];
  minzoom?: number;
  layout?: SymbolLayout;
}

export function label(
  id: string,
  choice: FeatureChoice,
  { halo }: MapPalette,
  { font, color, size, minzoom = 0, layout }: Lettering,
): SymbolLayerSpecification {
  return {
    id,
    type: "symbol",
    ...choice,
    minzoom,
    layout: {
      "text-field": ["get", "name"],
      "text-font": [MAP_FONTS[font]],
      "text-size": byZoom(size),
      "text-max-width": 8,
      "text-line-height": 1.15,
      ...layout,
    },
    paint: { "text-color": color, "text-halo-color": halo, "text-halo-width": 1.2, "text-halo-blur": 0.4 },
  };
}

export const ALONG_LINE = {
  "symbol-placement": "line",
  "symbol-spacing": 320,
  "text-max-angle": 30,
} as const satisfies SymbolLayout;
