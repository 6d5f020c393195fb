import { refusalFor } from "@gratweg/core/activities/refusals";
import { sportNamed } from "@gratweg/core/activities/sports";
import type { Outing } from "@gratweg/core/activities/track";
import { foldName } from "@gratweg/core/places/search/fold";

const FILE_CELL = /^activities\/[^/]+\.(gpx|tcx|fit)(\.gz)?$/i;
const ID = /^(\d+)([.,]0+)?$/;
const CLOCK_TIME = /\d:\d\d/;

/** Headers follow the account's language: "Activity Name", "Name der Aktivität", "Nom de l'activité", "Nome attività". */
const ACTIVITY = "(activity|aktivitats?|activite|attivita|actividad)";
const titleOf = (words: string): RegExp => new RegExp(`^(${ACTIVITY}(${words})|(${words})(d[a-z]{0,3})?${ACTIVITY})$`);
const TITLES = { id: titleOf("id"), name: titleOf("name|nom|nome|nombre"), sport: titleOf("type|typ|art|tipo") };

type Columns = Record<keyof typeof TITLES, number>;
const AS_EXPORTED = { id: 0, date: 1, name: 2, sport: 3 };

export interface ListedActivity extends Pick<Outing, "name" | "sport"> {
  id?: string;
}

/** Strava's activities.csv by file path, also after a spreadsheet program has saved it anew. */
export async function readStravaList(content: Uint8Array): Promise<Map<string, ListedActivity>> {
  const { DELIMITERS, NO_VALUE, isMisdecoded, parseRecords } = await import("../../files/csv");
  for (const delimiter of DELIMITERS) {
    const records = parseRecords(Buffer.from(content), delimiter, { skip_records_with_error: true });
    const rows = records.filter(pathIn);
    if (!rows[0]) continue;
    const columns = findColumns(records.slice(0, records.indexOf(rows[0])), rows[0]);
    if (!columns || rows.some((row) => isMisdecoded(row[columns.name] ?? ""))) break;
    return new Map(
      rows.map((row) => {
        const [id = "", name = "", sport] = [row[columns.id], row[columns.name], row[columns.sport]];
        return [
          pathIn(row)!,
          { id: ID.exec(id)?.[1], name: NO_VALUE.test(name) ? null : name, sport: sportNamed(sport) },
        ];
      }),
    );
  }
  throw refusalFor("list_unreadable");
}

function pathIn(row: string[]): string | undefined {
  return row.findLast((cell) => FILE_CELL.test(cell))?.toLowerCase();
}

/** By the header, or in any other language by position, if the row begins as Strava writes it. */
function findColumns(rowsAbove: string[][], firstRow: string[]): Columns | undefined {
  const find = (title: RegExp): number =>
    rowsAbove.map((row) => row.findIndex((cell) => title.test(foldName(cell)))).find((at) => at >= 0) ?? -1;
  const found = { id: find(TITLES.id), name: find(TITLES.name), sport: find(TITLES.sport) };
  if (!Object.values(found).includes(-1)) return found;
  const hasMoved = (["id", "name", "sport"] as const).some((key) => ![-1, AS_EXPORTED[key]].includes(found[key]));
  const beginsAsExported = ID.test(firstRow[AS_EXPORTED.id]!) && CLOCK_TIME.test(firstRow[AS_EXPORTED.date] ?? "");
  return beginsAsExported && !hasMoved ? AS_EXPORTED : undefined;
}
