import type { ComponentType } from "react";
import { MapSearch } from "@/components/places/search/map-search";
import { PlannerToolbar } from "@/components/routes/planner/planner-toolbar";
import { MapKeys } from "@/components/conditions/winter/map-keys";

/** Stacked at the top of the Map tab, to the left of the controls. */
export const MAP_TOP: ComponentType[] = [MapSearch, PlannerToolbar, MapKeys];
