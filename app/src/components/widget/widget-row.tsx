import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";

export function WidgetRow(): ReactElement {
  const { t } = useTranslation("widget");
  const navigation = useNavigation();
  return (
    <ListRow
      icon="widgets-outline"
      title={t("title")}
      subtitle={t("hint")}
      onPress={() => navigation.navigate("Widget")}
    />
  );
}
