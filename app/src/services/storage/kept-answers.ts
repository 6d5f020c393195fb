import { Refusal } from "@gratweg/core/contract/refusal";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Query, QueryClient } from "@tanstack/react-query";
import { newId } from "@/utils/new-id";
import { ACCOUNT_PREFIX, type Storage } from "./storage";
import { readValue, readValues, writeValue } from "./stored-values";

/** Per endpoint, so that a busy one never pushes out the answers of another. */
export const KEPT_ANSWERS = 100;
/** Trimming reads all of an endpoint's answers, so it waits until they are this many times the limit. */
const TRIM_AT = 1.5;

interface Kept {
  data: unknown;
  dataUpdatedAt: number;
}

type AnyQuery = Pick<Query, "meta" | "queryKey" | "queryHash">;

function folderOf({ meta, queryKey }: AnyQuery): string {
  return `${meta?.isPersonal ? ACCOUNT_PREFIX : ""}answers/${String(queryKey[0])} `;
}

async function trim(storage: Storage, folder: string, keep: unknown): Promise<void> {
  const most = typeof keep === "number" ? keep : KEPT_ANSWERS;
  if ((await storage.keys(folder)).length < most * TRIM_AT) return;
  const newestFirst = [...(await readValues<Kept>(storage, folder))].sort(
    ([, a], [, b]) => b.dataUpdatedAt - a.dataUpdatedAt,
  );
  await Promise.all(newestFirst.slice(most).map(([key]) => storage.remove(key)));
}

/** Keys are stored in the clear, so they must not give away which places were asked about. */
async function loadSalt(storage: Storage): Promise<string> {
  const stored = await readValue<string>(storage, "answers/salt");
  if (stored) return stored;
  const salt = newId();
  await writeValue(storage, "answers/salt", salt);
  return salt;
}

/**
 * Stores the answers of queries marked `keep`, and brings each back when it is first asked for, while the call goes on.
 * Start-up therefore does not grow with what is kept. A fault here costs only the offline copy, never the answer.
 */
export async function keepAnswers(queryClient: QueryClient, storage: Storage): Promise<() => void> {
  const salt = await loadSalt(storage);
  const keyOf = (query: AnyQuery): string => folderOf(query) + bytesToHex(sha256(utf8ToBytes(salt + query.queryHash)));
  const defaults = queryClient.getDefaultOptions();

  queryClient.setDefaultOptions({
    ...defaults,
    queries: {
      ...defaults.queries,
      async persister(call, context, query) {
        if (query.meta?.keep && query.state.data === undefined) {
          const kept = await readValue<Kept>(storage, keyOf(query)).catch(() => undefined);
          const isStillWanted = !context.signal.aborted && query.state.data === undefined;
          if (kept && isStillWanted) query.setState({ ...kept, status: "success" });
        }
        return call(context);
      },
    },
  });

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || !event.query.meta?.keep) return;
    const { query, action } = event;
    if (action.type === "success") {
      const { data, dataUpdatedAt }: Kept = query.state;
      writeValue(storage, keyOf(query), { data, dataUpdatedAt })
        .then(() => trim(storage, folderOf(query), query.meta?.keep))
        .catch(() => {});
    } else if (action.type === "error" && action.error instanceof Refusal && action.error.status === 404) {
      // What was deleted or unshared must not live on here.
      query.setState({ data: undefined });
      storage.remove(keyOf(query)).catch(() => {});
    }
  });
}
