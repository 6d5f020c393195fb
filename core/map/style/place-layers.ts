import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { MAP_FONTS } from "../fonts";
import type { TileLayers } from "../tile-layers";
import { byZoom, features, has, heightText } from "./expressions";
import { label } from "./layer-makers";
import type { MapPalette } from "./palette";

interface PlaceLook {
  font: keyof typeof MAP_FONTS;
  color: "text" | "softText" | "hut" | "inn";
  /** Before this zoom, only the icon shows. */
  namedFromZoom: number;
}

/** The later ones win where room is short. */
const PLACE_LOOKS: Record<TileLayers["place"], PlaceLook> = {
  inn: { font: "regular", color: "inn", namedFromZoom: 15 },
  pass: { font: "italic", color: "softText", namedFromZoom: 12 },
  summit: { font: "regular", color: "text", namedFromZoom: 1 },
  hut: { font: "bold", color: "hut", namedFromZoom: 11 },
};

const nameOverHeight = (perMetre: number): ExpressionSpecification => [
  "format",
  ["to-string", ["get", "name"]],
  {},
  ["case", ["all", has("name"), has("ele")], "\n", ""],
  {},
  heightText(perMetre),
  { "font-scale": 0.88, "text-font": ["literal", [MAP_FONTS.italic]] },
];

export function placeLayers(palette: MapPalette, perMetre: number): LayerSpecification[] {
  return Object.entries(PLACE_LOOKS).map(([kind, { font, color, namedFromZoom }]) =>
    label(`place-${kind}`, features("place", [kind as TileLayers["place"]]), palette, {
      font,
      color: palette[color],
      size: { 10: 10, 13: 11.5, 16: kind === "inn" ? 11.5 : 13.5 },
      layout: {
        "symbol-sort-key": ["get", "rank"],
        "icon-image": kind,
        "icon-size": byZoom({ 9: 0.6, 14: 0.95 }),
        "icon-padding": 1,
        "text-field": ["step", ["zoom"], ["format", "", {}], namedFromZoom, nameOverHeight(perMetre)],
        "text-variable-anchor": ["bottom", "top", "left", "right"],
        "text-radial-offset": kind === "summit" ? 0.65 : 0.95,
        "text-justify": "auto",
        // A summit's bare triangle would say little, but a hut must show even where its name has no room.
        "text-optional": kind !== "summit",
      },
    }),
  );
}
