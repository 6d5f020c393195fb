import type { Manoeuvre, WayOn } from "@gratweg/core/guidance/course/cue";
import { compassPoint } from "../panorama/compass";
import type { Wording } from "./wording";

/** "66", "E5" or "12a", as on a waymark. */
const TRAIL_NUMBER = /^[A-Z]{0,3} ?\d+[a-z]?$/i;
/** "Malbun - Täli - Steg": a route named after its stops, in either direction. */
const LIST_OF_STOPS = / [-–—] /;
const ORDINALS = ["first", "second", "third", "fourth"] as const;

export function directionWord({ t }: Wording, headingDeg: number): string {
  return t(`compass.${compassPoint(headingDeg)}`);
}

/** "Turn left" */
export function actionWords({ t }: Wording, manoeuvre: Manoeuvre): string {
  switch (manoeuvre.kind) {
    case "turn": {
      const { turn, fork, angleDeg, branchesDeg } = manoeuvre;
      if (!fork) return t(`turn.${turn}`);
      if (turn === "straight") return t(`fork.${fork}`);
      // "Turn right and take the left fork" would name both sides. Of the ways to one side, the sharpest comes first.
      const ordinal = ORDINALS[branchesDeg.filter((otherDeg) => otherDeg / angleDeg > 1).length];
      if (!ordinal) return t(`turn.${turn}`);
      return t(`nthWay.${angleDeg < 0 ? "left" : "right"}`, { nth: t(`nth.${ordinal}`) });
    }
    case "turnAround":
      return manoeuvre.place ? t("action.turnAroundAt", { place: manoeuvre.place }) : t("action.turnAround");
    case "board":
      return t(`board.${manoeuvre.lift}`);
    case "alight":
    case "finish":
      return t(`action.${manoeuvre.kind}`);
  }
}

/** "onto Fürstensteig, towards Gafleispitz". Empty where there is nothing to add. */
export function detailWords(wording: Wording, manoeuvre: Manoeuvre): string {
  switch (manoeuvre.kind) {
    case "turn":
      return wayWords(wording, manoeuvre, manoeuvre.staysOnWay ? "on" : "onto");
    case "alight":
      return headingWords(wording, manoeuvre);
    case "board":
      return manoeuvre.name ?? "";
    case "finish":
      return manoeuvre.place ?? "";
    case "turnAround":
      return "";
  }
}

/** "north on Fürstensteig, towards Gafleispitz" */
export function headingWords(wording: Wording, way: WayOn & { headingDeg: number }): string {
  const heading = wording.t("heading", { direction: directionWord(wording, way.headingDeg) });
  return `${heading} ${wayWords(wording, way, "on")}`.trim();
}

/** Heard at every turn, a list of stops buries the one place that matters. On the screen it comes last. */
function nameWorthGiving({ name, towards }: WayOn, manner: Wording["manner"]): WayOn["name"] | null {
  if (!name || !towards) return name;
  return name === towards || (manner === "spoken" && LIST_OF_STOPS.test(name)) ? null : name;
}

function wayWords({ t, manner }: Wording, way: WayOn, relation: "on" | "onto"): string {
  const { wayType, towards } = way;
  const name = nameWorthGiving(way, manner);
  const title = name && TRAIL_NUMBER.test(name) ? t("way.number", { name }) : name;
  const unnamed = relation === "onto" && wayType !== "lift" && wayType !== "unknown" && t(`ontoKind.${wayType}`);
  const parts = [
    title ? t(`way.${relation}`, { name: title }) : unnamed,
    towards && t("way.towards", { place: towards }),
  ];
  if (name && LIST_OF_STOPS.test(name)) parts.reverse();
  return parts.filter(Boolean).join(", ");
}
