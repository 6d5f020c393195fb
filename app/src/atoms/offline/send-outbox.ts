import { type ApiClient, Unreachable } from "@gratweg/core/contract/client";
import { Refusal, signInNeeded } from "@gratweg/core/contract/refusal";
import { cacheKeys } from "@/constants/cache-keys";
import { i18n } from "@/i18n/i18n";
import { describeError } from "@/utils/describe-error";
import { tokenAtom } from "../account/session-atom";
import { workOnChange } from "../background-work";
import { queryClientAtom, servicesAtom } from "../services-atom";
import { shownSnackbarAtom } from "../snackbar-atom";
import type { Store } from "../store";
import { isOnlineAtom } from "./connection-atom";
import type { EditKind } from "./edit-kind";
import { EDIT_KINDS } from "./edit-kinds";
import { type Edit, markEditAtom, outboxAtom, removeEditAtom } from "./outbox-atom";

/** These say nothing against the edit itself. */
const PASSING_STATUSES = [401, 408, 429, 502, 503, 504];
/** An edit that keeps breaking the server or the app is set aside, so that those behind it get through. */
const MAX_FAULTS = 5;

export function kindOf(edit: Edit): EditKind<unknown> | undefined {
  return EDIT_KINDS.find(({ name }) => name === edit.kind);
}

async function send(store: Store, edit: Edit, token: string): Promise<void> {
  const { api, storage } = store.get(servicesAtom);
  // Another browser tab may have sent it, and later edits after it.
  if ((await storage.keys(edit.key)).length === 0) return;
  const kind = kindOf(edit);
  if (!kind) throw new Error(`${edit.kind} is missing from EDIT_KINDS.`);

  const call: ApiClient["call"] = async (endpoint, input, options) => {
    const answer = await api.call(endpoint, input, { ...options, token });
    if (store.get(tokenAtom) !== token) throw signInNeeded();
    return answer;
  };
  await kind.send(edit.input, { call, store });

  const queryClient = store.get(queryClientAtom);
  await Promise.all(
    (kind.invalidates ?? []).map((stale) => queryClient.invalidateQueries({ queryKey: cacheKeys.endpoint(stale) })),
  );
}

/** Sends the signed-in account's edits one at a time, in order. Each leaves the outbox only after its answer. */
export function sendOutbox(store: Store): () => void {
  let faults = 0;

  // Whatever becomes of the first edit changes the outbox, which wakes this again for the next.
  return workOnChange(store, [outboxAtom, tokenAtom, isOnlineAtom], async () => {
    const token = store.get(tokenAtom);
    const edit = store.get(outboxAtom).find(({ refusal }) => refusal === undefined);
    if (!token || !edit) return;
    try {
      await send(store, edit, token);
      await store.set(removeEditAtom, edit);
    } catch (error) {
      const status = error instanceof Refusal ? error.status : 500;
      if (error instanceof Unreachable || PASSING_STATUSES.includes(status)) throw error;
      if (status >= 500 && ++faults < MAX_FAULTS) throw error;
      await store.set(markEditAtom, edit, describeError(error));
      store.set(shownSnackbarAtom, { text: i18n.t("profile:refused.snackbar", { reason: describeError(error) }) });
    }
    faults = 0;
  });
}
