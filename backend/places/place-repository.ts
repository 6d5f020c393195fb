import type { Place } from "@gratweg/core/contract/places";
import { sql, type Generated, type Selectable } from "kysely";
import type { Db } from "../db/database";
import type { ListedHours } from "./opening/opening";

export type Amenities = Pick<Place, "beds" | "phone" | "email" | "website">;

/** What the map says about a place. */
export interface PlaceRow extends Omit<Place, "description" | "descriptionSource" | "statusOverride"> {
  /** One to a line. */
  otherNames: string | null;
  description: string | null;
  country: string | null;
  dataAt: Date | null;
}

interface HutEntryTable extends ListedHours, Amenities {
  id: Generated<number>;
  /** The name of the file that it came from. */
  list: string;
  row: number;
  osmId: string | null;
  name: string | null;
  lat: number | null;
  lon: number | null;
  /** Null while no hut matches, or a newer entry describes the same one. */
  placeId: string | null;
}

export type HutEntry = Selectable<HutEntryTable>;

export interface PlaceTables {
  places: PlaceRow;
  /** A second element for the same place, such as a hut's outline beside its point. */
  placeTwins: { id: string; placeId: string };
  hutEntries: HutEntryTable;
}

export function namesOfRow({ name, otherNames }: PlaceRow): string[] {
  return [name, ...(otherNames?.split("\n") ?? [])].filter(Boolean);
}

export function selectPlaces(db: Db, ids: string[]): Promise<PlaceRow[]> {
  return db
    .selectFrom("places")
    .selectAll()
    .where("id", "=", sql<string>`any(${ids})`)
    .execute();
}

export function selectHutEntries(db: Db, placeIds: string[]): Promise<HutEntry[]> {
  return db
    .selectFrom("hutEntries")
    .selectAll()
    .where("placeId", "=", sql<string>`any(${placeIds})`)
    .execute();
}

/** The id of the place that each of these elements stands for. One that is no place is left out. */
export async function resolvePlaceIds(db: Db, ids: string[]): Promise<Map<string, string>> {
  const anyId = sql<string>`any(${ids})`;
  const rows = await db
    .selectFrom("places")
    .select(["id", "id as placeId"])
    .where("id", "=", anyId)
    .unionAll(db.selectFrom("placeTwins").select(["id", "placeId"]).where("id", "=", anyId))
    .execute();
  return new Map(rows.map(({ id, placeId }) => [id, placeId]));
}
