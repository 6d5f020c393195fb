import type { SharedRoute } from "@gratweg/core/contract/saved-routes";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Badge } from "@/components/display/badge";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { PlanParts } from "@/components/routes/planner/plan-parts";
import { PlanProfile } from "@/components/routes/planner/plan-profile";
import { PlanSummary } from "@/components/routes/planner/plan-summary";
import { PLAN_NOTICES } from "@/components/routes/planner/wiring/plan-notices";
import { STORED_SECTIONS } from "@/components/routes/planner/wiring/plan-sections";
import { PROFILE_ICONS } from "@/components/routes/route-icons";
import { CONTENT_MAX_WIDTH, SPACE } from "@/constants/layout";
import { useOwnTiming } from "@/hooks/saved-routes/useOwnTiming";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { DrawnLineNotice } from "./drawn-line-notice";
import { RouteMap } from "./route-map";

const SUMMARY = [PlanSummary];
const OVERVIEW = [...PLAN_NOTICES, PlanProfile];

interface Props {
  route: SharedRoute;
  badges?: ReactNode;
  notices?: ReactNode;
  /** Rows at the end. */
  children?: ReactNode;
}

/** A route to look at, with all that the planner tells about it. */
export function RouteView({ route, badges, notices, children }: Props): ReactElement {
  const { t } = useTranslation(["routes", "planner"]);
  const { colors } = useTheme();
  const format = useFormat();
  const plan = useOwnTiming(route);
  const [isMapLarge, setMapLarge] = useState(false);
  const { startAt } = plan.options;

  return (
    <>
      <View style={styles.map}>
        <RouteMap plan={plan} isLarge={isMapLarge} onResize={() => setMapLarge(!isMapLarge)} />
      </View>
      <View style={[styles.details, { backgroundColor: colors.surface }, isMapLarge && styles.hidden]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <View style={styles.overview}>
            <Text role="heading" aria-level={2} variant="headlineSmall">
              {route.name}
            </Text>
            <Row wrap gap={6}>
              <Badge icon={PROFILE_ICONS[plan.profile]} label={t(`planner:profile.${plan.profile}`)} />
              {startAt && <Badge icon="clock-outline" label={format.dayAndClock(new Date(startAt))} />}
              {badges}
            </Row>
            <PlanParts parts={SUMMARY} plan={plan} />
            {notices}
            <DrawnLineNotice plan={plan} />
            <PlanParts parts={OVERVIEW} plan={plan} />
          </View>
          <PlanParts parts={STORED_SECTIONS} plan={plan} />
          {children}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 4 },
  details: { flex: 5 },
  hidden: { display: "none" },
  column: { alignSelf: "center", width: "100%", maxWidth: CONTENT_MAX_WIDTH },
  overview: { gap: SPACE.md, padding: SPACE.lg },
});
