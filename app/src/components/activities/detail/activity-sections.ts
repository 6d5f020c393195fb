import type { Activity } from "@gratweg/core/contract/activities";
import type { ComponentType } from "react";
import { SegmentsSection } from "@/components/segments/list/segments-section";
import { RivalsSection } from "@/components/segments/replay/rivals-section";
import { ActivityCharts } from "./activity-charts";
import { ActivityPhotos } from "./activity-photos";
import type { ActivityProps } from "./activity-props";
import { ManageSection } from "./manage-section";
import { ReuseSection } from "./reuse-section";
import { SharingSection } from "./sharing-section";
import { SplitsSection } from "./splits-section";
import { SummitsSection } from "./summits-section";
import { TwinsSection } from "./twins-section";

/** Under the overview, for the owner and for visitors. Each renders null when it has nothing to say. */
export const ACTIVITY_SECTIONS: ComponentType<ActivityProps>[] = [
  ActivityCharts,
  SummitsSection,
  ActivityPhotos,
  RivalsSection,
  SegmentsSection,
  SplitsSection,
  ReuseSection,
];

export const OWNER_SECTIONS: ComponentType<{ activity: Activity }>[] = [SharingSection, TwinsSection, ManageSection];
