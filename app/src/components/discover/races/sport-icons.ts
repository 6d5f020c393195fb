import type { RaceSport } from "@gratweg/core/contract/discover";
import type { IconName } from "@/components/display/icon";

export const SPORT_ICONS: Record<RaceSport, IconName> = {
  trail: "image-filter-hdr",
  road: "run-fast",
  bike: "bike",
  ski: "ski-cross-country",
  triathlon: "swim",
};
