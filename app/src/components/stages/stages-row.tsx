import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SheetRow } from "@/components/routes/planner/sheet-row";

export function StagesRow({ plan: { stages } }: PlanProps): ReactElement {
  const { t } = useTranslation("tours");
  const navigation = useNavigation();
  return (
    <SheetRow
      icon="bed-outline"
      title={t("stages.title")}
      summary={stages.length > 0 ? t("stages.days", { total: stages.length }) : t("stages.offer")}
      onPress={() => navigation.navigate("Stages")}
    />
  );
}
