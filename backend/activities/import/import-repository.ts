import type { List } from "@gratweg/core/contract/common";
import { MAX_SKIPPED_NAMED, type Import, type ImportProgress, type SkippedFile } from "@gratweg/core/contract/imports";
import type { PageRequest } from "@gratweg/core/contract/paging";
import { notFound } from "@gratweg/core/contract/refusal";
import { withAccountLock, type Account } from "../../account/user-repository";
import type { Db } from "../../db/database";
import { selectPage } from "../../db/paging";
import type { Sealed } from "../../encryption/vault";

export interface ImportRow {
  /** Also that of its upload. */
  id: string;
  ownerId: string;
  state: Import["status"];
  sealedProgress: Sealed<ImportProgress>;
  createdAt: Date;
}

const progressLabel = (id: string): string => `import ${id}`;

function toImport({ vault }: Account, { id, state, sealedProgress, createdAt }: ImportRow): Import {
  return { id, status: state, createdAt: createdAt.toISOString(), ...vault.open(progressLabel(id), sealedProgress) };
}

function toRow(owner: Account, { id, status, createdAt, ...progress }: Import): ImportRow {
  const sealedProgress = owner.vault.seal(progressLabel(id), progress);
  return { id, ownerId: owner.id, state: status, sealedProgress, createdAt: new Date(createdAt) };
}

export async function insertImport(db: Db, owner: Account, begun: Import): Promise<void> {
  await db.insertInto("imports").values(toRow(owner, begun)).execute();
}

export async function selectImports(
  db: Db,
  owner: Account,
  which: { id: string } | { state: "running" },
): Promise<Import[]> {
  const all = db.selectFrom("imports").selectAll();
  const rows = await all.where((row) => row.and({ ownerId: owner.id, ...which })).execute();
  return rows.map((row) => toImport(owner, row));
}

export async function requireImport(db: Db, owner: Account, id: string): Promise<Import> {
  const [found] = await selectImports(db, owner, { id });
  if (!found) throw notFound("import");
  return found;
}

export async function pageOfImports(db: Db, owner: Account, request: PageRequest): Promise<List<Import>> {
  const page = await selectPage(
    db.selectFrom("imports").selectAll().where("ownerId", "=", owner.id),
    "createdAt",
    request,
  );
  return { ...page, items: page.items.map((row) => toImport(owner, row)) };
}

/** Saves what `change` does to a running import, together with all that it writes, under the account's lock. */
export function changeImport(
  db: Db,
  owner: Account,
  id: string,
  change: (current: Import, transaction: Db) => void | Promise<void>,
): Promise<void> {
  return withAccountLock(db, owner.id, async (transaction) => {
    const current = await requireImport(transaction, owner, id);
    if (current.status !== "running") return;
    await change(current, transaction);
    const { state, sealedProgress } = toRow(owner, current);
    await transaction.updateTable("imports").set({ state, sealedProgress }).where("id", "=", id).execute();
  });
}

/** Past the limit, the latest takes the last place, since that is where a failed import has its cause. */
export function noteSkipped(progress: ImportProgress, skipped: SkippedFile): void {
  progress.skipped[Math.min(progress.skippedCount++, MAX_SKIPPED_NAMED - 1)] = skipped;
}
