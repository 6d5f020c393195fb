import { listRaces, raceSportSchema, type RaceSport } from "@gratweg/core/contract/discover";
import { alpineDayOf } from "@gratweg/core/time/day";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { ChipChoice } from "@/components/form/chip-choice";
import { EmptyNotice } from "@/components/status/empty-notice";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { SPACE } from "@/constants/layout";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useNow } from "@/hooks/useNow";
import { RACE_LAYER } from "../layers/discover-layers";
import { ShowLayerButton } from "../show-layer-button";
import { RaceMonths } from "./race-months";
import { SPORT_ICONS } from "./sport-icons";

export function RaceCalendar(): ReactElement {
  const { t } = useTranslation("discover");
  const today = alpineDayOf(useNow());
  const [sport, setSport] = useState<RaceSport | "all">("all");
  const query = useApiPages(listRaces, sport === "all" ? {} : { sport }, { keep: true });
  const upcoming = query.data?.filter(({ date }) => date >= today) ?? [];
  const past = query.data?.filter(({ date }) => date < today) ?? [];
  const sports = raceSportSchema.options.map((value) => ({
    value,
    label: t(`sports.${value}`),
    icon: SPORT_ICONS[value],
  }));

  return (
    <>
      <View style={styles.sports}>
        <ChipChoice
          label={t("races.sport")}
          inset={SPACE.lg}
          choices={[{ value: "all" as const, label: t("sports.all") }, ...sports]}
          value={sport}
          onChange={setSport}
        />
      </View>
      <OfflineLabel query={query} />
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {() =>
          upcoming.length > 0 ? (
            <ShowLayerButton layer={RACE_LAYER} points={upcoming} />
          ) : (
            <EmptyNotice
              icon="flag-checkered"
              title={t("races.empty")}
              message={t(sport === "all" ? "races.emptyAll" : "races.emptySport")}
            />
          )
        }
      </QueryState>
      <RaceMonths races={upcoming} />
      {past.length > 0 && (
        <Text role="heading" aria-level={2} variant="titleLarge">
          {t("races.past")}
        </Text>
      )}
      <RaceMonths races={past} />
      {query.hasNextPage && (
        <Button
          kind="text"
          label={t("more")}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sports: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs } });
