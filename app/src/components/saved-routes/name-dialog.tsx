import { MAX_ROUTE_NAME_LENGTH, routeNameSchema } from "@gratweg/core/contract/saved-routes";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Dialog } from "@/components/dialog/dialog";
import { TextField } from "@/components/form/text-field";

const resolver = zodResolver(z.object({ name: routeNameSchema }));

interface Props {
  title: string;
  /** A later one replaces it until the user types. */
  name: string;
  /** The error for an empty name. By default, that of a route. */
  missing?: string;
  onSubmit: (name: string) => Promise<unknown>;
  onDismiss: () => void;
  children?: ReactNode;
}

export function NameDialog({ title, name, missing, onSubmit, onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation(["routes", "common"]);
  const { control, handleSubmit, formState } = useForm({
    resolver,
    values: { name },
    resetOptions: { keepDirtyValues: true },
  });
  const submit = (): void => {
    if (!formState.isSubmitting) void handleSubmit((values) => onSubmit(values.name))();
  };

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      confirm={{ label: t("common:save"), busy: formState.isSubmitting, onPress: submit }}
    >
      <TextField
        control={control}
        name="name"
        label={t("name.label")}
        error={missing ?? t("name.missing")}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {children}
    </Dialog>
  );
}
