import { useMutation } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { endAllSessions, endSession } from "@/atoms/account/sign-in";
import { outboxAtom } from "@/atoms/offline/outbox-atom";
import { Dialog } from "../dialog/dialog";
import { ListRow } from "../display/list-row";
import { ToggleRow } from "../form/toggle-row";
import { CallStatus } from "../status/call-status";
import { Notice } from "../status/notice";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation("profile");
  const store = useStore();
  const count = useAtomValue(outboxAtom).length;
  const [isAsking, setIsAsking] = useState(false);
  const [everywhere, setEverywhere] = useState(false);
  const signOut = useMutation({ mutationFn: () => (everywhere ? endAllSessions(store) : endSession(store)) });

  function dismiss(): void {
    setIsAsking(false);
    signOut.reset();
  }

  return (
    <>
      <ListRow icon="logout" title={t("signOut.title")} chevron={false} onPress={() => setIsAsking(true)} />
      <Dialog
        visible={isAsking}
        title={t("signOut.question")}
        message={t("signOut.message")}
        onDismiss={dismiss}
        confirm={{ label: t("signOut.title"), busy: signOut.isPending, onPress: signOut.mutate }}
      >
        {count > 0 && <Notice tone="caution" message={t("signOut.unsent", { count })} />}
        <ToggleRow
          label={t("signOut.everywhere")}
          hint={t("signOut.everywhereHint")}
          value={everywhere}
          onChange={setEverywhere}
        />
        <CallStatus call={signOut} onRetry={signOut.mutate} />
      </Dialog>
    </>
  );
}
