import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SavingAction } from "../save/saving-action";

export function ShareAction({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();
  return (
    <SavingAction
      plan={plan}
      icon="share-variant-outline"
      label={t("share.title")}
      signInReason={t("signIn.share")}
      dialogTitle={t("share.saveFirst")}
      onRoute={({ id }) => navigation.navigate("ShareRoute", { id })}
    />
  );
}
