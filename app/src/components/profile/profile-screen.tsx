import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "../account/sign-in-gate";
import { Screen } from "../layout/screen";
import { DisplaySettings } from "./display-settings";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(["common", "account"]);
  return (
    <Screen title={t("tabs.Profile")}>
      <SignInGate reason={t("account:email.title")}>{null}</SignInGate>
      <DisplaySettings />
    </Screen>
  );
}
