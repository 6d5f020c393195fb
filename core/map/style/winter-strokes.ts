import { winterStatus } from "../../conditions/winter-status";
import type { WinterFeature } from "../../contract/winter";
import type { Stroke } from "./layer-makers";

const RUN = { 9: 0.8, 12: 1.8, 14: 3.2, 17: 6 };
const TRAIL = { 9: 0.7, 12: 1.5, 14: 2.6, 17: 4.5 };

/** Under every winter line, so that the colours of the signs, black too, hold on the dark map as well. */
export const WINTER_CASING: Stroke = { color: "#ffffff", width: { 9: 1.6, 12: 3.6, 14: 6, 17: 10 } };

export const WINTER_STROKES = {
  snowshoe: { color: "#d6249f", width: TRAIL, dash: [1, 1] },
  xc: { color: "#008c9e", width: TRAIL, dash: [4, 1] },
  toboggan: { color: "#8a4b14", width: TRAIL, dash: [2.5, 1] },
  unrated: { color: "#7d8691", width: RUN },
  freeride: { color: "#e87400", width: RUN, dash: [2, 1] },
  easy: { color: "#1668dc", width: RUN },
  intermediate: { color: "#dc1f26", width: RUN },
  advanced: { color: "#15171a", width: RUN },
  unknown: { color: "#4f5661", width: TRAIL },
  closed: { color: "#8f1219", width: TRAIL, dash: [1.2, 1.2] },
  open: { color: "#0d8a3c", width: TRAIL },
} satisfies Record<string, Stroke>;
export type WinterLook = keyof typeof WINTER_STROKES;

/** A run is drawn by its difficulty, a lift by its status, and a trail by its kind. */
export function winterLookOf(feature: WinterFeature, now: Date): WinterLook {
  if (feature.kind === "lift") return winterStatus(feature, now);
  return feature.kind === "piste" ? (feature.difficulty ?? "unrated") : feature.kind;
}
