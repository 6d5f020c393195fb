import { doubtAbout } from "@gratweg/core/tour-check/deadline";
import { ridesOf } from "@gratweg/core/transit/journey/chosen";
import { useTranslation } from "react-i18next";
import { dotted } from "@/utils/tour-check/finding-line";
import { marginWords } from "@/utils/tour-check/turn-back-words";
import { useTransitWords } from "../transit/useTransitWords";
import { useNow } from "../useNow";
import { usePreferences } from "../usePreferences";
import { useCheckWording } from "./useCheckWording";
import type { LinesFor } from "./useConditionLines";

export function useJourneyLines(): LinesFor<"wayHome" | "journey"> {
  const wording = useCheckWording();
  const { t, format } = wording;
  const { t: tt } = useTranslation("transit");
  const words = useTransitWords();
  const now = useNow();
  const { home } = usePreferences();

  return {
    journey: () => ({ title: tt("choice.misfit"), reason: tt("choice.again") }),

    wayHome({ options, verdict }) {
      if (!options || !verdict) return { title: tt("gist.unknown"), reason: t(home ? "notLoaded" : "wayHome.noHome") };
      const { timetables, coverage, firstNextDay, problem } = options;
      const [oldest] = timetables.map(({ importedAt }) => importedAt).sort();
      const source = {
        basis: oldest && t("wayHome.basis", { date: format.date(oldest) }),
        doubt: doubtAbout(timetables),
      };
      const first = firstNextDay && tt("gist.first", { time: words.boarding(firstNextDay, now) });
      const gap = coverage !== "covered" && tt(`coverage.${coverage}`);
      if (!("last" in verdict)) {
        const hasNoStop = problem === "noStopAtStart" || problem === "noStopAtEnd";
        const reason = hasNoStop ? t("wayHome.noStop") : dotted(gap, verdict.state === "none" && first);
        return { ...source, title: tt(`gist.${verdict.state}`), reason };
      }
      const [{ depart, calls }] = ridesOf(verdict.last);
      const time = format.clock(depart);
      const from = t("wayHome.from", { time, stop: calls[0]!.name });
      return {
        ...source,
        title: t(`wayHome.${verdict.state}`, { time }),
        reason: dotted(from, marginWords(wording, verdict.marginMin), verdict.state === "missed" && first, gap),
      };
    },
  };
}
