import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RouteMakeup } from "../route-makeup";
import type { PlanProps } from "./plan-props";
import { SheetSection } from "./sheet-section";

export function MakeupSection({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation("planner");
  return (
    <SheetSection startsOpen icon="terrain" title={t("makeup.title")}>
      <RouteMakeup plan={plan} />
    </SheetSection>
  );
}
