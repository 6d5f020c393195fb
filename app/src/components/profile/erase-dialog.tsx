import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useStore } from "jotai";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { eraseEverything } from "@/atoms/account/erase";
import { useSession } from "@/hooks/account/useSession";
import { Dialog } from "../dialog/dialog";
import { TextField } from "../form/text-field";
import { CallStatus } from "../status/call-status";
import { Notice } from "../status/notice";

const WORD = "DELETE";
const confirmationSchema = z.object({ typed: z.string().trim().pipe(z.literal(WORD)) });

interface Props {
  onDismiss: () => void;
}

export function EraseDialog({ onDismiss }: Props): ReactElement {
  const { t } = useTranslation("profile");
  const store = useStore();
  const session = useSession();
  const erase = useMutation({ mutationFn: () => eraseEverything(store) });
  const { control, formState } = useForm({ resolver: zodResolver(confirmationSchema), defaultValues: { typed: "" } });

  return (
    <Dialog
      title={t("erase.question")}
      message={t(session ? "erase.account" : "erase.device")}
      onDismiss={onDismiss}
      confirm={{
        kind: "danger",
        label: t("erase.confirm"),
        disabled: !formState.isValid,
        busy: erase.isPending,
        onPress: erase.mutate,
      }}
    >
      {session?.isExpired && <Notice tone="caution" message={t("erase.expired")} />}
      <TextField
        control={control}
        name="typed"
        label={t("erase.type", { word: WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <CallStatus call={erase} onRetry={erase.mutate} />
    </Dialog>
  );
}
