import { lastDayOf } from "@gratweg/core/transit/timetable";
import type { FeedData } from "@gratweg/core/transit/timetable-data";
import { secondsOf, travelDayOf } from "@gratweg/core/transit/transit-day";
import { withZip } from "../../files/zip";
import { counted } from "../counted";
import { reading, type Importer, type ImportRun, type InputFile } from "../importer";
import { addEdition } from "./editions";
import { NEEDED_TABLES, readFeed } from "./read/read-feed";
import { Tables } from "./read/tables";
import { describeFeed, storedFeeds, storeFeeds } from "./stored-feeds";

export const gtfsImporter: Importer = {
  title: "timetables (GTFS .zip)",
  recognises: ({ name, path }) =>
    /\.zip$/i.test(name) &&
    (/gtfs/i.test(name) ||
      withZip(path, (members) => members.some((member) => NEEDED_TABLES.includes(member.name.toLowerCase())))),

  async run(files, run) {
    const today = travelDayOf(secondsOf(run.now));
    const editions = [];
    for (const file of files) editions.push(await readEdition(file, run));
    let feeds = storedFeeds(run);
    const summary: string[] = [];
    for (const { feed, flaws } of editions.sort((a, b) => lastDayOf(a.feed) - lastDayOf(b.feed))) {
      const succession = addEdition(feeds, feed, today);
      const remarks = [...succession.remarks, ...[...flaws].map(([flaw, rows]) => `${flaw} (${counted(rows, "row")})`)];
      summary.push(describeFeed(succession.added, today), ...remarks.map((remark) => `  ${remark}`));
      feeds = succession.feeds;
    }
    await storeFeeds(run, feeds);
    return summary;
  },
};

function readEdition(file: InputFile, run: ImportRun): Promise<{ feed: FeedData; flaws: Tables["flaws"] }> {
  return reading(file, () =>
    withZip(file.path, async (members) => {
      const tables = new Tables(members, (fraction) => run.progress(`Reading ${file.name}`, fraction));
      return { feed: await readFeed(tables, file.name, run.now), flaws: tables.flaws };
    }),
  );
}
