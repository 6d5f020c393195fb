import type { GlanceRow } from "@gratweg/core/transit/board/glance";
import { minutesInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { useOfflineWords } from "@/hooks/offline/useOfflineWords";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import type { NearestStop } from "./useGlance";

const STATE_KEYS = { over: "noneTonight", usedUp: "usedUp", unknown: "unknown" } as const;

interface GlanceWords {
  /** "in 12 min", or "tomorrow 06:06" */
  next(row: GlanceRow): string;
  /** "last 20:06", and whether it must be booked. */
  note(row: GlanceRow): string;
  state(stop: NearestStop): string | null;
  /** Whatever speaks against trusting the times, worst first. */
  doubts(stop: NearestStop): string[];
}

export function useGlanceWords(): GlanceWords {
  const { t } = useTranslation(["transit", "watch"]);
  const format = useFormat();
  const words = useTransitWords();
  const offlineWords = useOfflineWords();
  const now = useNow();
  return {
    next({ next, minutes, isNextDay }) {
      if (isNextDay || minutes >= minutesInHour) return words.dayAndClock(next.time, now);
      return minutes < 1 ? t("board.now") : t("board.in", { time: words.minutes(minutes) });
    },
    note: ({ next: { booking }, last }) =>
      [booking && t(`booking.${booking}`), last && t("watch:face.last", { time: format.clock(last.time) })]
        .filter(Boolean)
        .join(" · "),
    state: ({ state }) => (state === "running" ? null : t(`board.${STATE_KEYS[state]}`)),
    doubts: ({ kind, coverage, keptAt }) =>
      [
        kind !== "published" && t("notForTravel", { kind: t(`kind.${kind}`) }),
        coverage !== "covered" && t(`coverage.${coverage}`),
        ...(keptAt === undefined ? [] : offlineWords(keptAt)),
      ].filter((doubt) => doubt !== false),
  };
}
