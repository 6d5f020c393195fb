import { getRace } from "@gratweg/core/contract/discover";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Screen } from "@/components/layout/screen";
import { ContactSection } from "@/components/places/detail/contact-section";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useShowSpot } from "@/hooks/places/useShowSpot";
import { waypointAt } from "@/utils/places/spot";
import { RaceOverview } from "./race-overview";

export function RaceScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation(["discover", "places"]);
  const showSpot = useShowSpot();
  const query = useApiQuery(getRace, { id: route.params.id }, { keep: true });
  const start = query.data && waypointAt(query.data);

  return (
    <Screen
      title={t("races.title")}
      footer={
        start && <Button icon="map-outline" label={t("places:detail.showOnMap")} onPress={() => showSpot(start)} />
      }
    >
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {(race) => (
          <>
            <RaceOverview key={race.id} race={race} />
            <ContactSection place={{ website: race.website, phone: null, email: null }} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
