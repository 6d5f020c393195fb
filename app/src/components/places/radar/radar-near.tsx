import { scanRadar, type RadarEntry } from "@gratweg/core/contract/places";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { reachInTime } from "@gratweg/core/places/reach-in-time";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/card";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOrigin } from "@/hooks/places/useOrigin";
import { useTravel } from "@/hooks/places/useTravel";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import type { HutRowProps } from "../hut-row";
import { OriginRow } from "../origin-row";
import { RadarList } from "./radar-list";

export function RadarNear(): ReactElement {
  const { t } = useTranslation("places");
  const format = useFormat();
  const now = useNow();
  const origin = useOrigin();
  const travel = useTravel();
  const query = useApiQuery(scanRadar, origin && { ...travel, from: origin.waypoint }, { keep: true });

  function rowOf({ place, access }: RadarEntry, from: Point): HutRowProps {
    const way = access
      ? [format.duration(access.durationMin), format.distance(access.distanceM)]
      : [t("radar.crowFlies", { distance: format.distance(planeDistanceM(from, place)) })];
    return { place, way, reach: access && place.opening && reachInTime(place.opening, now, access.durationMin) };
  }

  return (
    <>
      <Card rows>
        <OriginRow origin={origin} />
      </Card>
      <OfflineLabel query={query} />
      {origin && (
        <QueryState query={query} skeleton={<SkeletonRows count={6} />}>
          {({ items }) => (
            <RadarList rows={items.map((entry) => rowOf(entry, origin.waypoint))} whenEmpty={t("radar.emptyNear")} />
          )}
        </QueryState>
      )}
    </>
  );
}
