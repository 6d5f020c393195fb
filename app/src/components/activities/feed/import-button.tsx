import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { useRequireAccount } from "@/hooks/account/useRequireAccount";

export function ImportButton(): ReactElement {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const open = (): void => requireAccount(t("import.signIn"), () => navigation.navigate("Import"));
  return <Button kind="text" icon="tray-arrow-down" label={t("feed.import")} onPress={open} />;
}
