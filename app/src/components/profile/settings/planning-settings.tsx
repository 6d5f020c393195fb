import { bikeLevelSchema } from "@gratweg/core/contract/planning";
import { GRADES } from "@gratweg/core/routing/grade";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/form/choice-field";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { useChangePreferences, usePreferences } from "@/hooks/usePreferences";

export function PlanningSettings(): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const { gradeLimit, bikeLevel } = usePreferences();
  const change = useChangePreferences();

  return (
    <Section title={t("planning.title")}>
      <Card>
        <ChoiceField
          label={t("planning.gradeLimit")}
          hint={t("planning.gradeHint", { grade: gradeLimit, name: t(`common:grade.${gradeLimit}`) })}
          choices={GRADES.map((value) => ({ value, label: value }))}
          value={gradeLimit}
          onChange={(value) => change({ gradeLimit: value })}
        />
        <ChoiceField
          label={t("planning.bikeLevel")}
          hint={t("planning.bikeHint")}
          choices={bikeLevelSchema.options.map((value) => ({ value, label: t(`common:bikeLevel.${value}`) }))}
          value={bikeLevel}
          onChange={(value) => change({ bikeLevel: value })}
        />
      </Card>
    </Section>
  );
}
