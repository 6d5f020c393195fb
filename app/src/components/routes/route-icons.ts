import type { Profile, RouteWaypoint, WarningKind } from "@gratweg/core/contract/planning";
import type { IconName } from "@/components/display/icon";

export const PROFILE_ICONS: Record<Profile, IconName> = {
  hike: "hiking",
  run: "run",
  road: "bike-fast",
  gravel: "bicycle",
  mtb: "bike",
  ebike: "bicycle-electric",
};

export const WARNING_ICONS: Record<WarningKind, IconName> = {
  ferrata: "carabiner",
  glacier: "snowflake-alert",
  steepUngraded: "slope-uphill",
  poorVisibility: "eye-off-outline",
  pushing: "walk",
  restricted: "boom-gate-alert-outline",
};

/** What a waypoint shows in place of its number. */
export function iconOfWaypoint({ night, lift }: RouteWaypoint): IconName | undefined {
  return night ? "bed" : lift && "gondola";
}
