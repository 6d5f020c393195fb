import { isRideBetween } from "@gratweg/core/lifts/rides";
import type { ReactElement } from "react";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import type { MapTap } from "@/utils/map/map-types";
import { insertionAt } from "@/utils/routes/waypoints";
import { RouteLine } from "../route-line";
import type { PlanProps } from "./plan-props";

export function PlanLine({ plan }: PlanProps): ReactElement {
  const { place } = useDraftEdits();
  const { isPending } = useCurrentPlan();

  function insert(tap: MapTap): void {
    // The legs of an outdated line are not those of the draft.
    if (isPending) return;
    const { point, index } = insertionAt(plan, tap.point);
    if (!isRideBetween(plan.waypoints[index - 1]!, plan.waypoints[index]!)) place(point, index);
  }

  return <RouteLine line={plan.geometry} stretches={plan.stretches} onPress={insert} />;
}
