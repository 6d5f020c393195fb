import { findSunSpots } from "@gratweg/core/contract/discover";
import { NO_ROUTE_CODE } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { OriginRow } from "@/components/places/origin-row";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSunDay } from "@/hooks/discover/useSunDay";
import { useOrigin } from "@/hooks/places/useOrigin";
import { useTravel } from "@/hooks/places/useTravel";
import { useFormat } from "@/hooks/useFormat";
import { SUN_SPOT_LAYER } from "../layers/discover-layers";
import { ShowLayerButton } from "../show-layer-button";
import { FurtherSunSpots } from "./further-sun-spots";
import { SunDayRow } from "./sun-day-row";
import { SunSpotRow } from "./sun-spot-row";
import { UncertainSunNote } from "./uncertain-sun-note";

export function SunSpotList(): ReactElement {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const origin = useOrigin();
  const { day } = useSunDay();
  const { profile, ...walker } = useTravel();
  const query = useApiQuery(findSunSpots, origin && { ...walker, day, from: origin.waypoint }, { keep: true });
  const spots = query.data?.items ?? [];
  const hasNoWay = query.error instanceof Refusal && query.error.code === NO_ROUTE_CODE;

  return (
    <>
      <Card rows>
        <OriginRow origin={origin} subtitle={t("sun.within")} />
        <SunDayRow />
      </Card>
      {origin && hasNoWay && <FurtherSunSpots from={origin.waypoint} reason={t("sun.noWay")} />}
      {origin && !hasNoWay && (
        <QueryState query={query} skeleton={<SkeletonRows />}>
          {() =>
            spots.length === 0 ? (
              <FurtherSunSpots from={origin.waypoint} reason={t("sun.empty")} />
            ) : (
              <Card rows>
                {spots.map((spot) => (
                  <SunSpotRow
                    key={spot.place.id}
                    spot={spot}
                    way={t("sun.walk", { time: format.duration(spot.durationMin) })}
                  />
                ))}
              </Card>
            )
          }
        </QueryState>
      )}
      <UncertainSunNote spots={spots} />
      <ShowLayerButton layer={SUN_SPOT_LAYER} points={spots.map(({ place }) => place)} />
      <Text variant="bodySmall" muted>
        {t("sun.rule")}
      </Text>
    </>
  );
}
