import type { Course } from "../course/course";
import { promptsFor, wayOnPrompt } from "./announce";
import type { Prompt } from "./prompt";
import type { Guided } from "./state";

const STALE_AFTER_MS = 15_000;

/** A phone can hold fixes back and hand them over at once. Of their prompts, this leaves what is true at the last one. */
export function stillCurrent(course: Course, steps: readonly Guided[]): Prompt[] {
  const latest = steps.at(-1)?.state;
  if (!latest) return [];
  let hasLostThread = false;

  const current = steps.flatMap(({ state, prompts }) =>
    prompts.flatMap((prompt): Prompt[] => {
      if (state === latest) return [prompt];
      if ("inM" in prompt) {
        const previousM = prompt.thenAfterM === null ? null : prompt.atM - prompt.thenAfterM;
        const ahead = latest.status === "onRoute" ? promptsFor({ cue: prompt, previousM }, latest.alongM) : [];
        hasLostThread ||= prompt.kind === "turn" && ahead.length === 0;
        return ahead;
      }
      if ((latest.last?.time ?? 0) - (state.last?.time ?? 0) < STALE_AFTER_MS) return [prompt];
      hasLostThread = true;
      const stillHolds = state.status === latest.status && state.hasSignal === latest.hasSignal;
      return prompt.kind === "noJunctions" || (stillHolds && latest.status !== "onRoute") ? [prompt] : [];
    }),
  );
  return hasLostThread && latest.status === "onRoute"
    ? [wayOnPrompt(course, "start", latest.alongM), ...current]
    : current;
}
