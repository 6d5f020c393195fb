import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";

export function WatchLinkRow(): ReactElement {
  const { t } = useTranslation("watch");
  const navigation = useNavigation();
  return <ListRow icon="watch" title={t("link.title")} onPress={() => navigation.navigate("WatchLink")} />;
}
