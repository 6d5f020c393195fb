import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { useFormat } from "@/hooks/useFormat";
import { usePreferences } from "@/hooks/usePreferences";

export function SettingsRow(): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const format = useFormat();
  const { flatSpeedKmh, climbRateMh, gradeLimit } = usePreferences();
  const gist = t("settings.gist", {
    speed: format.speed(flatSpeedKmh),
    climb: format.climbRate(climbRateMh),
    grade: gradeLimit,
  });

  return (
    <ListRow
      icon="tune-variant"
      title={t("settings.title")}
      subtitle={gist}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}
