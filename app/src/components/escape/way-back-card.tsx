import type { WayOut } from "@gratweg/core/escape/ways-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isAtHand } from "@/atoms/escape/take-escape";
import type { TourProps } from "@/components/guidance/tour-props";
import { WayCard } from "./way-card";

interface Props extends TourProps {
  way: WayOut;
}

/** For someone who has strayed, or who chose an escape and has thought again. */
export function WayBackCard({ tour, way }: Props): ReactElement | null {
  const { t } = useTranslation("escape");
  if (isAtHand(way) && !tour.head.route?.escape) return null;
  return <WayCard rejoins tour={tour} way={way} icon="arrow-u-left-top" title={t("wayBack")} />;
}
