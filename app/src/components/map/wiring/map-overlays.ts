import type { ComponentType } from "react";
import { PlaceWaypoints } from "@/components/routes/planner/place-waypoints";
import { PlannerOverlays } from "@/components/routes/planner/planner-overlays";
import { OwnPosition } from "../own-position";

/** Rendered inside the Map tab's map: overlays, markers and tap targets. */
export const MAP_OVERLAYS: ComponentType[] = [OwnPosition, PlaceWaypoints, PlannerOverlays];
