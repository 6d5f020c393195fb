import { useAtomValue, useStore } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { accountAtom } from "@/atoms/account/session-atom";
import { endSession } from "@/atoms/account/sign-in";
import { useSnackbar } from "@/hooks/useSnackbar";
import { EmailLine } from "../kit/email-line";
import { Page } from "../kit/page";
import { Pill } from "../kit/pill";
import { Question } from "../kit/question";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation("watch");
  const store = useStore();
  const account = useAtomValue(accountAtom);
  const { showError } = useSnackbar();
  const [isAsking, setAsking] = useState(false);
  return (
    <Page title={t("menu.account")}>
      {isAsking ? (
        <Question
          title={t("unlink.title")}
          message={t("unlink.onWatch")}
          kind="danger"
          onYes={() => void endSession(store).catch(showError)}
          onNo={() => setAsking(false)}
        />
      ) : (
        <>
          {account && <EmailLine email={account.email} />}
          <Pill icon="link-variant-off" label={t("unlink.action")} onPress={() => setAsking(true)} />
        </>
      )}
    </Page>
  );
}
