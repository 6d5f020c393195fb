import { FIRST_LABEL_LAYER } from "@gratweg/core/map/style/layer-ids";
import type { LayerSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

/** Where an overlay is drawn, lowest first: four levels under the map's labels, and two above them. */
export const LEVELS = ["area", "underLine", "line", "overLine", "point", "top"] as const;
export type Level = (typeof LEVELS)[number];

export function ceilingOf(level: Level): string {
  return `ceiling-${level}`;
}

function ceilings(...levels: Level[]): LayerSpecification[] {
  return levels.map((level) => ({ id: ceilingOf(level), type: "background", layout: { visibility: "none" } }));
}

/** Adds an invisible layer on top of each level, so that overlays stack the same way whichever loads first. */
export function withLevels(style: StyleSpecification): StyleSpecification {
  const labels = style.layers.findIndex(({ id }) => id === FIRST_LABEL_LAYER);
  return {
    ...style,
    layers: [
      ...style.layers.slice(0, labels),
      ...ceilings("area", "underLine", "line", "overLine"),
      ...style.layers.slice(labels),
      ...ceilings("point", "top"),
    ],
  };
}
