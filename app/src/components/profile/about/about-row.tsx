import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";

export function AboutRow(): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  return (
    <ListRow
      icon="information-outline"
      title={t("about.title")}
      subtitle={t("about.data")}
      onPress={() => navigation.navigate("About")}
    />
  );
}
