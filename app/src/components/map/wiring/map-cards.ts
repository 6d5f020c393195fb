import type { ComponentType } from "react";
import { PlaceCard } from "@/components/places/place-card";
import { StartHint } from "@/components/routes/planner/start-hint";
import { WaypointCard } from "@/components/routes/planner/waypoint-card";
import { WinterCard } from "@/components/conditions/winter/winter-card";

/** At the foot of the Map tab, above the planner's sheet. Each is a `FloatingCard`, or nothing. */
export const MAP_CARDS: ComponentType[] = [StartHint, WaypointCard, PlaceCard, WinterCard];
