import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { RatedStart } from "@gratweg/core/tour-check/best-day";
import { dateOf } from "@gratweg/core/transit/transit-day";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Screen } from "@/components/layout/screen";
import { LoadFailure } from "@/components/status/load-failure";
import { Loading } from "@/components/status/loading";
import { Notice } from "@/components/status/notice";
import { OfflineLabel } from "@/components/status/offline-label";
import { HomeRow } from "@/components/transit/home-row";
import type { JourneyChoice } from "@/components/transit/journey/route-outing";
import { useBestDays } from "@/hooks/tour-check/useBestDays";
import { useFindingLines } from "@/hooks/tour-check/useFindingLines";
import { useOwnWayHome } from "@/hooks/tour-check/useOwnWayHome";
import { useFormat } from "@/hooks/useFormat";
import { useGoBack } from "@/hooks/useGoBack";
import { usePreferences } from "@/hooks/usePreferences";
import { useSnackbar } from "@/hooks/useSnackbar";
import { OwnWayHomeSwitch } from "../own-way-home-switch";
import { DayCard } from "./day-card";

interface Props {
  plan: RoutePlan;
  onChoose: (choice: JourneyChoice) => void;
}

export function DayRanking({ plan, onChoose }: Props): ReactElement {
  const { t } = useTranslation(["check", "transit"]);
  const format = useFormat();
  const goBack = useGoBack();
  const snackbar = useSnackbar();
  const { home } = usePreferences();
  const hasOwnWay = useOwnWayHome(plan);
  const wordsOf = useFindingLines(plan);
  const { days, ranked, query, failure } = useBestDays(plan);
  const hasBest = ranked?.[0]?.level === "ok" || ranked?.[0]?.level === "caution";
  const unserved = days.filter((day) => ranked?.every((start) => start.day !== day));

  function choose({ startAt, journey }: RatedStart): void {
    onChoose({ startAt: startAt.toISOString(), journeys: journey ? [journey] : [] });
    snackbar.show(t("transit:choice.startsAt", { time: format.dayAndClock(startAt) }));
    goBack();
  }

  return (
    <Screen title={t("bestDay.title")}>
      {!hasOwnWay && (
        <Card rows>
          {home ? (
            <HomeRow title={t("bestDay.fromHome", { name: home.name })} />
          ) : (
            <HomeRow subtitle={t("bestDay.noHome")} />
          )}
        </Card>
      )}
      <OwnWayHomeSwitch plan={plan} />
      <OfflineLabel query={query} />
      {failure && <LoadFailure compact {...failure} />}
      {!ranked && <Loading />}
      {ranked && !hasBest && !failure && (
        <Notice tone="caution" title={t("bestDay.noneGood")} message={t("bestDay.noneGoodWhy")} />
      )}
      {ranked?.map((start, index) => (
        <DayCard
          key={start.day}
          start={start}
          wordsOf={wordsOf}
          isBest={hasBest && index === 0}
          onPress={() => choose(start)}
        />
      ))}
      {unserved.length > 0 && (
        <Text muted>{t("bestDay.noStart", { days: unserved.map((day) => format.day(dateOf(day))).join(", ") })}</Text>
      )}
      {ranked && (
        <Text variant="bodySmall" muted>
          {t("bestDay.limits")}
        </Text>
      )}
    </Screen>
  );
}
