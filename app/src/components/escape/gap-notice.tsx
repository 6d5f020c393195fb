import { bearingDeg } from "@gratweg/core/geo/bearing";
import type { Point } from "@gratweg/core/geo/point";
import { STATED_GAP_M, type Snap } from "@gratweg/core/routing/plan/snap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import { useWording } from "@/hooks/guidance/useWording";
import { directionWord } from "@/utils/guidance/manoeuvre-words";

interface Props {
  from: Point;
  start: Snap;
}

export function GapNotice({ from, start: { position, gapM } }: Props): ReactElement | null {
  const { t } = useTranslation("escape");
  const wording = useWording();
  if (gapM <= STATED_GAP_M) return null;
  const direction = directionWord(wording, bearingDeg(from, position.point));
  const title = t("gap.title", { distance: wording.format.distance(gapM), direction });
  return <Notice tone="caution" title={title} message={t("gap.message")} />;
}
