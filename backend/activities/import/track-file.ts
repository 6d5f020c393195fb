import type { Origin } from "../store-activity";
import type { Known } from "./import-tasks";

/** One file of an import. */
export interface TrackFile {
  /** As a report names it. */
  path: string;
  origin: Origin;
  known?: Known;
  /** To skip the file, reject with a `Refusal`. */
  read(): Promise<Uint8Array>;
}

/** Takes an import's files batch by batch. They must come in the same order when the import is taken up again. */
export type ImportFiles = (files: TrackFile[]) => Promise<void>;

export const CHOSEN_FILE: Origin = { source: "import-service", provider: "file", isChosen: true };

export function unreadableFile(path: string, cause: Error): TrackFile {
  return { path, origin: CHOSEN_FILE, read: () => Promise.reject(cause) };
}
