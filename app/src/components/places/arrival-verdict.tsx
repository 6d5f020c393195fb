import type { Reach } from "@gratweg/core/places/reach-in-time";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOpeningWords } from "@/hooks/places/useOpeningWords";
import { useFormat } from "@/hooks/useFormat";
import { StatusLine } from "./status-line";

interface Props {
  reach: Reach;
}

export function ArrivalVerdict({ reach: { verdict, status, arrival, marginMin } }: Props): ReactElement {
  const { t } = useTranslation("places");
  const format = useFormat();
  const words = useOpeningWords();
  const change = words.change(status, arrival);
  const notes = {
    green: [words.state(status), change].filter(Boolean).join(" "),
    amber: marginMin === null ? undefined : t("reach.margin", { margin: format.duration(marginMin) }),
    red: change,
    unknown: undefined,
  };
  const label = verdict === "unknown" ? words.state(status) : t(`reach.${verdict}`);
  return <StatusLine verdict={verdict} label={label} note={notes[verdict]} comment={status.comment} />;
}
