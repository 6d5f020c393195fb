import type { LayerSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { getSnowTile, SNOW_ZOOMS } from "../../contract/conditions";
import type { Endpoint } from "../../contract/endpoint";
import {
  getContourTile,
  getFeatureTile,
  getGlyphs,
  getGoogleTile,
  getOutside,
  getReliefTile,
  getSpriteIndex,
  type GoogleLanguage,
  type MapTheme,
} from "../../contract/map";
import { addressTemplate } from "../addresses";
import { CONTOUR_ZOOMS, FEATURE_ZOOMS, GOOGLE_ZOOMS, RASTER_TILE_PIXELS, RELIEF_ZOOMS } from "../tile";
import { builtLayers, liftLayers } from "./built-layers";
import { byZoom } from "./expressions";
import { groundLayers } from "./ground-layers";
import { CONTOUR_SOURCE, FEATURE_SOURCE, GOOGLE_SOURCE, OUTSIDE_SOURCE, RELIEF_SOURCE, SNOW_SOURCE } from "./layer-ids";
import { minorNameLayers, settlementNameLayer, trailNameLayer } from "./name-layers";
import { MAP_PALETTES, type MapPalette } from "./palette";
import { placeLayers } from "./place-layers";
import { markedGlowLayer, trailLayers } from "./trail-layers";
import { WINTER_PALETTES, type Season } from "./winter-palette";

const SNOW_LAYER: LayerSpecification = {
  id: "snow",
  type: "raster",
  source: SNOW_SOURCE,
  paint: { "raster-fade-duration": 0 },
};

export interface MapLook {
  season?: Season;
  showsSnow?: boolean;
}

export interface MapStyleOptions extends MapLook {
  baseUrl: string;
  theme: MapTheme;
  /** Puts Google's tiles, lettered in this language, in the place of our own base. */
  googleLanguage?: GoogleLanguage;
  /** Heights are lettered in a unit of which a metre has this many. */
  perMetre?: number;
}

export function buildMapStyle(options: MapStyleOptions): StyleSpecification {
  const { baseUrl, theme: wantedTheme, googleLanguage, season, showsSnow, perMetre = 1 } = options;
  // Google's terrain map is always light, so what lies on it must be too.
  const theme = googleLanguage ? "light" : wantedTheme;
  const palette = (season === "winter" ? WINTER_PALETTES : MAP_PALETTES)[theme];
  const cover = showsSnow ? [SNOW_LAYER] : [];
  const address = (endpoint: Endpoint): string =>
    addressTemplate(baseUrl, endpoint, { theme, sheet: "icons", language: googleLanguage ?? "" });
  const raster = { type: "raster", tileSize: RASTER_TILE_PIXELS } as const;
  const baseSources: StyleSpecification["sources"] = googleLanguage
    ? { [GOOGLE_SOURCE]: { ...raster, tiles: [address(getGoogleTile)], ...GOOGLE_ZOOMS } }
    : {
        [RELIEF_SOURCE]: { ...raster, tiles: [address(getReliefTile)], ...RELIEF_ZOOMS },
        [CONTOUR_SOURCE]: { type: "vector", tiles: [address(getContourTile)], ...CONTOUR_ZOOMS },
      };

  return {
    version: 8,
    name: "Gratweg",
    glyphs: address(getGlyphs),
    // MapLibre adds the screen's density and the file's ending.
    sprite: address(getSpriteIndex).replace(/\.json$/, ""),
    sources: {
      ...baseSources,
      ...(showsSnow && { [SNOW_SOURCE]: { ...raster, tiles: [address(getSnowTile)], ...SNOW_ZOOMS } }),
      [FEATURE_SOURCE]: {
        type: "vector",
        tiles: [address(getFeatureTile)],
        attribution: "© OpenStreetMap contributors",
        ...FEATURE_ZOOMS,
      },
      [OUTSIDE_SOURCE]: { type: "geojson", data: address(getOutside) },
    },
    layers: [
      { id: "paper", type: "background", paint: { "background-color": palette.paper } },
      ...(googleLanguage ? layersOnGoogle(palette, cover, perMetre) : ownLayers(palette, cover, perMetre)),
    ],
  };
}

function ownLayers(palette: MapPalette, cover: LayerSpecification[], perMetre: number): LayerSpecification[] {
  return [
    ...groundLayers(palette),
    ...cover,
    markedGlowLayer(palette),
    ...builtLayers(palette),
    ...hikingLayers(palette),
    ...minorNameLayers(palette, perMetre),
    ...placeLayers(palette, perMetre),
    settlementNameLayer(palette),
  ];
}

function layersOnGoogle(palette: MapPalette, cover: LayerSpecification[], perMetre: number): LayerSpecification[] {
  return [
    { id: "google", type: "raster", source: GOOGLE_SOURCE },
    ...cover,
    markedGlowLayer(palette),
    ...hikingLayers(palette),
    ...placeLayers(palette, perMetre),
  ];
}

/** What lies on either base: trails and lifts, and the edge of the region in which we know them. */
function hikingLayers(palette: MapPalette): LayerSpecification[] {
  return [
    ...trailLayers(palette),
    ...liftLayers(palette),
    { id: "veil", type: "fill", source: OUTSIDE_SOURCE, paint: { "fill-color": palette.veil, "fill-opacity": 0.55 } },
    {
      id: "region-outline",
      type: "line",
      source: OUTSIDE_SOURCE,
      layout: { "line-join": "round" },
      paint: { "line-color": palette.outline, "line-width": byZoom({ 6: 1, 13: 2 }), "line-opacity": 0.55 },
    },
    trailNameLayer(palette),
  ];
}
