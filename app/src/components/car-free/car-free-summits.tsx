import { findCarFree } from "@gratweg/core/contract/car-free";
import type { FootProfile } from "@gratweg/core/pace/pace";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyNotice } from "@/components/status/empty-notice";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { NoHome } from "@/components/transit/no-home";
import { TimetableNotices } from "@/components/transit/timetable-notices";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useTravel } from "@/hooks/places/useTravel";
import { useNow } from "@/hooks/useNow";
import { usePreferences } from "@/hooks/usePreferences";
import { OutingList } from "./outing-list";

const ANSWERS_KEPT = 3;
const ASK_AGAIN_MS = 15_000;

interface Props {
  hours: number;
  profile: FootProfile;
  /** Left out, one leaves now. */
  leaveAt: string | undefined;
}

export function CarFreeSummits({ hours, profile, leaveAt }: Props): ReactElement {
  const { t } = useTranslation(["carFree", "transit"]);
  const now = useNow();
  const travel = useTravel();
  const { home } = usePreferences();
  const startAt = leaveAt !== undefined && new Date(leaveAt) > now ? leaveAt : undefined;
  const query = useApiQuery(findCarFree, home && { ...travel, lat: home.lat, lon: home.lon, hours, profile, startAt }, {
    keep: ANSWERS_KEPT,
    // An answer for "now" is asked again once one of its journeys has left.
    refetchInterval: ({ state }) =>
      state.data?.journeys.some(({ depart }) => new Date(depart) < now) === true && ASK_AGAIN_MS,
  });

  if (!home) return <NoHome />;
  return (
    <>
      <OfflineLabel query={query} />
      <QueryState query={query} skeleton={<SkeletonRows count={4} />}>
        {({ items, journeys, problem, coverage, timetables }) =>
          problem ? (
            <EmptyNotice
              icon="bus-alert"
              title={t(`transit:problem.${problem}.title`)}
              message={t(`transit:problem.${problem}.message`)}
            />
          ) : (
            <>
              <TimetableNotices timetables={timetables} coverage={coverage} at={startAt ?? now} />
              {items.length > 0 && <OutingList home={home} profile={profile} items={items} journeys={journeys} />}
              {items.length === 0 && coverage === "covered" && (
                <EmptyNotice icon="image-filter-hdr" title={t("empty")} message={t("emptyHint")} />
              )}
            </>
          )
        }
      </QueryState>
    </>
  );
}
