import type { ComponentType } from "react";
import { PlannerToolbar } from "@/components/routes/planner/planner-toolbar";

/** Stacked at the top of the Map tab, to the left of the controls. */
export const MAP_TOP: ComponentType[] = [PlannerToolbar];
