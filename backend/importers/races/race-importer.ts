import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import type { RaceRow } from "../../discover/race-repository";
import { localityAt } from "../../discover/locality";
import { copyRecords } from "../copy-records";
import { counted } from "../counted";
import { badRow, isSheetOf, readSheet } from "../csv/sheet";
import type { Importer, ImportRun, InputFile } from "../importer";
import { raceSheet, type RaceCells } from "./race-sheet";

const ID_LENGTH = 16;

export const raceImporter: Importer = {
  title: "race calendars (.csv with name, sport, date, lat and lon)",
  recognises: (file) => isSheetOf(file, raceSheet),
  async run(files, run) {
    run.progress("Reading race calendars");
    // A calendar replaces its last edition whole, so that a cancelled race is gone.
    const lists = files.map(({ name }) => name);
    await run.db.deleteFrom("races").where("list", "in", lists).execute();
    const summary: string[] = [];
    for (const file of files) {
      const races = await readRaces(file, run);
      const ids = races.map(({ id }) => id);
      await run.db
        .deleteFrom("races")
        .where("id", "=", sql<string>`any(${ids})`)
        .execute();
      await copyRecords(run, "races", races);
      summary.push(`Race calendar ${file.name}: ${counted(races.length, "race")}.`);
    }
    return summary;
  },
};

async function readRaces(file: InputFile, run: ImportRun): Promise<RaceRow[]> {
  const byId = new Map<string, { race: RaceRow; row: number }>();
  for (const cells of await readSheet(file, raceSheet)) {
    const race = toRace(cells, file, run);
    const first = byId.get(race.id) ?? { race, row: cells.row };
    if (!isDeepStrictEqual(first.race, race)) {
      throw badRow(file, cells.row, `is the same race as row ${first.row}, with other values.`);
    }
    byId.set(race.id, first);
  }
  return Array.from(byId.values(), ({ race }) => race);
}

function toRace(cells: RaceCells, file: InputFile, { packs }: ImportRun): RaceRow {
  const { name, sport, date, lat, lon, website, distance_km: km } = cells;
  // From what the race is, so that its link survives a new edition, and a race in two calendars shows once.
  const id = createHash("sha256").update([name, sport, date, km].join("\n")).digest("hex").slice(0, ID_LENGTH);
  return {
    ...{ id, list: file.name, name, sport, date, lat, lon, website },
    locality: cells.locality ?? localityAt(packs, cells),
    distanceM: km === null ? null : Math.round(km * 1000),
    ascentM: cells.ascent_m,
    isSample: cells.sample === "yes",
  };
}
