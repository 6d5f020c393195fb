import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { seasonAtom } from "@/atoms/conditions-atom";
import { SegmentedChoice } from "@/components/form/segmented-choice";

export function SeasonChoice(): ReactElement {
  const { t } = useTranslation("conditions");
  const [season, setSeason] = useAtom(seasonAtom);
  const choices = [
    { value: "summer", icon: "hiking", label: t("season.summer") },
    { value: "winter", icon: "ski", label: t("season.winter") },
  ] as const;
  return <SegmentedChoice label={t("season.title")} choices={choices} value={season} onChange={setSeason} />;
}
