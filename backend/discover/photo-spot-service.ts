import { randomUUID } from "node:crypto";
import type { addPhotoSpot, PhotoSpot } from "@gratweg/core/contract/discover";
import type { ParsedInputOf } from "@gratweg/core/contract/endpoint";
import { notFound, Refusal } from "@gratweg/core/contract/refusal";
import { subHours } from "date-fns/subHours";
import { jsonFile, type ExportPart } from "../account/data-export";
import type { Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { addPhoto, deletePhotos, removePhotoFiles } from "../photos/photo-store";
import { selectReports } from "./photo-spot-reports";
import { cellHashAt, selectSpots, spotLabel, type SpotStore } from "./photo-spot-repository";

const MAX_SPOTS_A_DAY = 30;

export async function publishSpot(
  context: ServerContext,
  user: Account,
  { id = randomUUID(), ...content }: ParsedInputOf<typeof addPhotoSpot>,
  original: Buffer,
): Promise<PhotoSpot> {
  const createdAt = context.services.clock.now();
  const idTaken = notFound("photo spot");
  await addPhoto(context, user, { subjectId: id, original }, async (transaction, photoId) => {
    const sealedSpot = user.vault.seal(spotLabel(id), { ...content, photoId });
    await transaction
      .insertInto("photoSpots")
      .values({
        id,
        ownerId: user.id,
        state: "shown",
        cellHash: cellHashAt(context.keys, content),
        sealedSpot,
        createdAt,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(() => idTaken);
    await refuseFlood(transaction, user.id, createdAt);
    return "public";
  }).catch((error: unknown) => {
    // A repeated call is answered with the spot that the first one made.
    if (error !== idTaken) throw error;
  });
  const [spot] = await selectSpots(context, user.id, (row) => row.and({ id, ownerId: user.id }));
  if (!spot) throw idTaken;
  return spot;
}

async function refuseFlood(db: Db, ownerId: string, now: Date): Promise<void> {
  const own = db.selectFrom("photoSpots").select("id").where("ownerId", "=", ownerId);
  if ((await own.where("createdAt", ">", subHours(now, 24)).execute()).length <= MAX_SPOTS_A_DAY) return;
  const message = `You can add ${MAX_SPOTS_A_DAY} photo spots a day. Please try again tomorrow.`;
  throw new Refusal(429, "too_many_spots", message, { most: MAX_SPOTS_A_DAY });
}

/** Only the operator leaves out `ownerId`. */
export async function takeDownSpot({ db, config }: SpotStore, which: { id: string; ownerId?: string }): Promise<void> {
  const photos = await db.transaction().execute(async (transaction) => {
    const { id, ownerId } = await transaction
      .deleteFrom("photoSpots")
      .where((row) => row.and(which))
      .returning(["id", "ownerId"])
      .executeTakeFirstOrThrow(() => notFound("photo spot"));
    return deletePhotos(transaction, { ownerId, subjectId: id });
  });
  await removePhotoFiles(config, photos);
}

export const exportPhotoSpots: ExportPart = async (context, user) => {
  const spots = await context.db.selectFrom("photoSpots").selectAll().where("ownerId", "=", user.id).execute();
  const reports = await selectReports(context, user.id);
  return [
    ...spots.map(({ id, state, createdAt, sealedSpot }) =>
      jsonFile(`photo-spots/${id}.json`, () => ({
        id,
        ...user.vault.open(spotLabel(id), sealedSpot),
        state,
        createdAt,
      })),
    ),
    ...(reports.length > 0 ? [jsonFile("photo-spots/reports.json", () => reports)] : []),
  ];
};
