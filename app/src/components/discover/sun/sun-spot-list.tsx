import { findSunSpots } from "@gratweg/core/contract/discover";
import { NO_ROUTE_CODE } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { OriginRow } from "@/components/places/origin-row";
import { EmptyState } from "@/components/status/empty-state";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSunDay } from "@/hooks/discover/useSunDay";
import { useOrigin } from "@/hooks/places/useOrigin";
import { useTravel } from "@/hooks/places/useTravel";
import { SUN_SPOT_LAYER } from "../layers/discover-layers";
import { ShowLayerButton } from "../show-layer-button";
import { SunDayRow } from "./sun-day-row";
import { SunSpotRow } from "./sun-spot-row";

export function SunSpotList(): ReactElement {
  const { t } = useTranslation("discover");
  const origin = useOrigin();
  const { day } = useSunDay();
  const { profile, ...walker } = useTravel();
  const query = useApiQuery(findSunSpots, origin && { ...walker, day, from: origin.waypoint }, { keep: true });
  const spots = query.data?.items ?? [];
  const hasNoWay = query.error instanceof Refusal && query.error.code === NO_ROUTE_CODE;
  const isUncertain = spots.some(({ sunrise, sunset }) => sunrise?.isCertain === false || sunset?.isCertain === false);

  return (
    <>
      <Card rows>
        <OriginRow origin={origin} subtitle={t("sun.within")} />
        <SunDayRow />
      </Card>
      {hasNoWay && <EmptyState icon="map-marker-off-outline" title={t("sun.noWay")} message={t("sun.elsewhere")} />}
      {origin && !hasNoWay && (
        <QueryState query={query} skeleton={<SkeletonRows />}>
          {() =>
            spots.length === 0 ? (
              <EmptyState icon="weather-sunset" title={t("sun.empty")} message={t("sun.elsewhere")} />
            ) : (
              <Card rows>
                {spots.map((spot) => (
                  <SunSpotRow key={spot.place.id} spot={spot} />
                ))}
              </Card>
            )
          }
        </QueryState>
      )}
      <ShowLayerButton layer={SUN_SPOT_LAYER} points={spots.map(({ place }) => place)} />
      <Text variant="bodySmall" muted>
        {t("sun.rule")}
        {isUncertain && `\n${t("sun.uncertain")}`}
      </Text>
    </>
  );
}
