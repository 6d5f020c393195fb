import type { DayCheck } from "@gratweg/core/tour-check/check-day";
import { daysToCome } from "@gratweg/core/tour-check/check-tour";
import { plannedTurnBack } from "@gratweg/core/tour-check/turn-back";
import { sharedResult } from "@/utils/shared-result";
import { dotted, type FindingLine } from "@/utils/tour-check/finding-line";
import { adviceWords, deadlineWords, marginWords, onDay, uncountedWords } from "@/utils/tour-check/turn-back-words";
import { useNow } from "../useNow";
import { useCheckWording } from "./useCheckWording";
import type { CheckedTour } from "./useTourCheck";

const turnBackOf = sharedResult((day: DayCheck, time: number) => plannedTurnBack(day, new Date(time)));

/** One for each day that is not over. */
export function useTurnBackLines({ days, turnsOnSummit: isSummit }: CheckedTour): FindingLine[] {
  const wording = useCheckWording();
  const now = useNow();
  const { t } = wording;

  function lineOf(day: DayCheck): FindingLine {
    const turn = turnBackOf(day, now.getTime());
    const uncounted = uncountedWords(wording, day.uncounted, turn?.deadline);
    if (!turn) return { title: t("margin.none"), reason: uncounted };
    return {
      title: `${adviceWords(wording, { turn, isSummit })}: ${deadlineWords(wording, turn.deadline)}`,
      reason: dotted(t("margin.asPlanned", { margin: marginWords(wording, turn.marginMin) }), uncounted),
      doubt: turn.deadline.doubt,
    };
  }
  return daysToCome(days, now).map((day) => onDay(wording, lineOf(day), day, days));
}
