import type { ComponentType } from "react";
import type { PlanProps } from "../plan-props";
import { PlanWarnings } from "../plan-warnings";
import { ShortcutOffer } from "../shortcut-offer";
import { RideNotice } from "@/components/lifts/ride-notice";
import { ClosedHutNotice } from "@/components/stages/closed-hut-notice";
import { MisfitNotice } from "@/components/transit/misfit-notice";
import { ConditionNotices } from "@/components/conditions/route/condition-notices";

/** Right under the figures, worst first. Only for what could change the user's mind: each costs map. */
export const PLAN_NOTICES: ComponentType<PlanProps>[] = [
  ClosedHutNotice,
  RideNotice,
  ConditionNotices,
  PlanWarnings,
  MisfitNotice,
  ShortcutOffer,
];
