import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { renderEach } from "@/components/layout/render-each";
import { Screen } from "@/components/layout/screen";
import { SETTINGS_SECTIONS } from "../wiring/settings-sections";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("profile");
  return <Screen title={t("settings.title")}>{renderEach(SETTINGS_SECTIONS, {})}</Screen>;
}
