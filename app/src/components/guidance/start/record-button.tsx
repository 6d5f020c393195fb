import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type Props } from "@/components/buttons/button";

export function RecordButton({ kind = "text" }: Pick<Props, "kind">): ReactElement {
  const { t } = useTranslation("guidance");
  const navigation = useNavigation();
  const open = (): void => navigation.navigate("Navigation");
  return <Button kind={kind} icon="record-circle-outline" label={t("record.title")} onPress={open} />;
}
