import type { Db } from "../db/database";

export interface PackRecord {
  name: string;
  version: string;
  importedAt: Date;
}

export interface PackTables {
  packs: PackRecord;
}

export function listPackRecords(db: Db): Promise<PackRecord[]> {
  return db.selectFrom("packs").selectAll().execute();
}

export async function savePackRecord(db: Db, record: PackRecord): Promise<void> {
  await db
    .insertInto("packs")
    .values(record)
    .onConflict((conflict) => conflict.column("name").doUpdateSet(record))
    .execute();
}
