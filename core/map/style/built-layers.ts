import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { byZoom, features, has, lacks, mapStops, type ZoomStops } from "./expressions";
import { fill, line, type Stroke } from "./layer-makers";
import type { MapPalette } from "./palette";

const ROADS_FROM_BELOW = ["service", "street", "secondary", "main", "motorway"] as const;
type Road = (typeof ROADS_FROM_BELOW)[number];

const ROAD_WIDTHS: Record<Road, ZoomStops> = {
  service: { 13: 0.8, 15: 2.2, 18: 8 },
  street: { 11: 0.5, 13: 1.7, 15: 4, 18: 14 },
  secondary: { 8: 0.4, 11: 1.4, 13: 2.8, 15: 5.5, 18: 18 },
  main: { 6: 0.4, 11: 1.8, 13: 3.2, 15: 6.5, 18: 20 },
  motorway: { 4: 0.5, 11: 2, 13: 3.2, 15: 6.5, 18: 22 },
};

/** A road's dark edges, then its surface. */
export function roadStrokes(palette: MapPalette, road: Road): [Stroke, Stroke] {
  const width = ROAD_WIDTHS[road];
  const edgesAt = (zoom: number): number => (zoom < 11 ? 0.4 : zoom < 13 ? 0.9 : zoom < 15 ? 1.1 : 1.5);
  return [
    { color: palette.roadEdge, width: mapStops(width, (surface, zoom) => surface + edgesAt(zoom)) },
    { color: palette[road === "service" ? "street" : road], width },
  ];
}

type BuiltLine = "track" | "footway" | "tunnel" | "rail" | "railTies" | "cable" | "cabin" | "chair" | "drag";

export function builtStrokes(palette: MapPalette): Record<BuiltLine, Stroke> {
  return {
    track: { color: palette.track, width: { 12: 0.4, 13: 0.7, 15: 1.2, 18: 2.4 } },
    footway: { color: palette.track, width: { 13: 0.4, 15: 0.7, 18: 1.6 }, opacity: 0.7 },
    tunnel: { color: palette.track, width: { 10: 0.8, 15: 2.4 }, dash: [2, 1.5], opacity: 0.45 },
    rail: { color: palette.rail, width: { 8: 0.5, 11: 1.2, 13: 2.4, 16: 3.6 } },
    railTies: { color: palette.halo, width: { 11: 0, 13: 1.2, 16: 2 }, dash: [5, 5] },
    cable: { color: palette.lift, width: { 10: 0.6, 15: 1.3 } },
    cabin: { color: palette.lift, width: { 10: 2.5, 15: 6 }, dash: [1, 5] },
    chair: { color: palette.lift, width: { 10: 3, 15: 7 }, dash: [0.22, 3] },
    drag: { color: palette.lift, width: { 13: 0.6, 15: 1 }, opacity: 0.6 },
  };
}

/** Buildings, roads and railways. */
export function builtLayers(palette: MapPalette): LayerSpecification[] {
  const strokes = builtStrokes(palette);
  const openRail = features("transport", ["rail"], lacks("tunnel"));
  return [
    line("road-tunnel", features("road", [...ROADS_FROM_BELOW, "track"], has("tunnel")), strokes.tunnel),
    line("rail-tunnel", features("transport", ["rail"], has("tunnel")), strokes.tunnel),
    fill("building", features("building", ["building"]), {
      "fill-color": palette.building,
      "fill-opacity": byZoom({ 13: 0.85, 16: 0.6 }),
    }),
    line("footway", features("road", ["footway"]), strokes.footway),
    line("track", features("road", ["track"], lacks("tunnel")), strokes.track),
    ...roadLayers(palette),
    line("rail", openRail, strokes.rail),
    line("rail-ties", openRail, strokes.railTies),
  ];
}

/** All edges lie beneath all surfaces, so that roads flow into each other at junctions. */
function roadLayers(palette: MapPalette): LayerSpecification[] {
  return (["edge", "surface"] as const).flatMap((part, index) =>
    ROADS_FROM_BELOW.map((road) =>
      line(`road-${road}-${part}`, features("road", [road], lacks("tunnel")), roadStrokes(palette, road)[index]!),
    ),
  );
}

export function liftLayers(palette: MapPalette): LayerSpecification[] {
  const strokes = builtStrokes(palette);
  return [
    line("lift-cable", features("transport", ["cabin", "chair"]), strokes.cable),
    ...(["drag", "chair", "cabin"] as const).map((kind) =>
      line(`lift-${kind}`, features("transport", [kind]), strokes[kind]),
    ),
  ];
}
