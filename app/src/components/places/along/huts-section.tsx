import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { HutRows } from "@/components/places/hut-rows";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SheetSection } from "@/components/routes/planner/sheet-section";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { SPACE } from "@/constants/layout";
import { useHutVisits } from "@/hooks/places/useHutVisits";
import { usePlacesAlong } from "@/hooks/places/usePlacesAlong";

const STATES = ["open", "unknown", "closed"] as const;

export function HutsSection({ plan, timeline }: PlanProps): ReactElement {
  const { t } = useTranslation("places");
  const query = usePlacesAlong(plan);
  const visits = useHutVisits(query.data, timeline);

  // A place that is passed twice counts once, at its best.
  const bestStates = (query.data?.huts ?? []).map((hut) =>
    STATES.find((state) =>
      visits.some(({ place, reach }) => place === hut.place && (reach?.status.state ?? "unknown") === state),
    ),
  );
  const counts = STATES.flatMap((state) => {
    const total = bestStates.filter((best) => best === state).length;
    return total > 0 ? t(`along.${state}`, { total }) : [];
  });

  return (
    <>
      <SheetSection
        icon="home-outline"
        title={t("along.huts")}
        summary={query.data ? counts.join(" · ") || t("along.none") : query.error ? t("along.notKnown") : undefined}
      >
        <QueryState query={query} compact skeleton={<SkeletonRows count={2} />}>
          {() => (visits.length === 0 ? <Text muted>{t("radar.emptyAlong")}</Text> : <HutRows rows={visits} />)}
        </QueryState>
      </SheetSection>
      <View style={styles.offline}>
        <OfflineLabel query={query} />
      </View>
    </>
  );
}

// Shifted, not padded, so that it takes no room while there is no label.
const styles = StyleSheet.create({ offline: { paddingHorizontal: SPACE.lg, top: -SPACE.sm } });
