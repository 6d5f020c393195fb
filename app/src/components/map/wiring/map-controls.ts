import type { ComponentType } from "react";
import { LayerMenu } from "@/components/places/layers/layer-menu";
import { RadarButton } from "@/components/places/radar/radar-button";
import { CompassButton } from "../home/compass-button";
import { MapLegend } from "../map-legend";
import { ReachabilityButton } from "@/components/reachability/reachability-button";
import { TransitButton } from "@/components/transit/board/transit-button";

/** The buttons down the right edge of the Map tab. */
export const MAP_CONTROLS: ComponentType[] = [
  LayerMenu,
  RadarButton,
  ReachabilityButton,
  MapLegend,
  TransitButton,
  CompassButton,
];
