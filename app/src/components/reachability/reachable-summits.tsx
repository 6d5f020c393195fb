import type { Profile } from "@gratweg/core/contract/planning";
import { findReachable, MAX_REACHABLE_SUMMITS, type ReachableSummit } from "@gratweg/core/contract/reachability";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { returnTimer } from "@gratweg/core/places/return-time";
import { MAX_SNAP_M } from "@gratweg/core/routing/plan/snap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DangerHere } from "@/components/conditions/avalanche/danger-here";
import { Text } from "@/components/display/text";
import { EmptyNotice } from "@/components/status/empty-notice";
import { Notice } from "@/components/status/notice";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useTravel } from "@/hooks/places/useTravel";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { noRouteOf } from "@/hooks/routes/useCurrentPlan";
import { useOpenPlanner } from "@/hooks/routes/useOpenPlanner";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { spotOfPlace, waypointAt } from "@/utils/places/spot";
import type { Waypoint } from "@/utils/routes/draft";
import { SummitList } from "./summit-list";
import { SummitMap } from "./summit-map";
import { SummitRow } from "./summit-row";

interface Props {
  from: Waypoint;
  hours: number;
  profile: Profile;
  /** Left out, the tour starts now. */
  startAt: string | undefined;
  onUseTransit: () => void;
}

export function ReachableSummits({ from, hours, profile, startAt, onUseTransit }: Props): ReactElement {
  const { t } = useTranslation(["tours", "planner"]);
  const format = useFormat();
  const now = useNow();
  const clockOrDay = useClockOrDay();
  const travel = useTravel();
  const planner = useOpenPlanner();
  const query = useApiQuery(
    findReachable,
    { ...travel, lat: from.lat, lon: from.lon, hours, profile, startAt },
    { keep: true },
  );
  // An answer may be hours old, so its own clock times are not shown.
  const returnAfter = returnTimer(from, new Date(startAt ?? now));
  const open = ({ place }: ReachableSummit): void =>
    planner.withWaypoints([from, waypointAt(spotOfPlace(place)), from], { profile, startAt });

  const noRoute = noRouteOf(query.error);
  if (noRoute) {
    const message = t(`planner:noRoute.${noRoute.cause}`, { reach: format.distance(MAX_SNAP_M) });
    return <Notice tone="caution" title={t("reach.badStart")} message={message} />;
  }
  return (
    <>
      <OfflineLabel query={query} />
      <QueryState query={query} skeleton={<SkeletonRows count={4} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyNotice
              icon="image-filter-hdr"
              title={t("reach.empty")}
              message={t("reach.emptyHint")}
              action={{ icon: "bus", label: t("reach.byTransit"), onPress: onUseTransit }}
            />
          ) : (
            <>
              <DangerHere place={from} goals={items} at={startAt} />
              <SummitMap from={from} summits={items} onPress={open} />
              <SummitList
                summits={items}
                title={
                  items.length < MAX_REACHABLE_SUMMITS
                    ? t("log.summitCount", { count: items.length })
                    : t("reach.quickest", { total: items.length })
                }
              >
                {(summit) => {
                  const { returnAt, afterDusk } = returnAfter(summit.durationMin);
                  const back = { duration: format.duration(summit.durationMin), time: clockOrDay(returnAt) };
                  return (
                    <SummitRow key={summit.place.id} summit={{ ...summit, afterDusk }} onPress={() => open(summit)}>
                      <Text variant="labelLarge">{t("reach.back", back)}</Text>
                    </SummitRow>
                  );
                }}
              </SummitList>
              {isOnFoot(profile) && (
                <Text variant="bodySmall" muted>
                  {t("reach.limit", { grade: travel.gradeLimit })}
                </Text>
              )}
            </>
          )
        }
      </QueryState>
    </>
  );
}
