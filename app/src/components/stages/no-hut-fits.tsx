import type { TourHuts } from "@gratweg/core/contract/stages";
import { nearestHuts } from "@gratweg/core/stages/other-huts";
import { dayOfTour } from "@gratweg/core/stages/season";
import { daysWished, type SplitWish } from "@gratweg/core/stages/split";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { PlaceRow } from "@/components/places/place-row";
import { Notice } from "@/components/status/notice";
import { useFormat } from "@/hooks/useFormat";
import { NightStatus } from "./night-status";

interface Props {
  tour: TourHuts;
  wish: SplitWish;
  startAt: Date;
}

export function NoHutFits({ tour, wish, startAt }: Props): ReactElement {
  const { t } = useTranslation(["tours", "places"]);
  const format = useFormat();
  const nearest = nearestHuts(tour, daysWished(tour, wish));

  function aside(detourMin: number | null, offLineM: number): string {
    if (detourMin === null) return t("stages.outOfReach", { distance: format.distance(offLineM) });
    return detourMin < 1 ? t("stages.onTheRoute") : t("places:along.aside", { amount: format.duration(detourMin) });
  }

  return (
    <>
      <Notice
        tone="caution"
        title={t("stages.noFit")}
        message={t(nearest.length > 0 ? "stages.noFitHint" : "stages.noHuts")}
      />
      {nearest.length > 0 && (
        <Section title={t("stages.nearest")}>
          <Card rows>
            {nearest.map(({ hut: { place, atMin, detourMin, offLineM }, dayIndex }, index) => (
              <PlaceRow
                key={index}
                place={place}
                subtitle={`${t("stages.after", { time: format.duration(atMin) })} · ${aside(detourMin, offLineM)}`}
              >
                <NightStatus place={place} day={dayOfTour(startAt, dayIndex)} />
              </PlaceRow>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
