import type { Sport } from "@gratweg/core/contract/activities";
import type { ImportSource } from "@gratweg/core/contract/imports";

export interface SourceActivity {
  id: string;
  name?: string;
  sport?: Sport;
  /** A GPX, TCX or FIT file. Asked for only if the activity is new. */
  download(): Promise<Uint8Array>;
}

/** A fitness service or a health store. */
export interface FitnessSource extends Omit<ImportSource, "isConnected"> {
  /** Its activities are made up, and are labelled so. */
  isSample?: boolean;
  /** Asks for the user's permission. Resolves to a grant, which is stored sealed, or to null if they refuse. */
  connect(userId: string): Promise<string | null>;
  /** Earliest first. Resolves to null once the permission has been withdrawn. */
  listActivities(grant: string): Promise<SourceActivity[] | null>;
}
