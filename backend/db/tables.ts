import type { AccountTables } from "../account/account-tables";
import type { ActivityTables } from "../activities/activity-tables";
import type { PhotoSpotTables } from "../discover/photo-spot-repository";
import type { RaceTables } from "../discover/race-repository";
import type { LiveTables } from "../live/live-repository";
import type { PackTables } from "../packs/pack-repository";
import type { PhotoTables } from "../photos/photo-store";
import type { PlaceTables } from "../places/place-repository";
import type { RouteTables } from "../saved-routes/route-repository";
import type { PaceTables } from "../pace/sample-repository";
import type { SegmentTables } from "../segments/segment-tables";
import type { LinkCodeTables } from "../watch/link-codes";
import type { SentRouteTables } from "../watch/sent-routes";
import type { VisitTables } from "../visits/visit-repository";
import type { ConditionsTables } from "../conditions/conditions-tables";

export type Tables = PackTables &
  PlaceTables &
  ConditionsTables &
  AccountTables &
  ActivityTables &
  SegmentTables &
  PaceTables &
  LiveTables &
  RouteTables &
  VisitTables &
  LinkCodeTables &
  SentRouteTables &
  PhotoTables &
  PhotoSpotTables &
  RaceTables;
