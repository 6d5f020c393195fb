import { parse, type Options } from "csv-parse/sync";

export const DELIMITERS = [",", ";", "\t", "|"];
/** What people and spreadsheets put where they have nothing to say. */
export const NO_VALUE = /^([-–—]|#?n\/a|null)?$/i;

const CSV_OPTIONS: Options = {
  bom: true,
  ltrim: true,
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ["\r\n", "\n", "\r"],
};

/** The rows of a file that a person or a spreadsheet saved, with each cell on one line. */
export function parseRecords(bytes: Buffer, delimiter: string, options?: Options): string[][] {
  return parse(bytes, { ...CSV_OPTIONS, ...options, delimiter }).map((cells) =>
    cells.map((cell) => cell.normalize().replace(/\s+/g, " ").trim()),
  );
}

/** The cell's bytes were not UTF-8. */
export function isMisdecoded(cell: string): boolean {
  return cell.includes("\ufffd");
}
