import type { Opening, Place, PlaceDetail } from "@gratweg/core/contract/places";
import { isHutOrInn } from "@gratweg/core/places/place-kinds";
import { LRUCache } from "lru-cache";
import type { Db } from "../db/database";
import { describeFromFacts } from "./describe-place";
import { selectHutEntries, selectPlaces, type HutEntry, type PlaceRow } from "./place-repository";

interface PlaceRecord {
  row: PlaceRow;
  listed?: HutEntry;
}

/** Working out the hours of a radar's inns would hold up the request thread for 20 ms each time. */
const openings = new LRUCache<string, Opening, () => Opening>({
  max: 4_000,
  memoMethod: (_key, _stale, { context: workOut }) => workOut(),
});

/** In the order of `ids`, without those that are not there. */
export async function loadPlaces(db: Db, ids: string[]): Promise<Place[]> {
  return (await loadRecords(db, ids)).map(toPlace);
}

/** The same, with opening intervals from the day of `at`. */
export async function loadPlaceDetails(db: Db, ids: string[], at: Date): Promise<PlaceDetail[]> {
  const { openingOf, openingWindow } = await import("./opening/opening");
  const window = openingWindow(at);
  return (await loadRecords(db, ids)).map((record) => {
    const { row, listed } = record;
    const opensAndCloses = isHutOrInn(row.type) || row.openingHours !== null || listed !== undefined;
    if (!opensAndCloses) return { ...toPlace(record), opening: null };
    const opening = openings.memo(JSON.stringify([record, window]), { context: () => openingOf(row, listed, window) });
    return { ...toPlace(record), opening };
  });
}

async function loadRecords(db: Db, ids: string[]): Promise<PlaceRecord[]> {
  if (ids.length === 0) return [];
  const [rows, entries] = await Promise.all([selectPlaces(db, ids), selectHutEntries(db, ids)]);
  const entryByPlace = new Map(entries.map((entry) => [entry.placeId, entry]));
  const records = new Map(rows.map((row) => [row.id, { row, listed: entryByPlace.get(row.id) }]));
  return ids.flatMap((id) => records.get(id) ?? []);
}

function toPlace({ row, listed }: PlaceRecord): Place {
  const { otherNames, country, dataAt, description, ...mapped } = row;
  const listedHours = [listed?.season, listed?.hours].filter(Boolean).join(": ");
  const facts = {
    ...mapped,
    beds: listed?.beds ?? row.beds,
    phone: listed?.phone ?? row.phone,
    email: listed?.email ?? row.email,
    website: listed?.website ?? row.website,
    openingHours: listedHours || row.openingHours,
    statusOverride: listed?.statusOverride ?? null,
  };
  return {
    ...facts,
    description: description ?? describeFromFacts(facts),
    descriptionSource: description === null ? "facts" : "map",
  };
}
