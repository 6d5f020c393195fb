import { linkWatch, listWatches } from "@gratweg/core/contract/watch";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SceneCard } from "@/components/account/scene-card";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { CODE_INPUT } from "@/components/form/code-input";
import { TextField } from "@/components/form/text-field";
import { CallStatus } from "@/components/status/call-status";
import { Notice } from "@/components/status/notice";
import { useApiMutation } from "@/hooks/api/useApiMutation";

export function LinkForm(): ReactElement {
  const { t } = useTranslation("watch", { keyPrefix: "link" });
  const link = useApiMutation(linkWatch, { invalidates: [listWatches] });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(linkWatch.input),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const submit = (): void => void handleSubmit((form) => link.mutate(form, { onSuccess: () => reset() }))();

  return (
    <SceneCard title={t("heading")} message={t("how")}>
      <TextField
        control={control}
        name="code"
        label={t("code")}
        error={t("invalid")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
        style={CODE_INPUT}
      />
      <CallStatus call={link} onRetry={submit} />
      {link.isSuccess && <Notice tone="good" message={t("done")} />}
      <Button label={t("submit")} busy={link.isPending} onPress={submit} />
      <Text variant="bodySmall" muted>
        {t("rights")}
      </Text>
    </SceneCard>
  );
}
