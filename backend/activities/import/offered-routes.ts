import type { AnswerOf } from "@gratweg/core/contract/endpoint";
import type { getOfferedRoutes } from "@gratweg/core/contract/imports";
import { notFound } from "@gratweg/core/contract/refusal";
import { paceOf } from "@gratweg/core/pace/pace";
import type { Account } from "../../account/user-repository";
import type { StorageConfig } from "../../config";
import type { ServerContext } from "../../context";
import { errorCode } from "../../db/database-faults";
import type { SealedFile } from "../../encryption/sealed-file";
import { uploadedFile } from "../../http/upload";
import { offeredRoutesTask } from "./import-tasks";

/** A file without times, kept for as long as its import's report. */
export function offeredFile({ DATA_DIR }: StorageConfig, owner: Account, id: string): SealedFile {
  return uploadedFile(DATA_DIR, owner, `route-${id}`);
}

export async function readOfferedRoutes(
  { config, workers }: ServerContext,
  owner: Account,
  id: string,
): Promise<AnswerOf<typeof getOfferedRoutes>> {
  const content = await offeredFile(config, owner, id)
    .read()
    .catch((error: unknown) => {
      throw errorCode(error) === "ENOENT" ? notFound("file") : error;
    });
  return { items: await workers.run(offeredRoutesTask, { content, pace: paceOf(owner.settings) }) };
}
