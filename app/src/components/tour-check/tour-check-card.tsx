import { useContext, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FontScaleLimit } from "@/components/display/text";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { RaiseSheetContext } from "@/components/routes/planner/raise-sheet";
import { SteadyHeight } from "@/components/routes/planner/steady-height";
import { OfflineLabel } from "@/components/status/offline-label";
import { SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useFindingLines } from "@/hooks/tour-check/useFindingLines";
import { useTourCheck } from "@/hooks/tour-check/useTourCheck";
import { useTurnBackLines } from "@/hooks/tour-check/useTurnBackLines";
import { CheckGist } from "./check-gist";
import { CheckList } from "./check-list";

export function TourCheckCard({ plan, timeline }: PlanProps): ReactElement {
  const { t } = useTranslation("check");
  const raiseSheet = useContext(RaiseSheetContext);
  const [isOpen, setOpen] = useState(false);
  const check = useTourCheck(plan, timeline);
  const told = { check, wordsOf: useFindingLines(plan), turnBacks: useTurnBackLines(check) };

  function toggle(): void {
    setOpen(!isOpen);
    raiseSheet(!isOpen);
  }

  return (
    <View role="group" aria-label={t("title")} style={styles.card}>
      <SteadyHeight isLoading={check.isPending && !isOpen}>
        <FontScaleLimit value={FONT_SCALE.tight}>
          <CheckGist {...told} isOpen={isOpen} onPress={toggle} />
        </FontScaleLimit>
      </SteadyHeight>
      <OfflineLabel query={check.query} />
      {isOpen && <CheckList {...told} plan={plan} />}
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
