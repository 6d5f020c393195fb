import type { TimedEffort } from "@gratweg/core/segments/efforts";
import type { Sealed } from "../encryption/vault";

export type StoredEffort = TimedEffort & { id: string };

export interface SegmentTables {
  activityEfforts: {
    activityId: string;
    ownerId: string;
    /** The edition of the map that they were found on. */
    mapId: string;
    sealedEfforts: Sealed<StoredEffort[]>;
  };
  segmentFiles: { ownerId: string; nameHash: Buffer; sealedFile: Sealed<unknown> };
}
