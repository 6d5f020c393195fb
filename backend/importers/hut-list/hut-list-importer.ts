import type { Insertable } from "kysely";
import type { PlaceTables } from "../../places/place-repository";
import { BadCell } from "../csv/cells";
import { badRow, isSheetOf, readSheet } from "../csv/sheet";
import type { Importer, ImportRun, InputFile } from "../importer";
import { copyRecords } from "../copy-records";
import { hutSheet, type HutRow } from "./hut-sheet";
import { matchHutEntries, type Match } from "./match-huts";
import { seasonBetween } from "./season";

type NewEntry = Insertable<PlaceTables["hutEntries"]>;

const FACTS = ["season", "hours", "statusOverride", "comment", "beds", "phone", "email", "website"] as const;

export const hutListImporter: Importer = {
  title: "hut lists (.csv with osm_id, or name, lat and lon; and season, hours, beds, contact or override)",
  recognises: (file) => isSheetOf(file, hutSheet),
  async run(files, run) {
    run.progress("Reading hut lists");
    // A list replaces its last edition whole, so that a removed row or override is gone.
    const lists = [...new Set(files.map(({ name }) => name))];
    await run.db.deleteFrom("hutEntries").where("list", "in", lists).execute();
    for (const file of files) {
      const entries = (await readSheet(file, hutSheet)).map((row) => toEntry(row, file, run));
      await copyRecords(run, "hutEntries", entries);
    }
    const matches = await matchHutEntries(run);
    const summaries = lists.map((list) =>
      summarise(
        list,
        matches.filter(({ entry }) => entry.list === list),
      ),
    );
    return (await Promise.all(summaries)).flat();
  },
};

function toEntry(cells: HutRow, file: InputFile, { now }: ImportRun): NewEntry {
  const { row, name, lat, lon, hours, comment, beds, contact } = cells;
  return {
    ...{ list: file.name, row, osmId: cells.osm_id, name, lat, lon, hours, comment, beds, importedAt: now },
    season: seasonOf(cells, file),
    statusOverride: cells.override,
    phone: cells.phone ?? contact?.phone ?? null,
    email: cells.email ?? contact?.email ?? null,
    website: cells.website ?? contact?.website ?? null,
  };
}

function seasonOf({ row, season, season_from: first, season_to: last }: HutRow, file: InputFile): string | null {
  if (!first && !last) return season;
  if (season) throw badRow(file, row, "gives its season twice, as season and as season_from and season_to.");
  if (!first || !last) throw badRow(file, row, "gives only one end of its season.");
  try {
    return seasonBetween(first, last);
  } catch (error) {
    throw error instanceof BadCell ? badRow(file, row, `the season ${error.message}`) : error;
  }
}

async function summarise(list: string, matches: Match[]): Promise<string[]> {
  refuseContradictions(list, matches);
  const { isReadable } = await import("../../places/opening/opening");
  const remarks = matches.flatMap(({ entry, problem }) => {
    const unreadable = entry.hours && !isReadable(entry.hours);
    const remark = problem ?? (unreadable && `the hours "${entry.hours}" cannot be read, and show as unknown`);
    return remark ? `  Row ${entry.row} (${entry.name ?? entry.osmId ?? "no name"}): ${remark}.` : [];
  });
  const matched = matches.filter(({ placeId }) => placeId).length;
  return [`Hut list ${list}: ${matched} of ${matches.length} rows matched.`, ...remarks];
}

function refuseContradictions(list: string, matches: Match[]): void {
  const firstByPlace = new Map<string, Match["entry"]>();
  for (const { entry, placeId } of matches) {
    if (!placeId) continue;
    const first = firstByPlace.get(placeId) ?? entry;
    firstByPlace.set(placeId, first);
    if (FACTS.some((fact) => first[fact] !== entry[fact])) {
      const advice = "Give each hut one row, with two seasons as Jun-Sep, Feb-Apr.";
      throw badRow({ name: list }, entry.row, `is the same hut as row ${first.row}, with other values. ${advice}`);
    }
  }
}
