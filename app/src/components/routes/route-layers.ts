import type { Stretch } from "@gratweg/core/contract/planning";
import type { Point } from "@gratweg/core/geo/point";
import { linesBetweenRides, ridesIn } from "@gratweg/core/lifts/rides";
import { MAP_FONTS } from "@gratweg/core/map/fonts";
import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { FeatureCollection } from "geojson";
import type { OverlayLayer } from "@/components/map/map-props";
import { BRAND } from "@/constants/theme";
import { featureCollection, lineFeature } from "@/utils/map/geojson";

const IS_RIDE: ExpressionSpecification = ["has", "ride"];

export const ROUND_LINE = { "line-cap": "round", "line-join": "round" } as const;

/** The route's width at each zoom, plus so many points. */
export function routeWidth(extra = 0): ExpressionSpecification {
  return ["interpolate", ["linear"], ["zoom"], 9, 3.5 + extra, 13, 5.5 + extra, 16, 8 + extra];
}

/** A cased line, far wider than any trail, with arrows for its direction. */
export function routeLayers(id: string, color: string, casing: string): OverlayLayer[] {
  const layers: OverlayLayer[] = [
    {
      id: `${id}-edge`,
      type: "line",
      layout: ROUND_LINE,
      paint: { "line-color": BRAND.ink, "line-opacity": 0.45, "line-width": routeWidth(6) },
    },
    {
      id: `${id}-casing`,
      type: "line",
      layout: ROUND_LINE,
      paint: { "line-color": casing, "line-width": routeWidth(4) },
    },
    { id: `${id}-line`, type: "line", layout: ROUND_LINE, paint: { "line-color": color, "line-width": routeWidth() } },
    {
      id: `${id}-arrows`,
      type: "symbol",
      minzoom: 11,
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": 60,
        "text-field": "›",
        "text-font": [MAP_FONTS.bold],
        "text-size": ["interpolate", ["linear"], ["zoom"], 11, 11, 16, 17],
        "text-max-angle": 180,
        "text-keep-upright": false,
        "text-allow-overlap": true,
        "text-ignore-placement": true,
      },
      paint: { "text-color": casing },
    },
  ];
  return layers.map((layer) => ({ ...layer, filter: ["!", IS_RIDE] }));
}

/** Dark beads on a yellow band, like cabins on their cable. */
export function rideLayers(id: string): OverlayLayer[] {
  const line = { type: "line", filter: IS_RIDE, layout: ROUND_LINE } as const;
  return [
    { ...line, id: `${id}-ride-band`, paint: { "line-color": BRAND.yellow, "line-width": routeWidth(3) } },
    {
      ...line,
      id: `${id}-ride`,
      paint: { "line-color": BRAND.ink, "line-width": routeWidth(-1), "line-dasharray": [0.1, 2] },
    },
  ];
}

/** For `routeLayers` and `rideLayers`. */
export function routeFeatures(line: readonly Point[], stretches: readonly Stretch[] = []): FeatureCollection {
  const rides = ridesIn(stretches);
  return featureCollection([
    ...linesBetweenRides(line, rides).map((part) => lineFeature(part)),
    ...rides.map(({ fromIdx, toIdx }) => lineFeature(line.slice(fromIdx, toIdx + 1), { ride: true })),
  ]);
}
