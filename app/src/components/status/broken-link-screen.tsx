import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../layout/screen";
import { EmptyNotice } from "./empty-notice";

export function BrokenLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMap = (): void => navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
  return (
    <Screen title="Gratweg">
      <EmptyNotice
        icon="link-variant-off"
        title={t("brokenLink.title")}
        message={t("brokenLink.message")}
        action={{ label: t("brokenLink.toMap"), onPress: openMap }}
      />
    </Screen>
  );
}
