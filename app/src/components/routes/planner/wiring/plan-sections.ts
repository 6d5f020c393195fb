import type { ComponentType } from "react";
import { HutsSection } from "@/components/places/along/huts-section";
import { WaterSection } from "@/components/places/along/water-section";
import type { PlanProps } from "../plan-props";
import { MakeupSection } from "../makeup-section";
import { LiftsSection } from "@/components/lifts/lifts-section";
import { RidesSection } from "@/components/lifts/rides-section";
import { ExportSection } from "@/components/saved-routes/share/export-section";
import { StagesRow } from "@/components/stages/stages-row";
import { StagesSection } from "@/components/stages/stages-section";
import { JourneyRow } from "@/components/transit/journey-row";
import { SnowSection } from "@/components/conditions/route/snow-section";
import { DraftWeatherSection, WeatherSection } from "@/components/conditions/route/weather-section";

/** The rows above the route's settings, one line each: a `SheetSection` that unfolds, or a `SheetRow` that leads on. */
const PLAN_SECTIONS: ComponentType<PlanProps>[] = [SnowSection, JourneyRow, MakeupSection, HutsSection, WaterSection];

/** With the rows that edit or export the planner's draft. */
export const DRAFT_SECTIONS = [ExportSection, DraftWeatherSection, ...PLAN_SECTIONS, LiftsSection, StagesRow];

/** With their counterparts for a saved or shared route. */
export const STORED_SECTIONS = [StagesSection, RidesSection, WeatherSection, ...PLAN_SECTIONS];
