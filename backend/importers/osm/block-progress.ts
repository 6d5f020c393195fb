import type { ImportRun } from "../importer";
import type { BlobPlace } from "./pbf-blobs";

/** Announces a step over these blocks, and returns what to call when each is done. */
export function blockProgress(
  progress: ImportRun["progress"],
  step: string,
  places: BlobPlace[],
): (done: BlobPlace) => void {
  const allBytes = places.reduce((sum, { bytes }) => sum + bytes, 0);
  let doneBytes = 0;
  progress(step);
  return ({ bytes }) => progress(step, (doneBytes += bytes) / allBytes);
}
