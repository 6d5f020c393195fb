import { sportSchema, type Activity, type Sport } from "@gratweg/core/contract/activities";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { ChipChoice } from "@/components/form/chip-choice";
import { Field } from "@/components/form/field";
import { NameDialog } from "@/components/saved-routes/name-dialog";
import { useActivityChange } from "@/hooks/activities/useActivityChange";
import { useActivityWords } from "@/hooks/activities/useActivityWords";
import { ACTIVITY_ICONS } from "../sport-icons";

interface Props {
  activity: Activity;
}

export function EditButton({ activity }: Props): ReactElement {
  const { t } = useTranslation(["activities", "common"]);
  const { title } = useActivityWords(activity);
  const change = useActivityChange(activity);
  // Set while the dialog is open.
  const [sport, setSport] = useState<Sport>();

  async function save(name: string): Promise<void> {
    // Only what has changed, so that another device's edit of the rest stays.
    const labels = { ...(name !== title && { name }), ...(sport !== activity.sport && { sport }) };
    if (Object.keys(labels).length === 0 || (await change(labels))) setSport(undefined);
  }

  const choices = sportSchema.options.map((value) => ({
    value,
    label: t(`sport.${value}`),
    icon: ACTIVITY_ICONS[value],
  }));
  return (
    <>
      <Button kind="text" icon="pencil-outline" label={t("common:edit")} onPress={() => setSport(activity.sport)} />
      {sport && (
        <NameDialog
          title={t("detail.edit")}
          name={title}
          missing={t("detail.nameMissing")}
          onSubmit={save}
          onDismiss={() => setSport(undefined)}
        >
          <Field label={t("sport.label")}>
            <ChipChoice wrap label={t("sport.label")} choices={choices} value={sport} onChange={setSport} />
          </Field>
        </NameDialog>
      )}
    </>
  );
}
