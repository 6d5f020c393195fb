import { randomUUID } from "node:crypto";
import {
  digestOf,
  latestFirst,
  type FeedDigest,
  type FeedEntry,
  type FeedKey,
  type FeedSum,
} from "@gratweg/core/activities/feed";
import { refusalFor } from "@gratweg/core/activities/refusals";
import { MAX_ACTIVITIES } from "@gratweg/core/contract/activities";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import type { Sealed } from "../encryption/vault";

// Start times are sealed, so the database cannot sort by them. The order is kept in sealed pages that split when full.
const MAX_ENTRIES_PER_PAGE = 200;

/** A page's earliest entry, and how far it reaches. */
interface Head extends FeedKey {
  endMs: number;
  count: number;
  /** A page that version 1.0.0 wrote has none until it changes. */
  digest?: FeedDigest;
}
type Page = Head & { pageId: string };

export interface FeedPageRow {
  id: string;
  ownerId: string;
  sealedHead: Sealed<Head>;
  sealedEntries: Sealed<FeedEntry[]>;
}

const headLabel = (id: string): string => `feed head ${id}`;
const entriesLabel = (id: string): string => `feed entries ${id}`;

/** The user's activities, latest first, from the pages that `mayHold` them. Pages are opened as they are reached. */
export async function* readEntries(
  db: Db,
  owner: Account,
  mayHold: (page: Head) => boolean = () => true,
): AsyncGenerator<FeedEntry> {
  const pages = (await listPages(db, owner)).filter(mayHold);
  for (let count = 1; pages.length > 0; count *= 2) yield* await openPages(db, owner, pages.splice(0, count));
}

/** All of the user's activities: one by one from the pages that `needsEntries`, and summed up from the others. */
export async function readSums(
  db: Db,
  owner: Account,
  needsEntries: (digest: FeedDigest) => boolean,
): Promise<FeedSum[]> {
  const [sums, toOpen]: [FeedSum[], Page[]] = [[], []];
  for (const page of await listPages(db, owner)) {
    if (!page.digest || needsEntries(page.digest)) toOpen.push(page);
    else sums.push(...page.digest.sums);
  }
  return toOpen.length > 0 ? sums.concat(await openPages(db, owner, toOpen)) : sums;
}

/** Adds or replaces an entry. Like `dropEntry`, it belongs under the account's lock. */
export function putEntry(db: Db, owner: Account, entry: FeedEntry): Promise<void> {
  return replaceEntry(db, owner, entry, [entry]);
}

export function dropEntry(db: Db, owner: Account, key: FeedKey): Promise<void> {
  return replaceEntry(db, owner, key, []);
}

async function replaceEntry(db: Db, owner: Account, key: FeedKey, replacements: FeedEntry[]): Promise<void> {
  const pages = await listPages(db, owner);
  const page = pages.find((earliest) => latestFirst(key, earliest) <= 0) ?? pages.at(-1);
  const before = page ? await openPages(db, owner, [page]) : [];
  const entries = [...before.filter(({ id }) => id !== key.id), ...replacements].sort(latestFirst);
  if (pages.reduce((sum, { count }) => sum + count, entries.length - before.length) > MAX_ACTIVITIES) {
    throw refusalFor("too_many_activities");
  }
  if (entries.length > MAX_ENTRIES_PER_PAGE)
    await writePage(db, owner, randomUUID(), entries.splice(entries.length >> 1));
  await writePage(db, owner, page?.pageId ?? randomUUID(), entries);
}

async function listPages(db: Db, { id: ownerId, vault }: Account): Promise<Page[]> {
  const rows = await db.selectFrom("feedPages").select(["id", "sealedHead"]).where("ownerId", "=", ownerId).execute();
  return rows.map(({ id, sealedHead }) => ({ ...vault.open(headLabel(id), sealedHead), pageId: id })).sort(latestFirst);
}

async function openPages(db: Db, { vault }: Account, pages: Page[]): Promise<FeedEntry[]> {
  const ids = pages.map(({ pageId }) => pageId);
  const rows = await db.selectFrom("feedPages").select(["id", "sealedEntries"]).where("id", "in", ids).execute();
  return rows.flatMap(({ id, sealedEntries }) => vault.open(entriesLabel(id), sealedEntries)).sort(latestFirst);
}

async function writePage(db: Db, { id: ownerId, vault }: Account, id: string, entries: FeedEntry[]): Promise<void> {
  const earliest = entries.at(-1);
  if (!earliest) {
    await db.deleteFrom("feedPages").where("id", "=", id).execute();
    return;
  }
  const endMs = Math.max(...entries.map((entry) => entry.endMs));
  const head: Head = {
    id: earliest.id,
    startMs: earliest.startMs,
    endMs,
    count: entries.length,
    digest: digestOf(entries),
  };
  const sealed = { sealedHead: vault.seal(headLabel(id), head), sealedEntries: vault.seal(entriesLabel(id), entries) };
  await db
    .insertInto("feedPages")
    .values({ id, ownerId, ...sealed })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(sealed))
    .execute();
}
