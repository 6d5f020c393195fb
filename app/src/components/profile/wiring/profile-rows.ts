import type { ComponentType } from "react";
import { AboutRow } from "../about/about-row";
import { SettingsRow } from "../settings/settings-row";
import { SavedRoutesRow } from "@/components/saved-routes/list/saved-routes-row";
import { WatchLinkRow } from "@/components/watch/watch-link-row";
import { SummitLogRow } from "@/components/visits/summit-log-row";
import { WidgetRow } from "@/components/widget/widget-row";

/** Each renders one `ListRow`, for visitors too. The user's own things come first. */
export const PROFILE_ROWS: ComponentType[] = [
  SavedRoutesRow,
  SummitLogRow,
  WatchLinkRow,
  WidgetRow,
  SettingsRow,
  AboutRow,
];
