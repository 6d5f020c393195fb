import { bikeLevelSchema } from "@gratweg/core/contract/planning";
import { isOnFoot } from "@gratweg/core/pace/pace";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import type { PlanProps } from "./plan-props";

export function LevelPicker({ plan }: PlanProps): ReactElement | null {
  const { t } = useTranslation(["planner", "common"]);
  const { setOptions } = useDraftEdits();
  if (isOnFoot(plan.profile)) return null;
  return (
    <SegmentedChoice
      label={t("level")}
      choices={bikeLevelSchema.options.map((value) => ({ value, label: t(`common:bikeLevel.${value}`) }))}
      value={plan.pace.bikeLevel}
      onChange={(bikeLevel) => setOptions({ bikeLevel })}
    />
  );
}
