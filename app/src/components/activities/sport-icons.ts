import type { Sport } from "@gratweg/core/contract/activities";
import type { IconName } from "@/components/display/icon";
import { PROFILE_ICONS } from "@/components/routes/route-icons";

export const ACTIVITY_ICONS: Record<Sport, IconName> = {
  ...PROFILE_ICONS,
  skitour: "image-filter-hdr",
  ski: "ski",
  xc: "ski-cross-country",
  snowshoe: "snowshoeing",
  swim: "swim",
  other: "map-marker-path",
};
