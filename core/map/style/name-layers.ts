import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { byKind, byZoom, features, heightText, lacks } from "./expressions";
import { contours } from "./ground-layers";
import { FIRST_LABEL_LAYER } from "./layer-ids";
import { ALONG_LINE, label, type SymbolLayout } from "./layer-makers";
import type { MapPalette } from "./palette";

const BY_RANK: SymbolLayout = { "symbol-sort-key": ["get", "rank"] };
const BESIDE_LINE: SymbolLayout = { ...ALONG_LINE, "text-offset": [0, -0.85] };

export function trailNameLayer(palette: MapPalette): LayerSpecification {
  return label(FIRST_LABEL_LAYER, features("trail", ["path", "ferrata"]), palette, {
    font: "regular",
    color: palette.softText,
    size: { 14: 10, 17: 12 },
    minzoom: 14,
    layout: BESIDE_LINE,
  });
}

/** The names that give way to all others. Of two layers that want the same room, the later gets it. */
export function minorNameLayers(palette: MapPalette, perMetre: number): LayerSpecification[] {
  return [
    label("locality-name", features("label", ["locality"]), palette, {
      font: "italic",
      color: palette.softText,
      size: { 13: 10, 16: 12 },
      minzoom: 13.5,
      layout: { ...BY_RANK, "text-padding": 16, "text-letter-spacing": 0.04 },
    }),
    label("road-name", features("road", ["main", "secondary", "street", "track"], lacks("tunnel")), palette, {
      font: "regular",
      color: palette.softText,
      size: { 15: 10, 18: 13 },
      minzoom: 15,
      layout: ALONG_LINE,
    }),
    label("contour-height", contours(true), palette, {
      font: "italic",
      color: palette.contourText,
      size: { 12: 9, 16: 11 },
      minzoom: 12,
      layout: { ...ALONG_LINE, "text-field": heightText(perMetre), "symbol-spacing": 260, "text-padding": 26 },
    }),
    label("waterway-name", features("waterway", ["river", "stream"]), palette, {
      font: "italic",
      color: palette.waterText,
      size: { 11: 10, 16: 12.5 },
      minzoom: 10,
      layout: { ...BESIDE_LINE, "text-letter-spacing": 0.08 },
    }),
    label("lift-name", features("transport", ["cabin", "chair"]), palette, {
      font: "regular",
      color: palette.lift,
      size: { 13: 10, 16: 12 },
      minzoom: 13.5,
      layout: BESIDE_LINE,
    }),
    {
      id: "landmark",
      type: "symbol",
      ...features("landmark", ["station", "castle", "church", "viewpoint", "shelter", "campsite", "parking"]),
      layout: { ...BY_RANK, "icon-image": ["get", "kind"], "icon-size": byZoom({ 12: 0.8, 15: 1 }), "icon-padding": 5 },
    },
    label("water-name", features("label", ["lake", "glacier"]), palette, {
      font: "italic",
      color: palette.waterText,
      size: { 8: 10.5, 15: 12.5 },
      layout: { ...BY_RANK, "text-letter-spacing": 0.04 },
    }),
    label("hamlet-name", features("label", ["hamlet"]), palette, {
      font: "regular",
      color: palette.text,
      size: { 12: 10.5, 16: 14 },
      layout: { ...BY_RANK, "text-padding": 6 },
    }),
  ];
}

export function settlementNameLayer(palette: MapPalette): LayerSpecification {
  return label("settlement-name", features("label", ["village", "town", "city"]), palette, {
    font: "bold",
    color: palette.text,
    size: {
      5: byKind({ city: 11.5 }, 10),
      10: byKind({ city: 17, town: 14 }, 11.5),
      15: byKind({ city: 22, town: 20 }, 17),
    },
    layout: { ...BY_RANK, "text-padding": 4 },
  });
}
