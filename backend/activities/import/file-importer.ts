import { randomUUID } from "node:crypto";
import { refusalFor } from "@gratweg/core/activities/refusals";
import type { Import } from "@gratweg/core/contract/imports";
import { Refusal } from "@gratweg/core/contract/refusal";
import { oneLine } from "@gratweg/core/text/one-line";
import type { Account } from "../../account/user-repository";
import type { ServerContext } from "../../context";
import { errorCode } from "../../db/database-faults";
import { findStored, storeActivity } from "../store-activity";
import { changeImport, noteSkipped } from "./import-repository";
import { prepareFileTask, type PreparedFile } from "./import-tasks";
import { offeredFile } from "./offered-routes";
import type { ImportFiles, TrackFile } from "./track-file";

const MAX_PATH_LENGTH = 300;
/** One is stored while the job threads read the next. */
const FILES_AT_ONCE = 3;

interface ReadFile extends PreparedFile {
  isKnown?: boolean;
  routeId?: string;
}

/** A file's activities and its count are committed together, so an import that is taken up again goes on from there. */
export function createFileImporter(
  context: ServerContext,
  owner: Account,
  begun: Import,
  signal: AbortSignal,
): ImportFiles {
  const { db, workers, log, config } = context;
  let filesFound = 0;

  async function read({ origin, known, ...file }: TrackFile): Promise<ReadFile> {
    if (origin.id && (await findStored(db, owner, origin, origin.id)))
      return { outings: [], causes: [], isKnown: true };
    try {
      const content = await file.read();
      signal.throwIfAborted();
      const prepared = await workers.run(prepareFileTask, { content, known }).catch(blameFile);
      if (!prepared.causes.some(({ code }) => code === "no_times")) return prepared;
      const routeId = randomUUID();
      await offeredFile(config, owner, routeId).write([Buffer.from(content)]);
      return { ...prepared, routeId };
    } catch (error) {
      if (signal.aborted || !(error instanceof Refusal)) throw error;
      const { code, message, details } = error;
      return { outings: [], causes: [{ code, message, line: details.line as number | undefined }] };
    }
  }

  function blameFile(error: unknown): never {
    if (error instanceof Refusal || signal.aborted) throw error;
    if (errorCode(error) === "ERR_WORKER_OUT_OF_MEMORY") throw refusalFor("too_many_points");
    log.warn({ err: error }, "A track file could not be read");
    throw refusalFor("file_damaged");
  }

  function store(position: number, { path, origin }: TrackFile, file: ReadFile): Promise<void> {
    return changeImport(db, owner, begun.id, async (progress, transaction) => {
      // A server that was taken for dead may still be working on the same import.
      if (progress.filesRead > position) return;
      Object.assign(progress, { filesRead: position + 1, filesFound });
      if (file.isKnown) progress.duplicates++;
      for (const [index, outing] of file.outings.entries()) {
        const id = origin.id && index > 0 ? `${origin.id}/${index + 1}` : origin.id;
        const { outcome } = await storeActivity({ ...context, db: transaction }, owner, outing, { ...origin, id });
        progress[outcome === "new" ? "imported" : "duplicates"]++;
      }
      for (const { code, message, line } of file.causes) {
        // Garmin's export holds thousands of FIT files of sleep and steps.
        if (code === "not_activity" && origin.provider === "garmin") continue;
        const routeId = code === "no_times" ? file.routeId : undefined;
        noteSkipped(progress, { file: oneLine(path, MAX_PATH_LENGTH), code, message, line, routeId });
      }
    });
  }

  return async (files) => {
    const first = filesFound;
    filesFound += files.length;
    const readings: (() => Promise<void>)[] = [];
    for (let position = Math.max(first, begun.filesRead); position < filesFound; position++) {
      signal.throwIfAborted();
      const file = files[position - first]!;
      const reading = read(file);
      // Its failure is thrown when its turn to be stored comes.
      reading.catch(() => undefined);
      if (readings.push(async () => store(position, file, await reading)) === FILES_AT_ONCE) await readings.shift()!();
    }
    for (const storeNext of readings) await storeNext();
  };
}
