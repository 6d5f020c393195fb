import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { gradeRank, GRADES, type Grade } from "../../routing/grade";
import { features, has, lacks, mapStops, type ZoomStops } from "./expressions";
import { line, type Stroke } from "./layer-makers";
import type { MapPalette } from "./palette";

/** The waymarks' colours. Each grade also has a dash of its own, which breaks up further the harder it gets. */
const GRADE_LOOKS = {
  T1: { color: "hiking", dash: undefined },
  T2: { color: "mountain", dash: [7, 1.2] },
  T3: { color: "mountain", dash: [2.4, 1.2] },
  T4: { color: "alpine", dash: [4.5, 1.1, 1, 1.1] },
  T5: { color: "alpine", dash: [3, 1.1, 1, 1.1, 1, 1.1] },
  T6: { color: "alpine", dash: [1, 1.4] },
  ungraded: { color: "ungraded", dash: [4, 2.2] },
} satisfies Record<Grade | "ungraded", { color: keyof MapPalette; dash: number[] | undefined }>;

const MARKED_WIDTH: ZoomStops = { 9: 0.5, 10: 0.7, 11: 1.1, 13: 2, 15: 2.6, 18: 3.8 };
const UNMARKED_WIDTH: ZoomStops = { 11: 0.6, 13: 1.15, 15: 1.5, 18: 2.2 };

export function trailStroke(palette: MapPalette, grade: Grade | null, isMarked: boolean): Stroke {
  const { color, dash } = GRADE_LOOKS[grade ?? "ungraded"];
  return { color: palette[color], dash, width: isMarked ? MARKED_WIDTH : UNMARKED_WIDTH };
}

/** Lifts a marked route off the ground. */
export function markedGlow(palette: MapPalette): Stroke {
  return { color: palette.trailGlow, width: mapStops(MARKED_WIDTH, (width) => width * 2.1), opacity: 0.8 };
}

export function closedStroke(palette: MapPalette): Stroke {
  return { color: palette.ungraded, width: UNMARKED_WIDTH, dash: [0.8, 2.4], opacity: 0.55 };
}

/** A ladder: its rail, then its rungs. */
export function ferrataStrokes(palette: MapPalette): Stroke[] {
  return [
    { color: palette.text, width: UNMARKED_WIDTH },
    { color: palette.text, width: mapStops(UNMARKED_WIDTH, (width) => width * 5), dash: [0.2, 0.55] },
  ];
}

/** Goes beneath the roads, whose edges it would hide. */
export function markedGlowLayer(palette: MapPalette): LayerSpecification {
  const marked = features("trail", ["path", "road", "ferrata"], has("marked"));
  return { ...line("marked-glow", marked, markedGlow(palette)), minzoom: 11.5 };
}

export function trailLayers(palette: MapPalette): LayerSpecification[] {
  const byGrade = (isMarked: boolean): LayerSpecification[] =>
    [null, ...GRADES].map((grade) =>
      line(
        `${isMarked ? "marked" : "path"}-${grade ?? "ungraded"}`,
        features("trail", ["path", "road"], (isMarked ? has : lacks)("marked"), [
          "==",
          ["get", "grade"],
          gradeRank(grade),
        ]),
        trailStroke(palette, grade, isMarked),
      ),
    );
  return [
    line("path-closed", features("trail", ["closed"]), closedStroke(palette)),
    ...byGrade(false),
    ...byGrade(true),
    ...ferrataStrokes(palette).map((stroke, index) => line(`ferrata-${index}`, features("trail", ["ferrata"]), stroke)),
  ];
}
