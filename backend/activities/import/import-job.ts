import { randomUUID } from "node:crypto";
import { refusalFor } from "@gratweg/core/activities/refusals";
import { IMPORT_LIMITS, NOTHING_IMPORTED, type Import } from "@gratweg/core/contract/imports";
import { Refusal } from "@gratweg/core/contract/refusal";
import { subDays } from "date-fns/subDays";
import { findAccount, withAccountLock, type Account } from "../../account/user-repository";
import type { ServerContext } from "../../context";
import { removeAbandonedUploads, uploadedFile, type Upload } from "../../http/upload";
import { enqueue, type Attempt, type Job } from "../../jobs/job";
import { relearn } from "../derived-records";
import { createFileImporter } from "./file-importer";
import { changeImport, insertImport, noteSkipped, requireImport, selectImports } from "./import-repository";
import { importSources } from "./source-files";
import { importUpload } from "./upload-files";

const MAX_ATTEMPTS = 8;
const MAX_WAITING = { imports: 1_000, bytes: 3 * IMPORT_LIMITS.archiveGb * 1e9 };
const REPORTS_KEPT_DAYS = 7;

/** Of an upload, or else of the connected sources. Resolves to the import's id. */
export async function beginImport({ db, services }: ServerContext, owner: Account, upload?: Upload): Promise<string> {
  const begun: Import = {
    ...NOTHING_IMPORTED,
    id: upload?.id ?? randomUUID(),
    status: "running",
    createdAt: services.clock.now().toISOString(),
    file: upload?.name ?? null,
    bytes: (await upload?.file.size()) ?? 0,
  };
  await withAccountLock(db, owner.id, async (transaction) => {
    const waiting = [begun, ...(await selectImports(transaction, owner, { state: "running" }))];
    const bytes = waiting.reduce((sum, each) => sum + each.bytes, 0);
    if (waiting.length > MAX_WAITING.imports || bytes > MAX_WAITING.bytes) throw refusalFor("too_many_imports");
    await insertImport(transaction, owner, begun);
    // One user's imports take turns, which leaves room for others'. A queue outlives the account, so it names nobody.
    await enqueue(transaction, importJob, { importId: begun.id }, `imports-${owner.id.slice(0, 3)}`);
  });
  if (upload) upload.keep = true;
  return begun.id;
}

export const importJob: Job<{ importId: string }> = {
  name: "import-activities",
  async run(context, { importId }, attempt) {
    const { db, config } = context;
    const row = await db.selectFrom("imports").select("ownerId").where("id", "=", importId).executeTakeFirst();
    const owner = row && (await findAccount(context, row.ownerId));
    if (!owner) return;
    const begun = await requireImport(db, owner, importId);
    if (begun.status === "running") {
      const failure = await importAll(context, owner, begun, attempt);
      await relearn(context, owner);
      await changeImport(db, owner, importId, (current) => {
        current.status = failure ? "failed" : "done";
        if (failure) noteSkipped(current, { file: begun.file ?? "", code: failure.code, message: failure.message });
      });
    }
    await uploadedFile(config.DATA_DIR, owner, importId).remove();
  },
};

/** Resolves to the cause if the import must be given up. A fault that may pass is thrown, for the next attempt. */
async function importAll(
  context: ServerContext,
  owner: Account,
  begun: Import,
  { number, signal }: Attempt,
): Promise<Refusal | null> {
  if (number > MAX_ATTEMPTS) return refusalFor("import_failed");
  const importFiles = createFileImporter(context, owner, begun, signal);
  try {
    if (begun.file === null) await importSources(context, owner, importFiles);
    else await importUpload(context, owner, { id: begun.id, name: begun.file }, importFiles);
    return null;
  } catch (error) {
    if (error instanceof Refusal && error.status === 422) return error;
    throw error;
  }
}

export const forgetImportsJob: Job = {
  name: "forget-imports",
  schedule: "20 2 * * *",
  async run({ db, services, config }) {
    await db.deleteFrom("imports").where("createdAt", "<", subDays(services.clock.now(), REPORTS_KEPT_DAYS)).execute();
    await removeAbandonedUploads(config.DATA_DIR);
  },
};
