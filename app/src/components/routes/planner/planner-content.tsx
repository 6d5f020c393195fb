import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FontScaleLimit } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { DRAFT_NOTICES } from "@/components/routes/planner/wiring/plan-notices";
import { SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useFrameLater } from "@/hooks/useFrameLater";
import { whileShown } from "@/utils/while-shown";
import { LevelPicker } from "./level-picker";
import { LimitsSection } from "./limits-section";
import { PlanParts } from "./plan-parts";
import { PlanProfile } from "./plan-profile";
import { PlannerHead } from "./planner-head";
import { TimingSection } from "./timing-section";
import { WaypointsSection } from "./waypoints-section";
import { PLAN_ACTIONS } from "./wiring/plan-actions";
import { DRAFT_SECTIONS } from "./wiring/plan-sections";

const OVERVIEW = [...DRAFT_NOTICES, LevelPicker, PlanProfile];

interface Props {
  /** The heights of the two blocks after which the sheet can rest. */
  onHeadHeight?: (height: number) => void;
  onOverviewHeight?: (height: number) => void;
}

export const PlannerContent = memo(function PlannerContent({ onHeadHeight, onOverviewHeight }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const current = useCurrentPlan();
  const { plan } = current;
  // The figures and the line come first. What takes longer to draw follows a frame later.
  const detailed = useFrameLater(plan) ?? plan;

  return (
    <View role="region" aria-label={t("title")}>
      <View style={styles.block} onLayout={whileShown(({ height }) => onHeadHeight?.(height))}>
        {/* Any larger, it would leave no map on a small phone. */}
        <FontScaleLimit value={FONT_SCALE.tight}>
          <PlannerHead current={current} />
        </FontScaleLimit>
      </View>
      <View style={plan && styles.block} onLayout={whileShown(({ height }) => onOverviewHeight?.(height))}>
        {plan && detailed && (
          <>
            <PlanParts parts={OVERVIEW} plan={detailed} />
            <Row wrap gap={6}>
              <PlanParts parts={PLAN_ACTIONS} plan={plan} />
            </Row>
          </>
        )}
      </View>
      {plan && detailed && <PlanParts parts={DRAFT_SECTIONS} plan={detailed} />}
      <WaypointsSection current={current} />
      <TimingSection current={current} />
      <LimitsSection current={current} />
    </View>
  );
});

const styles = StyleSheet.create({ block: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
