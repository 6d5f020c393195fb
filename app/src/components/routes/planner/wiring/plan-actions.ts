import type { ComponentType } from "react";
import type { PlanProps } from "../plan-props";
import { ReverseAction } from "../reverse-action";
import { ReturnAction } from "../return-action";
import { SaveAction } from "@/components/saved-routes/save/save-action";
import { ShareAction } from "@/components/saved-routes/share/share-action";
import { StartAction } from "@/components/guidance/start/start-action";

/** The row of `PlanAction` buttons under the elevation profile. Five fit a small phone. */
export const PLAN_ACTIONS: ComponentType<PlanProps>[] = [
  ReverseAction,
  ReturnAction,
  SaveAction,
  ShareAction,
  StartAction,
];
