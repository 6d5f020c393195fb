import type { RoutePlan } from "@gratweg/core/contract/planning";
import { memo, type ComponentType, type ReactElement } from "react";
import { renderEach } from "@/components/layout/render-each";
import { useTimeline } from "@/hooks/routes/useTimeline";
import type { PlanProps } from "./plan-props";

interface Props {
  parts: ComponentType<PlanProps>[];
  plan: RoutePlan;
}

export const PlanParts = memo(function PlanParts({ parts, plan }: Props): ReactElement[] {
  return renderEach(parts, { plan, timeline: useTimeline(plan) });
});
