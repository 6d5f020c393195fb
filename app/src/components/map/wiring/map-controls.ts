import type { ComponentType } from "react";
import { LayerMenu } from "@/components/places/layers/layer-menu";
import { CompassButton } from "../home/compass-button";
import { MapLegend } from "../map-legend";

/** The buttons down the right edge of the Map tab. */
export const MAP_CONTROLS: ComponentType[] = [LayerMenu, MapLegend, CompassButton];
