import { languageSchema, unitsSchema } from "@gratweg/core/contract/account";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/form/choice-field";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { useChangePreferences, usePreferences } from "@/hooks/usePreferences";

const SETTINGS = [
  { name: "units", values: unitsSchema.options },
  { name: "language", values: [null, ...languageSchema.options] },
  { name: "theme", values: ["system", "light", "dark"] },
] as const;

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation("profile");
  const preferences = usePreferences();
  const change = useChangePreferences();

  return (
    <Section title={t("display.title")}>
      <Card>
        {SETTINGS.map(({ name, values }) => (
          <ChoiceField
            key={name}
            label={t(`display.${name}`)}
            choices={values.map((value) => ({ value, label: t(`display.${value ?? "system"}`) }))}
            value={preferences[name]}
            onChange={(value) => change({ [name]: value })}
          />
        ))}
      </Card>
    </Section>
  );
}
