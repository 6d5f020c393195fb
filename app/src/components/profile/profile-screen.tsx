import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "@/hooks/account/useSession";
import { Card } from "../layout/card";
import { renderEach } from "../layout/render-each";
import { Screen } from "../layout/screen";
import { Section } from "../layout/section";
import { AccountCard } from "./account-card";
import { DeletionNotice } from "./deletion-notice";
import { EraseRow } from "./erase-row";
import { ExportRow } from "./export-row";
import { PaceSection } from "./pace/pace-section";
import { RefusedEdits } from "./refused-edits";
import { SignOutRow } from "./sign-out-row";
import { PROFILE_ROWS } from "./wiring/profile-rows";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const session = useSession();

  return (
    <Screen title={t("common:tabs.Profile")}>
      <DeletionNotice />
      <AccountCard />
      <RefusedEdits />
      <Card rows>{renderEach(PROFILE_ROWS, {})}</Card>
      {session && <PaceSection />}
      <Section title={t("yourData")}>
        <Card rows>
          {session && <ExportRow />}
          {session && <SignOutRow />}
          <EraseRow />
        </Card>
      </Section>
    </Screen>
  );
}
