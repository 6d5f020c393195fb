import type { Caution } from "@gratweg/core/guidance/course/cue";
import type { CuePrompt, Prompt } from "@gratweg/core/guidance/engine/prompt";
import { actionWords, detailWords, directionWord, headingWords } from "./manoeuvre-words";
import type { Wording } from "./wording";

/** Nearer than this, no distance is given. */
export const AT_ONCE_M = 12;
const NOTABLE_ASCENT_M = 20;

/** Something to tell the user. Its text is made twice: to be spoken, and for a banner. */
export interface Line {
  tone: "info" | "good" | "caution" | "danger";
  text: (wording: Wording) => string;
}

const TONES: Record<Prompt["kind"], Line["tone"]> = {
  start: "info",
  approach: "info",
  turn: "info",
  turnAround: "info",
  board: "info",
  alight: "info",
  finish: "info",
  remaining: "info",
  steep: "caution",
  harder: "caution",
  hazard: "caution",
  noJunctions: "caution",
  returning: "info",
  turnedBack: "caution",
  offRoute: "danger",
  stillOffRoute: "danger",
  wrongWay: "danger",
  signalLost: "danger",
  rejoined: "good",
  signalBack: "good",
  arrived: "good",
};

export function lineOf(prompt: Prompt): Line {
  return { tone: TONES[prompt.kind], text: (wording) => promptText(wording, prompt) };
}

function promptText(wording: Wording, prompt: Prompt): string {
  const { t, format } = wording;
  if ("inM" in prompt) return cueText(wording, prompt);
  switch (prompt.kind) {
    case "start":
    case "rejoined":
      return t(`say.${prompt.kind}`, { heading: headingWords(wording, prompt) });
    case "approach":
    case "returning":
    case "offRoute":
    case "stillOffRoute": {
      const direction = directionWord(wording, prompt.headingDeg);
      return t(`say.${prompt.kind}`, { distance: format.distance(prompt.distanceM), direction });
    }
    case "remaining": {
      const figures = {
        distance: format.distance(prompt.distanceM),
        time: format.duration(Math.ceil(prompt.minutes / 5) * 5),
      };
      if (prompt.ascentM < NOTABLE_ASCENT_M) return t("say.remaining", figures);
      return t("say.remainingUphill", { ...figures, ascent: format.height(Math.round(prompt.ascentM / 10) * 10) });
    }
    case "arrived":
      return prompt.place ? t("say.arrivedAt", { place: prompt.place }) : t("say.arrived");
    default:
      return t(`say.${prompt.kind}`);
  }
}

function cueText(wording: Wording, cue: CuePrompt): string {
  const { t, format } = wording;
  const distanceM = cue.thenAfterM ?? cue.inM;
  const nearness = distanceM < AT_ONCE_M ? "atOnce" : "ahead";
  const distance = format.distance(distanceM);
  if ("toM" in cue) return t(`cautionWhen.${nearness}`, { distance, what: cautionWords(wording, cue) });

  const words = `${actionWords(wording, cue)} ${detailWords(wording, cue)}`.trim();
  // In both languages an action begins with a word that is a capital only at the start of a sentence.
  const what = words[0]!.toLowerCase() + words.slice(1);
  return t(`${cue.thenAfterM === null ? "when" : "thenWhen"}.${nearness}`, { distance, what });
}

function cautionWords({ t, format }: Wording, caution: Caution): string {
  const length = format.distance(caution.toM - caution.atM);
  switch (caution.kind) {
    case "steep":
      return t(`steep.${caution.slope}`, { percent: caution.percent, length });
    case "harder":
      return t("harder", { grade: caution.grade });
    case "hazard":
      return t(`hazard.${caution.hazard}`, { length });
  }
}
