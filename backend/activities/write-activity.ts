import { nameOf } from "@gratweg/core/activities/names";
import { notFound } from "@gratweg/core/contract/refusal";
import { fileNameFor } from "@gratweg/core/text/file-name";
import type { ExportPart } from "../account/data-export";
import { findAccount, type Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import { loadPackedTrack, loadTwins, requireRecord, selectRecords } from "./activity-repository";
import { writeActivityTask, type ActivityFormat } from "./activity-tasks";
import { loadEfforts } from "./derived-records";

/** An activity as this viewer may see it: whole for its owner, the public view for others, or not at all. */
export async function writeActivity(
  context: ServerContext,
  viewer: Account | null,
  id: string,
  format: ActivityFormat,
): Promise<Uint8Array> {
  const { db, workers, config } = context;
  const row = await db.selectFrom("activities").select("ownerId").where("id", "=", id).executeTakeFirst();
  const isOwner = viewer !== null && row?.ownerId === viewer.id;
  const owner = isOwner ? viewer : row && (await findAccount(context, row.ownerId));
  if (!owner) throw notFound("activity");
  const record = await requireRecord(db, owner, id);
  if (!isOwner && record.visibility !== "public") throw notFound("activity");

  const [packedTrack, efforts, twins] = await Promise.all([
    loadPackedTrack(db, owner, id),
    loadEfforts(context, owner, record),
    isOwner ? loadTwins(db, owner, id) : [],
  ]);
  return workers.run(writeActivityTask, {
    record,
    packedTrack,
    efforts,
    twins,
    isOwner,
    format,
    baseUrl: config.PUBLIC_URL,
  });
}

export const exportActivities: ExportPart = async (context, user) =>
  (await selectRecords(context.db, user)).flatMap((record) => {
    const { id } = record;
    return (["json", "gpx"] as const).map((format) => ({
      path: `activities/${fileNameFor(nameOf(record).name, `${id}.${format}`)}`,
      read: () => writeActivity(context, user, id, format),
    }));
  });
