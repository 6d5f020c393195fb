import type { ComponentType } from "react";
import { DangerHere } from "@/components/conditions/avalanche/danger-here";
import { PhotosSection } from "@/components/discover/photo-spots/photos-section";
import { SunSection } from "@/components/discover/sun/sun-section";
import { ContactSection } from "./contact-section";
import { OpeningSection } from "./opening-section";
import { PlaceOverview } from "./place-overview";
import type { PlaceProps } from "./place-props";
import { ReachSection } from "./reach-section";
import { VisitsSection } from "@/components/visits/visits-section";
import { PlaceTransit } from "@/components/transit/place-transit";
import { PlaceWeatherSection } from "@/components/conditions/weather/place-weather-section";

/** Place Detail from top to bottom. A section renders null when it has nothing to say. */
export const PLACE_SECTIONS: ComponentType<PlaceProps>[] = [
  PlaceOverview,
  DangerHere,
  ReachSection,
  VisitsSection,
  PlaceTransit,
  OpeningSection,
  ContactSection,
  PlaceWeatherSection,
  PhotosSection,
  SunSection,
];
