import type { ComponentType } from "react";
import { ShownLayers } from "@/components/places/layers/shown-layers";
import { PlaceTaps } from "@/components/places/place-taps";
import { PlannerOverlays } from "@/components/routes/planner/planner-overlays";
import { OwnPosition } from "../own-position";
import { WinterOverlays } from "@/components/conditions/winter/winter-overlays";

/** Rendered inside the Map tab's map: overlays, markers and tap targets. */
export const MAP_OVERLAYS: ComponentType[] = [OwnPosition, ShownLayers, PlaceTaps, PlannerOverlays, WinterOverlays];
