import { OperatorError } from "../command";
import type { Db } from "../db/database";
import type { PackKind, Packs } from "../packs/packs";
import type { CopyValue } from "./copy-rows";
import type { ImportLane } from "./import-turns";

export interface InputFile {
  path: string;
  /** The file's own name, as messages give it. */
  name: string;
  bytes: number;
}

/** Reads one kind of file. */
export interface Importer {
  /** As it reads in the list of supported kinds, such as "OpenStreetMap (.osm.pbf)". */
  title: string;
  /** The map's, unless it names another. It must write nothing that an importer of another lane writes. */
  lane?: ImportLane;
  /** Should also claim a damaged file of its kind, so that `run` can name the cause. */
  recognises(file: InputFile): boolean | Promise<boolean>;
  /** Takes all of the command's files of its kind, and returns the lines of the summary. */
  run(files: InputFile[], run: ImportRun): Promise<string[]>;
  /** Further lines, asked for once all of the command's importers have run. */
  closingRemarks?(run: ImportRun): string[];
}

/** One run of the import command. Nothing that it writes is seen by servers until all of it has succeeded. */
export interface ImportRun {
  /** Inside the run's transaction. */
  db: Db;
  now: Date;
  /** The packs in force, and over them those that this run has written. */
  packs: Packs;
  /** Removed when the run ends. */
  scratchDirectory: string;
  /** `build` may put further files into the directory, for a view that loads them on demand. */
  writePack<Data>(kind: PackKind<Data, unknown>, build: (directory: string) => Data | Promise<Data>): Promise<void>;
  /** Streams rows with COPY, by the table's and columns' SQL names. It holds the connection, so `rows` must not query. */
  copy(table: string, columns: string[], rows: Iterable<CopyValue[]> | AsyncIterable<CopyValue[]>): Promise<void>;
  /** Cheap enough to call for every chunk read. */
  progress(step: string, fraction?: number): void;
}

export class BadFile extends OperatorError {
  constructor(file: Pick<InputFile, "name">, cause: string) {
    super(`${file.name}: ${cause}`);
  }
}

/** Blames the file for whatever goes wrong while it is read. */
export async function reading<Result>(
  file: Pick<InputFile, "name">,
  read: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new BadFile(file, error instanceof Error ? error.message : String(error));
  }
}
