import type { ComponentType } from "react";
import { HutsSection } from "@/components/places/along/huts-section";
import { WaterSection } from "@/components/places/along/water-section";
import type { PlanProps } from "../plan-props";
import { MakeupSection } from "../makeup-section";

/** The rows above the route's settings, one line each: a `SheetSection` that unfolds, or a `SheetRow` that leads on. */
export const PLAN_SECTIONS: ComponentType<PlanProps>[] = [MakeupSection, HutsSection, WaterSection];
