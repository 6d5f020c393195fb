import type { ComponentType } from "react";
import { DisplaySettings } from "../settings/display-settings";
import { PaceSettings } from "../settings/pace-settings";
import { PlanningSettings } from "../settings/planning-settings";
import { HomeSettings } from "@/components/transit/home-settings";

export const SETTINGS_SECTIONS: ComponentType[] = [PaceSettings, PlanningSettings, HomeSettings, DisplaySettings];
