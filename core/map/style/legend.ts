import { GRADES, type Grade } from "../../routing/grade";
import { builtStrokes, roadStrokes } from "./built-layers";
import { groundStrokes } from "./ground-layers";
import { mapIcons, type MapIcon, type MapImage } from "./icons";
import type { Stroke } from "./layer-makers";
import type { MapPalette } from "./palette";
import { mapPatterns } from "./patterns";
import { closedStroke, ferrataStrokes, markedGlow, trailStroke } from "./trail-layers";

/** A small piece of map, made of the style's own colours, strokes and images, so that the two cannot drift apart. */
export interface Sample {
  ground?: string;
  pattern?: MapImage;
  /** A pattern that runs along a line. */
  border?: MapImage;
  strokes?: Stroke[];
  icon?: MapImage;
}

export interface Legend {
  grades: Record<Grade, Sample>;
  trails: Record<"ungraded" | "marked" | "unmarked" | "ferrata" | "closed", Sample>;
  places: Record<MapIcon, Sample>;
  transport: Record<"cabin" | "chair" | "drag" | "rail" | "main" | "street" | "track" | "tunnel", Sample>;
  ground: Record<
    "contour" | "cliff" | "rock" | "scree" | "glacier" | "forest" | "scrub" | "wetland" | "stream" | "border",
    Sample
  >;
}

export function mapLegend(palette: MapPalette): Legend {
  const built = builtStrokes(palette);
  const ground = groundStrokes(palette);
  const patterns = mapPatterns(palette);
  const lines = (...strokes: Stroke[]): Sample => ({ strokes });
  const inForest = (...strokes: Stroke[]): Sample => ({ ground: palette.forest, strokes });
  const grades = GRADES.map((grade) => [grade, lines(trailStroke(palette, grade, true))]);
  const places = Object.entries(mapIcons(palette)).map(([name, icon]) => [name, { icon }]);
  return {
    grades: Object.fromEntries(grades) as Legend["grades"],
    trails: {
      ungraded: lines(trailStroke(palette, null, false)),
      marked: inForest(markedGlow(palette), trailStroke(palette, "T2", true)),
      unmarked: inForest(trailStroke(palette, "T2", false)),
      ferrata: lines(...ferrataStrokes(palette)),
      closed: lines(closedStroke(palette)),
    },
    places: Object.fromEntries(places) as Legend["places"],
    transport: {
      cabin: lines(built.cable, built.cabin),
      chair: lines(built.cable, built.chair),
      drag: lines(built.drag),
      rail: lines(built.rail, built.railTies),
      main: lines(...roadStrokes(palette, "main")),
      street: lines(...roadStrokes(palette, "street")),
      track: lines(built.track),
      tunnel: lines(built.tunnel),
    },
    ground: {
      contour: lines(ground.indexContour),
      cliff: { border: patterns.cliff },
      rock: { ground: palette.rock, pattern: patterns.rock },
      scree: { ground: palette.scree, pattern: patterns.scree },
      glacier: { ground: palette.glacier },
      forest: { ground: palette.forest },
      scrub: { ground: palette.scrub },
      wetland: { pattern: patterns.wetland },
      stream: lines(ground.stream),
      border: lines(ground.border),
    },
  };
}
