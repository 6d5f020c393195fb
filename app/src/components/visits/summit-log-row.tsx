import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { useFormat } from "@/hooks/useFormat";
import { useVisits } from "@/hooks/visits/useVisits";

export function SummitLogRow(): ReactElement {
  const { t } = useTranslation("tours");
  const navigation = useNavigation();
  const format = useFormat();
  const count = useVisits().visits.length;
  return (
    <ListRow
      icon="flag-variant-outline"
      title={t("log.title")}
      value={count > 0 && format.number(count)}
      onPress={() => navigation.navigate("SummitLog")}
    />
  );
}
