import { notFound } from "@gratweg/core/contract/refusal";
import type { SummitVisit } from "@gratweg/core/contract/visits";
import { latestFirst } from "@gratweg/core/places/summit-log";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import type { Sealed } from "../encryption/vault";

export interface VisitTables {
  summitVisits: {
    id: string;
    ownerId: string;
    placeDayHash: Buffer;
    /** Null once deleted. The row stays, so that no queued edit brings the visit back. */
    sealedVisit: Sealed<SummitVisit> | null;
  };
}

type PlaceDay = Pick<SummitVisit, "placeId" | "date">;

const labelOf = (id: string): string => `summit visit ${id}`;
const hashOf = ({ vault }: Account, { placeId, date }: PlaceDay): Buffer => vault.hash("visit", `${date} ${placeId}`);

export async function selectVisits(db: Db, { id: ownerId, vault }: Account): Promise<SummitVisit[]> {
  const rows = await db.selectFrom("summitVisits").selectAll().where("ownerId", "=", ownerId).execute();
  return latestFirst(rows.flatMap(({ id, sealedVisit }) => (sealedVisit ? vault.open(labelOf(id), sealedVisit) : [])));
}

export async function findVisit(db: Db, owner: Account, id: string): Promise<SummitVisit | "deleted" | undefined> {
  const own = db.selectFrom("summitVisits").select("sealedVisit").where("ownerId", "=", owner.id);
  const row = await own.where("id", "=", id).executeTakeFirst();
  return row && (row.sealedVisit ? owner.vault.open(labelOf(id), row.sealedVisit) : "deleted");
}

export async function countVisits(db: Db, owner: Account): Promise<number> {
  const own = db.selectFrom("summitVisits").select(db.fn.countAll().as("count")).where("ownerId", "=", owner.id);
  return Number((await own.where("sealedVisit", "is not", null).executeTakeFirstOrThrow()).count);
}

/** Refuses an id that belongs to someone else. */
export async function storeVisit(db: Db, owner: Account, visit: SummitVisit): Promise<SummitVisit> {
  const columns = { placeDayHash: hashOf(owner, visit), sealedVisit: owner.vault.seal(labelOf(visit.id), visit) };
  await db
    .insertInto("summitVisits")
    .values({ id: visit.id, ownerId: owner.id, ...columns })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns).where("summitVisits.ownerId", "=", owner.id))
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("visit"));
  return visit;
}

export async function eraseVisit(db: Db, owner: Account, id: string): Promise<void> {
  await db
    .updateTable("summitVisits")
    .set({ sealedVisit: null })
    .where((row) => row.and({ id, ownerId: owner.id }))
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("visit"));
}
