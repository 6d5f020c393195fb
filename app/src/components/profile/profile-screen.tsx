import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../layout/screen";
import { DisplaySettings } from "./display-settings";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.Profile")}>
      <DisplaySettings />
    </Screen>
  );
}
