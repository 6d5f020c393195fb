import { requestCode } from "@gratweg/core/contract/account";
import { zodResolver } from "@hookform/resolvers/zod";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { signInRequestAtom } from "@/atoms/account/session-atom";
import { useSession } from "@/hooks/account/useSession";
import { useRequestCode } from "@/hooks/account/useSignIn";
import { Button } from "../buttons/button";
import { TextField } from "../form/text-field";
import { CallStatus } from "../status/call-status";
import { SceneCard } from "./scene-card";

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function EmailForm({ email, onSent }: Props): ReactElement {
  const { t } = useTranslation("account");
  const reason = useAtomValue(signInRequestAtom)?.reason;
  const isExpired = useSession()?.isExpired;
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(requestCode.input), defaultValues: { email } });
  const submit = (): void =>
    void handleSubmit((form) => request.mutate(form.email, { onSuccess: () => onSent(form.email) }))();

  return (
    <SceneCard
      title={isExpired ? t("expired.title") : (reason ?? t("email.title"))}
      message={t(isExpired ? "expired.message" : "email.message")}
    >
      <TextField
        control={control}
        name="email"
        label={t("email.label")}
        error={t("email.invalid")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={request.isPending ? undefined : submit}
      />
      <CallStatus call={request} onRetry={submit} />
      <Button label={t("email.send")} busy={request.isPending} onPress={submit} />
    </SceneCard>
  );
}
