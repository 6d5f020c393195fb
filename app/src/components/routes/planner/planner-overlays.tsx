import type { ReactElement } from "react";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { PlanParts } from "./plan-parts";
import { WaypointMarkers } from "./waypoint-markers";
import { PLAN_OVERLAYS } from "./wiring/plan-overlays";

export function PlannerOverlays(): ReactElement {
  const { draft, plan, noRoute } = useCurrentPlan();
  return (
    <>
      {plan && <PlanParts parts={PLAN_OVERLAYS} plan={plan} />}
      <WaypointMarkers waypoints={draft.waypoints} faultyIdx={noRoute?.waypointIdx ?? null} />
    </>
  );
}
