import type { ComponentType } from "react";
import { StagesOffer } from "@/components/stages/stages-offer";
import { TourCheckCard } from "@/components/tour-check/tour-check-card";
import type { PlanProps } from "../plan-props";
import { ShortcutOffer } from "../shortcut-offer";

/** Right under the figures. Each costs map, so a warning belongs among the tour check's findings. */
export const PLAN_NOTICES: ComponentType<PlanProps>[] = [TourCheckCard];

/** With the offers to edit the planner's draft. */
export const DRAFT_NOTICES = [...PLAN_NOTICES, ShortcutOffer, StagesOffer];
