import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { renderEach } from "@/components/layout/render-each";
import { Screen } from "@/components/layout/screen";
import { useSession } from "@/hooks/account/useSession";
import { FeedList } from "./feed-list";
import { FEED_ACTIONS } from "./feed-parts";

export function FeedScreen(): ReactElement {
  const { t } = useTranslation(["activities", "common"]);
  const session = useSession();
  return (
    <Screen title={t("common:tabs.Feed")} scroll={!session} actions={renderEach(FEED_ACTIONS, {})}>
      <SignInGate icon="shoe-print" reason={t("feed.signIn")}>
        <FeedList />
      </SignInGate>
    </Screen>
  );
}
