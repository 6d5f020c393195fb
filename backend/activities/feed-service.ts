import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import { latestFirst, matching, mayMatch, totalsOf, type FeedEntry, type FeedKey } from "@gratweg/core/activities/feed";
import type { ActivityFilter } from "@gratweg/core/contract/activities";
import type { List } from "@gratweg/core/contract/common";
import { readCursor, toPage, type PageRequest } from "@gratweg/core/contract/paging";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import { loadRecords } from "./activity-repository";
import { readEntries, readSums } from "./feed-index";

/** An import may split a page between two of the queries. */
function inOneSnapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel("repeatable read").execute(read);
}

export function listFeed(db: Db, owner: Account, request: PageRequest & ActivityFilter): Promise<List<ActivityRecord>> {
  const last = request.cursor === undefined ? undefined : readCursor(request.cursor);
  const isLeft = (key: FeedKey): boolean =>
    !last || latestFirst(key, { id: last.id, startMs: last.time.getTime() }) > 0;
  const [matches, mayHold] = [matching(request), mayMatch(request)];
  return inOneSnapshot(db, async (snapshot) => {
    const found: FeedEntry[] = [];
    const entries = readEntries(snapshot, owner, (page) => isLeft(page) && (!page.digest || mayHold(page.digest)));
    for await (const entry of entries) {
      if (isLeft(entry) && matches(entry) && found.push(entry) > request.limit) break;
    }
    const page = toPage(found, request.limit, ({ startMs }) => new Date(startMs));
    const ids = page.items.map(({ id }) => id);
    return { ...page, items: await loadRecords(snapshot, owner, ids) };
  });
}

export async function addUpFeed(db: Db, owner: Account, filter: ActivityFilter): Promise<ReturnType<typeof totalsOf>> {
  // A month's sum holds no words, so a search needs the entries.
  const needsEntries = filter.q ? mayMatch(filter) : () => false;
  return totalsOf(await inOneSnapshot(db, (snapshot) => readSums(snapshot, owner, needsEntries)), filter);
}
