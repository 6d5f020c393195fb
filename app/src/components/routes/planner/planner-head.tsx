import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { LoadFailure } from "@/components/status/load-failure";
import { SlowCall } from "@/components/status/slow-call";
import { SPACE } from "@/constants/layout";
import type { CurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useDebounced } from "@/hooks/useDebounced";
import { useTheme } from "@/hooks/useTheme";
import { ProfilePicker } from "../profile-picker";
import { NextStep } from "./next-step";
import { NoRouteNotice } from "./no-route-notice";
import { PlanParts } from "./plan-parts";
import { DraftSummary } from "./plan-summary";

/** Most answers come sooner, and a spinner would only flicker. */
const SPINNER_AFTER_MS = 250;
const SUMMARY = [DraftSummary];

interface Props {
  current: CurrentPlan;
}

/** What stays in sight however low the sheet is: the profile, and the figures or why there are none. */
export function PlannerHead({ current }: Props): ReactElement {
  const { draft, gradeLimit, plan, isPending, noRoute, error, retry } = current;
  const { t } = useTranslation("planner");
  const { colors } = useTheme();
  const { setProfile } = useDraftEdits();
  const isWaiting = useDebounced(isPending, SPINNER_AFTER_MS) && isPending;
  const { waypoints, source } = draft;

  return (
    <>
      {source && (
        <Text role="heading" variant="titleMedium" numberOfLines={1}>
          {source.name}
        </Text>
      )}
      <ProfilePicker value={draft.profile} onChange={setProfile} />
      <View aria-live="polite" aria-busy={isPending}>
        <View style={[styles.outcome, isWaiting && styles.outdated]}>
          {waypoints.length === 1 && <NextStep waypoint={waypoints[0]!} />}
          {plan && <PlanParts parts={SUMMARY} plan={plan} />}
          {noRoute && <NoRouteNotice noRoute={noRoute} gradeLimit={gradeLimit} waypointCount={waypoints.length} />}
          {error && <LoadFailure compact error={error} onRetry={retry} offlineHint={t("needsSignal")} />}
        </View>
        {isWaiting && (
          <ActivityIndicator aria-label={t("routing")} color={colors.primary} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {isPending && <SlowCall />}
    </>
  );
}

const styles = StyleSheet.create({ outcome: { minHeight: 92, gap: SPACE.sm }, outdated: { opacity: 0.3 } });
