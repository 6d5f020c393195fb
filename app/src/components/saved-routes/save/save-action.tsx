import type { Route } from "@gratweg/core/contract/saved-routes";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { useEditedRoute } from "@/hooks/saved-routes/useEditedRoute";
import { useSnackbar } from "@/hooks/useSnackbar";
import { SavingAction } from "./saving-action";

export function SaveAction({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation(["routes", "common"]);
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const { isSaved } = useEditedRoute(plan);

  function show({ id }: Route): void {
    const open = (): void => navigation.navigate("SavedRoute", { id });
    if (isSaved) open();
    else snackbar.show(t("save.done"), { label: t("open"), onPress: open });
  }

  return (
    <SavingAction
      plan={plan}
      icon={isSaved ? "bookmark-check" : "bookmark-outline"}
      label={t(isSaved ? "save.saved" : "common:save")}
      signInReason={t("signIn.save")}
      dialogTitle={t("save.title")}
      onRoute={show}
    />
  );
}
