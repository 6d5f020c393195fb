import type { ComponentType } from "react";
import { CompassButton } from "../home/compass-button";
import { MapLegend } from "../map-legend";

/** The buttons down the right edge of the Map tab. */
export const MAP_CONTROLS: ComponentType[] = [MapLegend, CompassButton];
