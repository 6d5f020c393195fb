import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { HUT_OR_INN, isHutOrInn } from "@gratweg/core/places/place-kinds";
import { foldName } from "@gratweg/core/places/search/fold";
import { sql } from "kysely";
import { namesOfRow, resolvePlaceIds, selectPlaces, type HutEntry, type PlaceRow } from "../../places/place-repository";
import { placesPack } from "../../places/places-pack";
import type { ImportRun } from "../importer";

const SAME_HUT_WITHIN_M = 1_000;

export interface Match {
  entry: HutEntry;
  placeId?: string;
  problem?: string;
}

/** Ties every stored row of every hut list to its hut in the map that is now in force. */
export async function matchHutEntries({ db, packs }: ImportRun): Promise<Match[]> {
  const entries = await db.selectFrom("hutEntries").selectAll().orderBy("id").execute();
  const places = packs.find(placesPack);
  const placeIdOf = await resolvePlaceIds(db, entries.flatMap(elementIdsOf));
  const candidates = entries.map((entry) => {
    const position = positionOf(entry);
    const near = (position && places?.near(position, SAME_HUT_WITHIN_M, { types: HUT_OR_INN })) ?? [];
    return {
      entry,
      byId: elementIdsOf(entry).flatMap((id) => placeIdOf.get(id) ?? []),
      near: near.map(({ id }) => id),
    };
  });
  const rows = await selectPlaces(
    db,
    candidates.flatMap(({ byId, near }) => [...byId, ...near]),
  );
  const huts = new Map(rows.filter(({ type }) => isHutOrInn(type)).map((row) => [row.id, row]));
  const hutsOf = (ids: string[]): PlaceRow[] => ids.flatMap((id) => huts.get(id) ?? []);
  const matches = candidates.map(({ entry, byId, near }) => ({ entry, ...choose(entry, hutsOf(byId), hutsOf(near)) }));

  // Of two lists that describe one hut, the later import wins.
  const entryIdByPlace = new Map(matches.flatMap(({ entry, placeId }) => (placeId ? [[placeId, entry.id]] : [])));
  await db.updateTable("hutEntries").set({ placeId: null }).execute();
  // A row that gave only an id takes its hut's name and position, to find it again once it is mapped anew.
  await sql`
    update hut_entries as entry
    set place_id = place.id, name = coalesce(entry.name, nullif(place.name, '')),
      lat = coalesce(entry.lat, place.lat), lon = coalesce(entry.lon, place.lon)
    from unnest(${[...entryIdByPlace.keys()]}::text[], ${[...entryIdByPlace.values()]}::integer[]) as pair (place_id, id)
    join places as place on place.id = pair.place_id
    where entry.id = pair.id
  `.execute(db);
  return matches;
}

function choose(entry: HutEntry, byId: PlaceRow[], near: PlaceRow[]): Omit<Match, "entry"> {
  const position = positionOf(entry);
  const [identified, rival] = byId.filter((hut) => !position || planeDistanceM(position, hut) <= SAME_HUT_WITHIN_M);
  if (identified && !rival) return { placeId: identified.id };

  const name = foldName(entry.name ?? "");
  const named = (matches: (other: string) => boolean): PlaceRow[] =>
    name ? near.filter((hut) => namesOfRow(hut).map(foldName).filter(Boolean).some(matches)) : [];
  const exact = named((other) => other === name);
  // Lists and maps differ in what they add to a name, as in "Carschinahütte SAC".
  const found = exact.length > 0 ? exact : named((other) => other.includes(name) || name.includes(other));
  const properHuts = found.filter(({ type, unstaffed }) => type === "hut" && !unstaffed);
  const [chosen, other] = properHuts.length > 0 ? properHuts : found;
  if (chosen && !other) return { placeId: chosen.id };
  if (chosen && other) return { problem: `could be ${chosen.id} or ${other.id}; give its osm_id` };
  if (rival) return { problem: "its osm_id could be a node or a way; write node/… or way/…" };
  if (byId[0]) return { problem: `its osm_id is that of ${byId[0].name}, far from its position` };
  if (position && name) return { problem: `the map has no hut of that name within ${SAME_HUT_WITHIN_M} m` };
  return { problem: entry.osmId ? "the map has no hut with that osm_id" : "needs an osm_id, or a name and position" };
}

function elementIdsOf({ osmId }: HutEntry): string[] {
  if (osmId === null) return [];
  return /^\d/.test(osmId) ? ["n", "w", "r"].map((kind) => kind + osmId) : [osmId];
}

function positionOf({ lat, lon }: HutEntry): Point | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}
