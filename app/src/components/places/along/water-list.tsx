import type { PlacesAlong } from "@gratweg/core/contract/places";
import { distanceWithoutRides, lengthWithoutRides } from "@gratweg/core/lifts/rides";
import { daytimeMinutes, timeAtDistance, type Timeline } from "@gratweg/core/pace/timeline";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";
import { Figure } from "@/components/display/figure";
import { Card } from "@/components/layout/card";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { PlaceRow } from "../place-row";

/** Nearer than this, a fountain is in plain sight. */
const ON_THE_ROUTE_M = 20;

interface Props {
  along: PlacesAlong;
  timeline: Timeline;
}

export function WaterList({ along: { water, longestDry }, timeline }: Props): ReactElement {
  const { t } = useTranslation("places");
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const { fromM, toM } = longestDry;
  const dryMin = daytimeMinutes(timeline, longestDry);
  const distanceTo = (atM: number): string => format.distance(distanceWithoutRides(atM, timeline.rides));
  const passes = water.flatMap((source) => source.passesM.map((atM) => ({ ...source, atM })));

  return (
    <>
      <Figure
        label={t("along.dry")}
        value={`${format.distance(lengthWithoutRides(longestDry, timeline.rides))} · ${format.duration(dryMin)}`}
        note={t("along.drySpan", { from: distanceTo(fromM), to: distanceTo(toM) })}
      />
      {passes.length > 0 && (
        <Card rows>
          {passes
            .sort((a, b) => a.atM - b.atM)
            .map(({ place, atM, offLineM }, index) => (
              <PlaceRow
                key={index}
                place={place}
                subtitle={[
                  clockOrDay(timeAtDistance(timeline, atM)),
                  t("along.at", { distance: distanceTo(atM) }),
                  ...(offLineM > ON_THE_ROUTE_M ? [t("along.aside", { amount: format.distance(offLineM) })] : []),
                ].join(" · ")}
                value={place.untested && <Badge label={t("untested")} tone="caution" />}
              />
            ))}
        </Card>
      )}
    </>
  );
}
