import type { ComponentType } from "react";
import { AlongMarkers } from "@/components/places/along/along-markers";
import type { PlanProps } from "../plan-props";
import { PlanLine } from "../plan-line";
import { WarningLines } from "../warning-lines";
import { ScrubDot } from "../scrub-dot";
import { ChangeMarkers } from "@/components/conditions/route/change-markers";
import { ConditionLines } from "@/components/conditions/route/condition-lines";

/** Drawn on the map while there is a route. */
export const PLAN_OVERLAYS: ComponentType<PlanProps>[] = [
  PlanLine,
  ConditionLines,
  WarningLines,
  ScrubDot,
  AlongMarkers,
  ChangeMarkers,
];
