import type { PlaceSummary, PlaceType } from "@gratweg/core/contract/places";
import type { ReactElement } from "react";
import type { IconName } from "@/components/display/icon";
import { useTheme } from "@/hooks/useTheme";
import { IconPlate } from "./icon-plate";

const PLACE_ICONS: Record<PlaceType, IconName> = {
  summit: "image-filter-hdr",
  hut: "home",
  pass: "sign-direction",
  inn: "silverware-fork-knife",
  water: "water",
  sunspot: "weather-sunset",
  photospot: "camera",
  stop: "bus",
  lift: "gondola",
  village: "home-group",
  viewpoint: "binoculars",
};

export function iconOfPlace({ type, unstaffed, untested }: PlaceSummary): IconName {
  return unstaffed ? "home-outline" : untested ? "water-outline" : PLACE_ICONS[type];
}

interface Props {
  place: PlaceSummary;
  size?: number;
}

export function PlaceIcon({ place, size }: Props): ReactElement {
  const { tones } = useTheme();
  return <IconPlate icon={iconOfPlace(place)} size={size} tone={place.type === "water" ? tones.info : undefined} />;
}
