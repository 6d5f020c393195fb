import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { useSavedRoutes } from "@/hooks/saved-routes/useSavedRoutes";
import { useFormat } from "@/hooks/useFormat";

export function SavedRoutesRow(): ReactElement {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();
  const format = useFormat();
  const count = useSavedRoutes().length;
  return (
    <ListRow
      icon="bookmark-outline"
      title={t("list.title")}
      value={count > 0 && format.number(count)}
      onPress={() => navigation.navigate("SavedRoutes")}
    />
  );
}
