import type { RouteContent } from "@gratweg/core/contract/saved-routes";
import { meetsRoute } from "@gratweg/core/transit/journey/chosen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { Notice } from "@/components/status/notice";
import { useOpenJourney } from "@/hooks/transit/useOpenJourney";

interface Props extends PlanProps {
  plan: RouteContent;
}

/** An edit, a break or a slower pace can make the user miss the bus that they chose. */
export function MisfitNotice({ plan, timeline }: Props): ReactElement | null {
  const { t } = useTranslation("transit");
  const openJourney = useOpenJourney();
  const misfit = plan.journeys?.find((journey) => !meetsRoute(journey, plan, timeline));
  if (!misfit || !plan.options.startAt) return null;
  const action = { label: t("choice.again"), onPress: () => openJourney(plan, misfit.direction) };
  return <Notice tone="caution" icon="bus-alert" message={t("choice.misfit")} action={action} />;
}
