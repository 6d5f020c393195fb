import type { ComponentType } from "react";
import { AlongMarkers } from "@/components/places/along/along-markers";
import type { PlanProps } from "../plan-props";
import { PlanLine } from "../plan-line";
import { WarningLines } from "../warning-lines";
import { ScrubDot } from "../scrub-dot";

/** Drawn on the map while there is a route. */
export const PLAN_OVERLAYS: ComponentType<PlanProps>[] = [PlanLine, WarningLines, ScrubDot, AlongMarkers];
