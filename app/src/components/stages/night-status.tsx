import type { PlaceDetail } from "@gratweg/core/contract/places";
import { judgeArrival } from "@gratweg/core/places/reach-in-time";
import { closureOn } from "@gratweg/core/stages/season";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ArrivalVerdict } from "@/components/places/arrival-verdict";
import { StatusLine } from "@/components/places/status-line";
import { useOpeningWords } from "@/hooks/places/useOpeningWords";

interface Props {
  place: PlaceDetail | undefined;
  day: Date;
  /** Without it, only a closure for the whole night is told. */
  arrival?: Date;
}

export function NightStatus({ place, day, arrival }: Props): ReactElement | null {
  const { t } = useTranslation(["tours", "places"]);
  const words = useOpeningWords();
  if (!place?.opening) return <StatusLine verdict="unknown" label={t("places:opening.noHours")} />;

  const closure = closureOn(place.opening, day);
  if (closure) {
    return (
      <StatusLine
        verdict="red"
        label={t("stages.closed")}
        note={words.change(closure, day)}
        comment={closure.comment}
      />
    );
  }
  return arrival ? <ArrivalVerdict reach={judgeArrival(place.opening, arrival)} /> : null;
}
