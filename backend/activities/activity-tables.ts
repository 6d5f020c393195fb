import type { ActivityRow } from "./activity-repository";
import type { FeedPageRow } from "./feed-index";
import type { ImportRow } from "./import/import-repository";
import type { SourceGrantRow } from "./import/source-grants";

export interface ActivityTables {
  activities: ActivityRow;
  deletedActivities: Pick<ActivityRow, "ownerId" | "externalHash">;
  feedPages: FeedPageRow;
  imports: ImportRow;
  sourceGrants: SourceGrantRow;
}
