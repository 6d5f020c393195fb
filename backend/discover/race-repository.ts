import type { List } from "@gratweg/core/contract/common";
import { raceSchema, type Race, type RaceSport } from "@gratweg/core/contract/discover";
import { notFound } from "@gratweg/core/contract/refusal";
import { sql } from "kysely";
import type { Db } from "../db/database";

const PAGE_SIZE = 100;
const MAX_MARKERS = 10_000;
const FIELDS = raceSchema.keyof().options;

/** `list` is the name of the file that it came from. */
export type RaceRow = Race & { list: string };

export interface RaceTables {
  races: RaceRow;
}

export async function selectCalendar(
  db: Db,
  today: string,
  sport: RaceSport | undefined,
  start: number,
): Promise<List<Race>> {
  const races = await db
    .selectFrom("races")
    .select(FIELDS)
    .where((row) => row.and({ sport }))
    .orderBy(sql`case when date >= ${today} then date end`)
    .orderBy("date", "desc")
    .orderBy("name")
    .orderBy("id")
    .offset(start)
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    items: races.slice(0, PAGE_SIZE),
    nextCursor: races.length > PAGE_SIZE ? String(start + PAGE_SIZE) : undefined,
  };
}

export function selectUpcomingMarkers(
  db: Db,
  today: string,
  sport?: RaceSport,
): Promise<Pick<Race, "id" | "name" | "lat" | "lon" | "isSample">[]> {
  return db
    .selectFrom("races")
    .select(["id", "name", "lat", "lon", "isSample"])
    .where((row) => row.and({ sport }))
    .where("date", ">=", today)
    .orderBy("date")
    .limit(MAX_MARKERS)
    .execute();
}

export function findRace(db: Db, id: string): Promise<Race> {
  return db
    .selectFrom("races")
    .select(FIELDS)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("race"));
}
