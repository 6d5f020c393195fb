import type { Opening } from "@gratweg/core/contract/places";
import type { Reach } from "@gratweg/core/places/reach-in-time";
import { doubtAbout } from "@gratweg/core/tour-check/deadline";
import { isOpenOnPassing } from "@gratweg/core/tour-check/route-findings";
import { useTranslation } from "react-i18next";
import { dotted, doubtIfSample } from "@/utils/tour-check/finding-line";
import { useRideWords } from "../lifts/useRideWords";
import { useOpeningWords } from "../places/useOpeningWords";
import { useCheckWording } from "./useCheckWording";
import type { LinesFor } from "./useConditionLines";

/** The sheet's own section lists them all. */
const HUTS_NAMED = 2;

/** For whatever has opening hours. */
export function useHutLines(): LinesFor<"lift" | "shelter" | "huts"> {
  const { t, format } = useCheckWording();
  const { t: tp } = useTranslation("places");
  const words = useOpeningWords();
  const rideWords = useRideWords();

  const basisOf = (opening: Opening | null | undefined): string | undefined =>
    opening
      ? dotted(tp(`opening.sources.${opening.source}`), opening.sourceAt && format.date(opening.sourceAt))
      : undefined;
  const hutTitle = (name: string, reach: Reach | null): string =>
    `${name || tp("kinds.hut")}: ${reach ? words.state(reach.status) : tp("opening.noHours")}`;

  return {
    lift({ ride }) {
      const { title, verdict, note, boarding } = rideWords(ride);
      return {
        title: `${title}: ${[verdict, note].filter(Boolean).join(", ")}`,
        reason: boarding,
        basis: basisOf(ride.lift?.hours[ride.stretch.ride.from]),
        doubt: doubtAbout(ride.lift?.timetables),
      };
    },

    shelter({ shelter: { name, opening }, closure, reach }) {
      return {
        title: closure ? t("huts.closed", { name: name || tp("kinds.hut") }) : hutTitle(name, reach),
        reason: reach
          ? dotted(tp("reach.arrive", { time: format.clock(reach.arrival) }), words.change(reach.status, reach.arrival))
          : undefined,
        basis: basisOf(opening),
      };
    },

    huts({ visits, level }) {
      if (!visits) return { title: t("huts.missing"), reason: t("notLoaded") };
      if (visits.length === 0) return { title: t("huts.none") };
      const named = (level === "ok" ? visits.filter(isOpenOnPassing) : visits).slice(0, HUTS_NAMED);
      return {
        title: t(`huts.${level === "danger" ? "caution" : level}`),
        reason: named
          .map(({ place, reach }) => dotted(reach && format.clock(reach.arrival), hutTitle(place.name, reach)))
          .join("\n"),
        basis: basisOf(named[0]!.place.opening),
        doubt: doubtIfSample(named[0]!.place),
      };
    },
  };
}
