import { planRoute } from "@gratweg/core/contract/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { Notice } from "@/components/status/notice";
import { QueryState } from "@/components/status/query-state";
import { Skeleton } from "@/components/status/skeleton";
import { SPACE } from "@/constants/layout";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useRouteTo } from "@/hooks/places/useRouteTo";
import { useTravel } from "@/hooks/places/useTravel";
import { noRouteOf } from "@/hooks/routes/useCurrentPlan";
import { useFixWords } from "@/hooks/routes/useFixWords";
import { spotOfPlace, waypointAt } from "@/utils/places/spot";
import { OriginRow } from "../origin-row";
import type { PlaceProps } from "./place-props";
import { ReachFigures } from "./reach-figures";

export function ReachSection({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation(["places", "planner"]);
  const travel = useTravel();
  const fixWords = useFixWords(travel.gradeLimit);
  const destination = waypointAt(spotOfPlace(place));
  const { origin } = useRouteTo(destination);
  const query = useApiQuery(planRoute, origin && { ...travel, waypoints: [origin.waypoint, destination] });
  const noRoute = noRouteOf(query.error);

  return (
    <Section title={t(place.opening ? "reach.title" : "reach.wayThere")}>
      <Card rows>
        {origin && (
          <View style={styles.body}>
            {noRoute ? (
              <Notice
                tone="caution"
                title={t("planner:noRoute.title")}
                message={(noRoute.fix && fixWords(noRoute.fix).needs) || t(`planner:noRoute.${noRoute.cause}`)}
              />
            ) : (
              <QueryState query={query} compact skeleton={<Skeleton width="100%" height={48} />}>
                {(plan) => <ReachFigures place={place} plan={plan} />}
              </QueryState>
            )}
          </View>
        )}
        <OriginRow origin={origin} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.md, padding: SPACE.lg } });
