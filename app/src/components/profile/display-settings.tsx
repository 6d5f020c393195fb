import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useChangePreferences, usePreferences } from "@/hooks/usePreferences";
import { Field } from "../form/field";
import { SegmentedChoice } from "../form/segmented-choice";
import { Card } from "../layout/card";
import { Section } from "../layout/section";

const SETTINGS = [
  { name: "units", values: ["metric", "imperial"] },
  { name: "language", values: [null, "en", "de"] },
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
          <Field key={name} label={t(`display.${name}`)}>
            <SegmentedChoice
              label={t(`display.${name}`)}
              choices={values.map((value) => ({ value, label: t(`display.${value ?? "system"}`) }))}
              value={preferences[name]}
              onChange={(value) => change({ [name]: value })}
            />
          </Field>
        ))}
      </Card>
    </Section>
  );
}
