import type { UsableReading } from "@gratweg/core/guidance/reading";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import { EmergencyCard } from "./emergency-card";

interface Props {
  why: "nothingFits" | "noWay" | "notStored" | "noPosition";
  position: UsableReading | null;
  /** Unconfirmed ways are listed under it. */
  hasFallback?: boolean;
}

export function NoEscape({ why, position, hasFallback }: Props): ReactElement {
  const { t } = useTranslation("escape");
  return (
    <>
      <Notice tone="caution" title={t(`none.${why}`)} message={t(hasFallback ? "none.seeBelow" : "none.advice")} />
      <EmergencyCard position={position} />
    </>
  );
}
