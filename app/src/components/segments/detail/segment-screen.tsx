import type { Sport } from "@gratweg/core/contract/activities";
import { getSegment } from "@gratweg/core/contract/segments";
import type { StaticScreenProps } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { ChipChoice } from "@/components/form/chip-choice";
import { Screen } from "@/components/layout/screen";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useSession } from "@/hooks/account/useSession";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { SegmentHistory } from "./segment-history";
import { SegmentOverview } from "./segment-overview";

/** With the effort that led here, which the others are then replayed against. */
type Props = StaticScreenProps<{ id: string; sport: Sport; activityId?: string; effortId?: string }>;

export function SegmentScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation(["segments", "activities"]);
  const { id, activityId, effortId } = params;
  const [sport, setSport] = useState(params.sport);
  const query = useApiQuery(getSegment, useSession() && { id, sport }, {
    keep: true,
    placeholderData: keepPreviousData,
  });
  const opened = sport === params.sport && activityId && effortId ? { id: effortId, activityId } : undefined;

  return (
    <Screen title={t("segment")}>
      <SignInGate icon="timer-outline" reason={t("signIn")}>
        <OfflineLabel query={query} />
        <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
          {(segment) => (
            <>
              <SegmentOverview segment={segment} />
              {segment.sports.length > 1 && (
                <ChipChoice
                  wrap
                  label={t("sport")}
                  choices={segment.sports.map((value) => ({ value, label: t(`activities:sport.${value}`) }))}
                  value={sport}
                  onChange={setSport}
                />
              )}
              {query.isPlaceholderData ? (
                <SkeletonRows count={5} />
              ) : (
                <SegmentHistory segment={segment} sport={sport} opened={opened} />
              )}
            </>
          )}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
