import type { ComponentType } from "react";
import { MapKeys } from "@/components/conditions/winter/map-keys";
import { MapShortcuts } from "@/components/map/home/map-shortcuts";
import { MapSearch } from "@/components/places/search/map-search";
import { PlannerToolbar } from "@/components/routes/planner/planner-toolbar";

/** Stacked at the top of the Map tab, to the left of the controls. */
export const MAP_TOP: ComponentType[] = [MapSearch, MapShortcuts, PlannerToolbar, MapKeys];
