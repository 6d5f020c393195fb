import { MAX_NOTE_LENGTH, visitEntrySchema, type SummitVisit } from "@gratweg/core/contract/visits";
import { alpineDayOf } from "@gratweg/core/time/day";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Dialog } from "@/components/dialog/dialog";
import { MomentField } from "@/components/form/moment-field";
import { TextField } from "@/components/form/text-field";
import { useNow } from "@/hooks/useNow";
import { useVisitChanges, type Summit } from "@/hooks/visits/useVisitChanges";

interface Props {
  /** A visit to edit, or the summit of a new one. */
  subject: SummitVisit | Summit;
  onDismiss: () => void;
}

export function VisitDialog({ subject, onDismiss }: Props): ReactElement {
  const { t } = useTranslation(["tours", "common"]);
  const now = useNow();
  const { add, change, remove } = useVisitChanges();
  const [isLeaving, setLeaving] = useState(false);
  const visit = "id" in subject ? subject : undefined;
  const today = alpineDayOf(now);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(visitEntrySchema.refine(({ date }) => date <= today, { path: ["date"] })),
    defaultValues: { date: visit?.date ?? today, note: visit?.note ?? "" },
  });
  const { isDirty, isSubmitting } = formState;
  const close = (isDone: boolean): void => (isDone ? onDismiss() : undefined);
  const save = handleSubmit((entry) => (visit ? change(visit, entry) : add(subject, entry)).then(close));

  if (isLeaving) {
    return (
      <Dialog
        title={t("common:discard.title")}
        dismissLabel={t("common:discard.stay")}
        confirm={{ kind: "danger", label: t("common:discard.confirm"), onPress: onDismiss }}
        onDismiss={() => setLeaving(false)}
      />
    );
  }
  return (
    <Dialog
      title={subject.name}
      confirm={{ label: t("common:save"), busy: isSubmitting, onPress: () => void save() }}
      onDismiss={() => (isDirty ? setLeaving(true) : onDismiss())}
    >
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <MomentField
            label={t("log.date")}
            mode="date"
            max={now}
            error={fieldState.error && t("log.badDate")}
            value={new Date(field.value)}
            onChange={(day) => field.onChange(alpineDayOf(day))}
          />
        )}
      />
      <TextField
        control={control}
        name="note"
        label={t("log.note")}
        placeholder={t("log.noteHint")}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        numberOfLines={3}
      />
      {visit && (
        <Button
          kind="text"
          icon="trash-can-outline"
          label={t("log.delete")}
          onPress={() => void remove(visit).then(close)}
        />
      )}
    </Dialog>
  );
}
