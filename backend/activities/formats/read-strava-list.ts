import { sportNamed } from "@gratweg/core/activities/sports";
import type { Outing } from "@gratweg/core/activities/track";

const FILE_CELL = /^activities\/[^/]+\.(gpx|tcx|fit)(\.gz)?$/i;
// A spreadsheet program may have saved it anew.
const DELIMITERS = [",", ";", "\t"];

export interface ListedActivity extends Pick<Outing, "name" | "sport"> {
  id?: string;
}

/** Strava's activities.csv by file path. Its headers follow the account's language, so columns go by position. */
export async function readStravaList(content: Uint8Array): Promise<Map<string, ListedActivity>> {
  const { parse } = await import("csv-parse/sync");
  const listed = new Map<string, ListedActivity>();
  for (const delimiter of DELIMITERS) {
    const options = {
      delimiter,
      bom: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: true,
    };
    for (const row of parse(Buffer.from(content), options)) {
      const [id = "", , name, type, ...rest] = row.map((cell) => cell.trim());
      const path = rest.findLast((cell) => FILE_CELL.test(cell));
      if (path)
        listed.set(path.toLowerCase(), {
          id: /^\d+$/.test(id) ? id : undefined,
          name: name || null,
          sport: sportNamed(type),
        });
    }
    if (listed.size > 0) break;
  }
  return listed;
}
