import type { SummitVisit } from "@gratweg/core/contract/visits";
import { visitsByYear } from "@gratweg/core/places/summit-log";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { IconButton } from "@/components/buttons/icon-button";
import { Screen } from "@/components/layout/screen";
import { PlacePicker } from "@/components/places/search/place-picker";
import { EmptyNotice } from "@/components/status/empty-notice";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useVisits } from "@/hooks/visits/useVisits";
import { FromActivitiesRow } from "./from-activities-row";
import { LogTotals } from "./log-totals";
import { LogYear } from "./log-year";
import { VisitDialog } from "./visit-dialog";

export function SummitLogScreen(): ReactElement {
  const { t } = useTranslation("tours");
  const navigation = useNavigation();
  const { visits, query } = useVisits();
  const [edited, setEdited] = useState<SummitVisit | null>(null);
  const [isSearching, setSearching] = useState(false);
  const search = { label: t("log.find"), onPress: () => setSearching(true) };

  return (
    <Screen title={t("log.title")} actions={visits.length > 0 && <IconButton icon="plus" {...search} />}>
      <SignInGate icon="flag-variant-outline" reason={t("log.signIn")}>
        <OfflineLabel query={query} />
        {query.isSuccess && <FromActivitiesRow />}
        <QueryState query={query} compact={visits.length > 0} skeleton={<SkeletonRows count={4} />}>
          {() =>
            visits.length > 0 ? (
              <LogTotals visits={visits} />
            ) : (
              <EmptyNotice
                icon="flag-variant-outline"
                title={t("log.empty")}
                message={t("log.emptyHint")}
                action={search}
              />
            )
          }
        </QueryState>

        {[...visitsByYear(visits)].map(([year, ofYear]) => (
          <LogYear key={year} year={year} visits={ofYear} onEdit={setEdited} />
        ))}
        {edited && <VisitDialog subject={edited} onDismiss={() => setEdited(null)} />}
        {isSearching && (
          <PlacePicker
            label={t("log.find")}
            type="summit"
            onPick={({ placeId }) => placeId && navigation.navigate("Place", { id: placeId })}
            onClose={() => setSearching(false)}
          />
        )}
      </SignInGate>
    </Screen>
  );
}
