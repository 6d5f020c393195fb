import { refusalFor } from "@gratweg/core/activities/refusals";
import type { Account } from "../../account/user-repository";
import type { ServerContext } from "../../context";
import type { FitnessSource, SourceActivity } from "./fitness-source";
import { findGrant, forgetGrant } from "./source-grants";
import { unreadableFile, type ImportFiles, type TrackFile } from "./track-file";

/** Hands over the activities of each connected source. */
export async function importSources(
  { db, services }: ServerContext,
  owner: Account,
  importFiles: ImportFiles,
): Promise<void> {
  for (const source of services.fitnessSources) {
    const grant = await findGrant(db, owner, source.provider);
    if (!grant) continue;
    const files = await source.listActivities(grant).then(
      (activities) => activities?.map((activity) => fileOf(source, activity)),
      () => [unreadableFile(source.name, refusalFor("source_unavailable"))],
    );
    await (files ? importFiles(files) : forgetGrant(db, owner, source.provider));
  }
}

function fileOf({ name, source, provider, isSample }: FitnessSource, activity: SourceActivity): TrackFile {
  return {
    path: `${name}: ${activity.name ?? activity.id}`,
    origin: { source, provider, isSample, id: activity.id },
    known: { name: activity.name, sport: activity.sport },
    read: () => activity.download().catch(() => Promise.reject(refusalFor("source_unavailable"))),
  };
}
