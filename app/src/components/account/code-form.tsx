import { CODE_VALID_MIN, codeSchema, verifyCode } from "@gratweg/core/contract/account";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useRequestCode, useVerifyCode } from "@/hooks/account/useSignIn";
import { Button } from "../buttons/button";
import { CODE_INPUT } from "../form/code-input";
import { TextField } from "../form/text-field";
import { Row } from "../layout/row";
import { CallStatus } from "../status/call-status";
import { Notice } from "../status/notice";
import { SceneCard } from "./scene-card";

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation("account");
  const verify = useVerifyCode();
  const request = useRequestCode();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(verifyCode.input),
    defaultValues: { email, code: "" },
    reValidateMode: "onSubmit",
  });
  const submit = (): void => void handleSubmit((form) => verify.mutate(form))();

  function submitWhenComplete(typed: string): void {
    if (codeSchema.safeParse(typed).success && !verify.isPending) submit();
  }

  function resend(): void {
    reset();
    verify.reset();
    request.mutate(email);
  }

  return (
    <>
      <SceneCard title={t("code.title")} message={t("code.message", { email, minutes: CODE_VALID_MIN })}>
        <TextField
          control={control}
          name="code"
          label={t("code.label")}
          error={t("code.invalid")}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={submitWhenComplete}
          style={CODE_INPUT}
        />
        <CallStatus call={verify} onRetry={submit} />
        <CallStatus call={request} onRetry={resend} />
        {request.isSuccess && verify.isIdle && <Notice tone="good" message={t("code.resent")} />}
        <Button label={t("signIn")} busy={verify.isPending} onPress={submit} />
      </SceneCard>
      <Row wrap gap={0} style={styles.others}>
        <Button kind="text" label={t("code.resend")} busy={request.isPending} onPress={resend} />
        <Button kind="text" label={t("code.changeEmail")} onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  others: { justifyContent: "center" },
});
