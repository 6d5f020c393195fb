import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import type { PlanProps } from "@/components/routes/planner/plan-props";

/** More than a fit walker does between breakfast and a hut's supper. */
const LONG_DAY_MIN = 11 * 60;

export function StagesOffer({ plan: { durationMin, stages } }: PlanProps): ReactElement | null {
  const { t } = useTranslation("tours");
  const navigation = useNavigation();
  if (stages.length > 0 || durationMin <= LONG_DAY_MIN) return null;
  return (
    <Button
      kind="secondary"
      icon="bed-outline"
      label={t("stages.offer")}
      onPress={() => navigation.navigate("Stages")}
    />
  );
}
