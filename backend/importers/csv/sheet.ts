import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { foldName } from "@gratweg/core/places/search/fold";
import { DELIMITERS, isMisdecoded, NO_VALUE, parseRecords } from "../../files/csv";
import { BadFile, reading, type InputFile } from "../importer";
import { BadCell, type CellReader } from "./cells";

const MAX_SHEET_MB = 50;
const HEADER_WITHIN_ROWS = 30;
const HEADER_WITHIN_BYTES = 1 << 16;

export interface Column<Value> {
  /** Other spellings of its header. Case, accents, spaces and punctuation never matter. */
  aliases?: string[];
  read: CellReader<Value>;
  /** The column must be there, with a value in every row. */
  required?: true;
}

type Columns = Record<string, Column<unknown>>;

/** One kind of spreadsheet, with its columns under their documented headers. */
export interface SheetKind<C extends Columns> {
  columns: C;
  /** Tells this kind's header from a title row, and from the header of another kind of sheet. */
  isHeader(has: (column: keyof C) => boolean): boolean;
}

export type SheetRow<C extends Columns> = {
  [Key in keyof C]: ReturnType<C[Key]["read"]> | (C[Key] extends { required: true } ? never : null);
} & {
  /** As a spreadsheet numbers it. */
  row: number;
};

export function defineSheet<const C extends Columns>(columns: C, isHeader: SheetKind<C>["isHeader"]): SheetKind<C> {
  return { columns, isHeader };
}

export async function isSheetOf<C extends Columns>(file: InputFile, kind: SheetKind<C>): Promise<boolean> {
  return /\.(csv|tsv|txt)$/i.test(file.name) && (await findHeader(file, kind)) !== undefined;
}

/** Reads a CSV file however a spreadsheet saved it. A value that cannot be read refuses the file, by row and cause. */
export async function readSheet<C extends Columns>(file: InputFile, kind: SheetKind<C>): Promise<SheetRow<C>[]> {
  if (file.bytes > MAX_SHEET_MB * 1e6) throw new BadFile(file, `is larger than ${MAX_SHEET_MB} MB.`);
  const header = await findHeader(file, kind);
  if (!header) throw new BadFile(file, `has no header row. Columns: ${Object.keys(kind.columns).join(", ")}.`);
  const records = await reading(file, async () => parseRecords(await readFile(file.path), header.delimiter));
  const titles = records[header.index]!;
  const rows = records
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some(Boolean) && cells.join() !== titles.join());

  for (const { cells, row } of rows) {
    if (cells.some(isMisdecoded)) throw badRow(file, row, 'is not UTF-8. Save as "CSV UTF-8".');
    if (cells.slice(titles.length).some(Boolean)) {
      throw badRow(file, row, `has more cells than the header. Put quotes round a value with "${header.delimiter}".`);
    }
  }

  const readers = Object.entries(kind.columns).map(([key, { read, required }]) => {
    const position = header.keys.indexOf(key);
    const twin = header.keys.lastIndexOf(key);
    if (required && position < 0) throw new BadFile(file, `has no column "${key}".`);
    if (twin !== position) throw new BadFile(file, `"${titles[position]}" and "${titles[twin]}" both mean ${key}.`);
    const column = rows.map(({ cells }) => cells[position] ?? "");
    return (index: number, row: number): [string, unknown] => {
      const text = column[index]!;
      const isEmpty = NO_VALUE.test(text);
      if (isEmpty && required) throw badRow(file, row, `has no ${titles[position]}.`);
      try {
        return [key, isEmpty ? null : read(text, column)];
      } catch (error) {
        throw error instanceof BadCell ? badRow(file, row, `${titles[position]} "${text}" ${error.message}`) : error;
      }
    };
  });
  return rows.map(
    ({ row }, index) => ({ ...Object.fromEntries(readers.map((read) => read(index, row))), row }) as SheetRow<C>,
  );
}

export function badRow(file: Pick<InputFile, "name">, row: number, cause: string): BadFile {
  return new BadFile(file, `row ${row}: ${cause}`);
}

interface Header {
  delimiter: string;
  index: number;
  /** The column that each cell names. */
  keys: (string | undefined)[];
}

/** The separator is the one under which the header shows, so neither a title row nor decimal commas mislead. */
async function findHeader<C extends Columns>(file: InputFile, kind: SheetKind<C>): Promise<Header | undefined> {
  const start = await buffer(createReadStream(file.path, { end: HEADER_WITHIN_BYTES - 1 }));
  const keyByTitle = new Map(
    Object.entries(kind.columns).flatMap(([key, { aliases = [] }]) =>
      [key, ...aliases].map((title) => [foldName(title), key] as const),
    ),
  );
  for (const delimiter of DELIMITERS) {
    const records = parseRecords(start, delimiter, { to: HEADER_WITHIN_ROWS, skip_records_with_error: true });
    for (const [index, titles] of records.entries()) {
      const keys = titles.map((title) => keyByTitle.get(foldName(title.replace(/[([].*[)\]]$/, ""))));
      if (kind.isHeader((key) => keys.includes(key as string))) return { delimiter, index, keys };
    }
  }
  return undefined;
}
