import type { Urgency } from "@gratweg/core/tour-check/deadline";
import { useAtomValue } from "jotai";
import { turnBackAtom } from "@/atoms/tour-check/turn-back-atom";
import type { Tone } from "@/constants/theme";
import { dotted } from "@/utils/tour-check/finding-line";
import { adviceWords, deadlineWords, marginWords, uncountedWords } from "@/utils/tour-check/turn-back-words";
import { useCheckWording } from "./useCheckWording";

export const URGENCY_TONES: Record<Urgency, Tone> = { ample: "neutral", tight: "caution", gone: "danger" };

interface MarginLines {
  tone: Tone;
  title: string;
  advice?: string;
  smallPrint?: string;
}

/** The turn-back time of the tour under way, in words. */
export function useMarginLines(): MarginLines | null {
  const wording = useCheckWording();
  const live = useAtomValue(turnBackAtom);
  if (!live) return null;
  const { t } = wording;
  const { deadline, marginMin, urgency, next } = live.turn;
  return {
    tone: URGENCY_TONES[urgency],
    title: `${marginWords(wording, marginMin)}: ${deadlineWords(wording, deadline)}`,
    advice: adviceWords(wording, live),
    smallPrint: dotted(
      next && t("margin.next", { deadline: deadlineWords(wording, next.deadline) }),
      uncountedWords(wording, live.uncounted, live.turn.deadline),
      deadline.doubt && t(`doubt.${deadline.doubt}`),
    ),
  };
}
