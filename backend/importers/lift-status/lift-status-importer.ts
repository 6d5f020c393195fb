import { addHours } from "date-fns/addHours";
import type { Tables } from "../../db/tables";
import { counted } from "../counted";
import { badRow, defineSheet, isSheetOf, readSheet } from "../csv/sheet";
import { hutSheet } from "../hut-list/hut-sheet";
import type { Importer, ImportRun, InputFile } from "../importer";
import { featureMatcher, type MatchFeatures } from "./match-features";
import { statusSheet } from "./status-sheet";

const CLOCK_SLACK_HOURS = 1;

/** A hut list may have a status and a time as well. */
const unmistakableHutSheet = defineSheet(hutSheet.columns, (has) => has("beds") || has("season") || has("season_from"));

export const liftStatusImporter: Importer = {
  title: "lift status (.csv with lift or osm_id, status and updated)",
  lane: "conditions",
  recognises: async (file) => (await isSheetOf(file, statusSheet)) && !(await isSheetOf(file, unmistakableHutSheet)),

  async run(files, run) {
    run.progress("Reading lift status");
    await run.db.deleteFrom("winterStatuses").where("isSample", "=", true).execute();
    const match = await featureMatcher(run.db);
    const summary: string[] = [];
    for (const file of files) summary.push(...(await storeStatuses(file, match, run)));
    return summary;
  },
};

async function storeStatuses(file: InputFile, match: MatchFeatures, { db, now }: ImportRun): Promise<string[]> {
  const rows = await readSheet(file, statusSheet);
  const latest = new Map<string, Tables["winterStatuses"]>();
  const unmatched: string[] = [];
  for (const row of rows) {
    if (!(row.updated <= addHours(now, CLOCK_SLACK_HOURS))) throw badRow(file, row.row, "is dated in the future.");
    const matched = match(row);
    if (typeof matched === "string") {
      unmatched.push(`  Row ${row.row} left out: ${matched}.`);
      continue;
    }
    for (const featureId of matched) {
      const status = { featureId, open: row.status === "open", statusAt: row.updated, isSample: row.sample === "yes" };
      const before = latest.get(featureId) ?? status;
      if (before.open !== status.open && before.statusAt.getTime() === status.statusAt.getTime()) {
        throw badRow(file, row.row, "says the opposite of an earlier row for the same time.");
      }
      if (status.statusAt >= before.statusAt) latest.set(featureId, status);
    }
  }
  for (const status of latest.values()) {
    await db
      .insertInto("winterStatuses")
      .values(status)
      .onConflict((conflict) =>
        conflict.column("featureId").doUpdateSet(status).where("winterStatuses.statusAt", "<=", status.statusAt),
      )
      .execute();
  }
  return [`Lift status ${file.name}: ${counted(rows.length - unmatched.length, "row")}.`, ...unmatched];
}
