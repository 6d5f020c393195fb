import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { outboxAtom } from "@/atoms/offline/outbox-atom";
import { useOpenSignIn } from "@/hooks/account/useOpenSignIn";
import { useSession } from "@/hooks/account/useSession";
import { SceneCard } from "../account/scene-card";
import { Button } from "../buttons/button";

export function AccountCard(): ReactElement {
  const { t } = useTranslation(["profile", "account", "common"]);
  const session = useSession();
  const openSignIn = useOpenSignIn();
  const count = useAtomValue(outboxAtom).length;

  if (session && !session.isExpired) {
    return (
      <SceneCard title={session.email} message={count > 0 ? t("common:offline.waiting", { count }) : t("synced")} />
    );
  }
  return (
    <SceneCard
      title={session?.email ?? t("visitor.title")}
      message={t(session ? "account:expired.message" : "visitor.message")}
    >
      <Button label={t("account:signIn")} onPress={openSignIn} />
    </SceneCard>
  );
}
