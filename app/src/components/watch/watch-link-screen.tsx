import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { Screen } from "@/components/layout/screen";
import { Notice } from "@/components/status/notice";
import { LinkForm } from "./link-form";
import { LinkedWatches } from "./linked-watches";

export function WatchLinkScreen(): ReactElement {
  const { t } = useTranslation("watch", { keyPrefix: "link" });
  return (
    <Screen title={t("title")}>
      <SignInGate icon="watch" reason={t("signIn")}>
        <LinkForm />
        <LinkedWatches />
        <Notice tone="neutral" title={t("others")} message={t("othersHint")} />
      </SignInGate>
    </Screen>
  );
}
