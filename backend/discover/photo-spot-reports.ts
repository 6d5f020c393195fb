import type { ReportReason } from "@gratweg/core/contract/discover";
import { notFound } from "@gratweg/core/contract/refusal";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import { setPhotosVisibility } from "../photos/photo-store";
import type { PhotoSpotTables, SpotStore } from "./photo-spot-repository";

/** From as many accounts. One alone must not be able to clear the map. */
const REPORTS_THAT_HIDE = 3;

type SpotRow = PhotoSpotTables["photoSpots"];

const reportLabel = (spotId: string): string => `report ${spotId}`;

export function reportSpot({ db }: SpotStore, user: Account, spotId: string, reason: ReportReason): Promise<void> {
  return withSpotLock(db, spotId, async (transaction, spot) => {
    await transaction
      .insertInto("photoSpotReports")
      .values({ spotId, ownerId: user.id, sealedReason: user.vault.seal(reportLabel(spotId), reason) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const reports = await transaction
      .selectFrom("photoSpotReports")
      .select("ownerId")
      .where("spotId", "=", spotId)
      .execute();
    if (spot.state === "shown" && reports.length >= REPORTS_THAT_HIDE) await setState(transaction, spot, "hidden");
  });
}

/** The operator's verdict that the reports are unfounded. */
export function approveSpot({ db }: SpotStore, spotId: string): Promise<void> {
  return withSpotLock(db, spotId, async (transaction, spot) => {
    await transaction.deleteFrom("photoSpotReports").where("spotId", "=", spotId).execute();
    await setState(transaction, spot, "approved");
  });
}

/** Everyone's, or those that one user made. */
export async function selectReports(
  { db, keys }: SpotStore,
  reporterId?: string,
): Promise<{ spotId: string; reason: ReportReason }[]> {
  const rows = await db
    .selectFrom("photoSpotReports")
    .innerJoin("users", "users.id", "ownerId")
    .select(["spotId", "ownerId", "sealedReason", "wrappedKey"])
    .where((row) => row.and({ ownerId: reporterId }))
    .execute();
  return rows.map(({ spotId, ownerId, sealedReason, wrappedKey }) => ({
    spotId,
    reason: keys.vaultOf(ownerId, wrappedKey).open(reportLabel(spotId), sealedReason),
  }));
}

function withSpotLock(db: Db, id: string, body: (transaction: Db, spot: SpotRow) => Promise<void>): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const locked = transaction.selectFrom("photoSpots").selectAll().where("id", "=", id).forNoKeyUpdate();
    await body(transaction, await locked.executeTakeFirstOrThrow(() => notFound("photo spot")));
  });
}

async function setState(transaction: Db, { id, ownerId }: SpotRow, state: SpotRow["state"]): Promise<void> {
  await transaction.updateTable("photoSpots").set({ state }).where("id", "=", id).execute();
  await setPhotosVisibility(transaction, { ownerId, subjectId: id }, state === "hidden" ? "private" : "public");
}
