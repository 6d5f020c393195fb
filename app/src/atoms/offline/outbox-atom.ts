import { signInNeeded } from "@gratweg/core/contract/refusal";
import { atom } from "jotai";
import { readValues, writeValue } from "@/services/storage/stored-values";
import { newId } from "@/utils/new-id";
import { accountAtom } from "../account/session-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import type { EditKind } from "./edit-kind";

const PREFIX = "outbox/";

export interface Edit {
  /** Its storage key. Each edit has its own, so two browser tabs never write over each other's. */
  key: string;
  position: number;
  ownerId: string;
  kind: string;
  input: unknown;
  /** Why the server would not take it. It then stays until its user retries or discards it. */
  refusal?: string;
}

const allEditsAtom = atom<Edit[]>([]);
const lastPositionAtom = atom(0);

/** The edits of the account on this device that the server has not confirmed, oldest first. */
export const outboxAtom = atom((get) =>
  get(allEditsAtom).filter(({ ownerId }) => ownerId === get(accountAtom)?.userId),
);

export function isEditOf<Input>(edit: Edit, kind: EditKind<Input>): edit is Edit & { input: Input } {
  return edit.kind === kind.name;
}

export function inputsOf<Input>(edits: Edit[], kind: EditKind<Input>): Input[] {
  return edits.flatMap((edit) => (isEditOf(edit, kind) ? [edit.input] : []));
}

export async function loadOutbox({ get, set }: Store): Promise<void> {
  const stored = await readValues<Edit>(get(servicesAtom).storage, PREFIX);
  const edits = [...stored.values()].sort((a, b) => a.position - b.position);
  set(allEditsAtom, edits);
  set(lastPositionAtom, edits.at(-1)?.position ?? 0);
}

/** Resolves once the edit is safe on the device. It is sent as soon as it can be. */
export async function queueEdit<Input>(
  { get, set }: Pick<Store, "get" | "set">,
  kind: EditKind<Input>,
  input: Input,
): Promise<void> {
  const account = get(accountAtom);
  if (!account) throw signInNeeded();
  const position = get(lastPositionAtom) + 1;
  set(lastPositionAtom, position);
  const edit: Edit = { key: PREFIX + newId(), position, ownerId: account.userId, kind: kind.name, input };
  await writeValue(get(servicesAtom).storage, edit.key, edit);
  set(allEditsAtom, (edits) => [...edits, edit]);
}

export const removeEditAtom = atom(null, async (get, set, { key }: Edit) => {
  await get(servicesAtom).storage.remove(key);
  set(allEditsAtom, (edits) => edits.filter((edit) => edit.key !== key));
});

/** Sets an edit aside with a reason, or without one puts it back in line. */
export const markEditAtom = atom(null, async (get, set, edit: Edit, refusal: string | undefined) => {
  const marked = { ...edit, refusal };
  await writeValue(get(servicesAtom).storage, edit.key, marked);
  set(allEditsAtom, (edits) => edits.map((other) => (other.key === edit.key ? marked : other)));
});
