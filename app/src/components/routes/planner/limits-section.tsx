import { isOnFoot } from "@gratweg/core/pace/pace";
import { GRADES } from "@gratweg/core/routing/grade";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/form/field";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { ToggleRow } from "@/components/form/toggle-row";
import type { CurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { SheetSection } from "./sheet-section";

const OPT_INS = ["allowFerrata", "allowGlacier"] as const;

interface Props {
  current: CurrentPlan;
}

export function LimitsSection({ current: { draft, gradeLimit } }: Props): ReactElement | null {
  const { t } = useTranslation(["planner", "common"]);
  const { setOptions } = useDraftEdits();
  if (!isOnFoot(draft.profile)) return null;

  const allowed = OPT_INS.filter((option) => draft.options[option]).map((option) => t(`fix.${option}`));
  return (
    <SheetSection
      icon="tune-variant"
      title={t("limits.title")}
      summary={[t("limits.upTo", { grade: gradeLimit }), ...allowed].join(", ")}
    >
      <Field label={t("limits.grade")} hint={`${t(`common:grade.${gradeLimit}`)}: ${t(`limits.${gradeLimit}`)}`}>
        <SegmentedChoice
          label={t("limits.grade")}
          choices={GRADES.map((value) => ({ value, label: value }))}
          value={gradeLimit}
          onChange={(limit) => setOptions({ gradeLimit: limit })}
        />
      </Field>
      {OPT_INS.map((option) => (
        <ToggleRow
          key={option}
          label={t("fix.allow", { what: t(`fix.${option}`) })}
          hint={t(`limits.${option}`)}
          value={draft.options[option]}
          onChange={(isAllowed) => setOptions({ [option]: isAllowed })}
        />
      ))}
    </SheetSection>
  );
}
