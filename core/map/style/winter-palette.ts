import type { MapTheme } from "../../contract/map";
import { MAP_PALETTES, type MapPalette } from "./palette";

export const SEASONS = ["summer", "winter"] as const;
export type Season = (typeof SEASONS)[number];

/** Red and blue now mean ski runs, so the summer paths fade to one grey. */
function fadedTrails(color: string): Partial<MapPalette> {
  return { hiking: color, mountain: color, alpine: color, ungraded: color };
}

export const WINTER_PALETTES: Record<MapTheme, MapPalette> = {
  light: {
    ...MAP_PALETTES.light,
    ...fadedTrails("#a4adb8"),
    paper: "#fbfdff",
    builtUp: "#eef1f5",
    forest: "#d3e5e4",
    scrub: "#e6f0f1",
    orchard: "#f1f6f8",
    rock: "#edf1f6",
    scree: "#f5f8fc",
    water: "#c9e2f3",
    waterLine: "#7fb2d9",
    contour: "#6f97bd",
    contourText: "#3f668c",
    reliefSaturation: -0.45,
  },
  dark: {
    ...MAP_PALETTES.dark,
    ...fadedTrails("#77828f"),
    paper: "#434e5e",
    builtUp: "#454d59",
    forest: "#324752",
    scrub: "#3a4a57",
    orchard: "#3f4c5b",
    rock: "#4b5566",
    scree: "#475262",
    contour: "#829bb8",
    contourText: "#b3c8e0",
    halo: "#161b23",
  },
};
